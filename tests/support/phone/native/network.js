// A phone without a connection, which logs each attempt to open one.
import { device } from '../device';

function refuseRequest(url) {
  device.networkRequests.push(String(url));
  throw new TypeError(`Network request failed: ${url}`);
}

export function installNetwork() {
  globalThis.fetch = async (resource) => refuseRequest(resource.url ?? resource);
  globalThis.XMLHttpRequest = class {
    open(_method, url) {
      refuseRequest(url);
    }
  };
  globalThis.WebSocket = class {
    constructor(url) {
      refuseRequest(url);
    }
  };
}
