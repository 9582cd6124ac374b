// The state of the simulated phone: tests set and read it, and the native mocks act on it.

function createInitialState() {
  return {
    // What the user answers to each prompt: 'granted', 'denied', or 'limited' for the library.
    permissionAnswers: { camera: 'granted', library: 'granted', save: 'granted' },
    // Names from `permissionAnswers`, in the order of the requests.
    permissionRequests: [],

    // One entry for each launch of a picker: file bytes, an Error or a promise of either.
    // With none left, the user backs out.
    pickerResults: [],
    // 'camera' or 'library' for each launch.
    pickerLaunches: [],
    // The bytes of a pick that completed after Android destroyed the activity.
    pendingPickerBytes: null,

    // A write of more bytes than this fails on iOS, and is truncated on Android.
    availableByteCount: 10_000_000_000,

    // `{ uri, bytes }` of each image, read at the time of the call.
    savedImages: [],
    sharedImages: [],

    clipboardText: '',
    keepAwakeTags: new Set(),
    settingsOpenCount: 0,
    // The URL of each fetch, XMLHttpRequest and WebSocket. All of them fail.
    networkRequests: [],
    // Manipulator contexts and images that have not been released.
    unreleasedObjects: new Set(),
  };
}

export const device = createInitialState();

export function resetDevice() {
  Object.assign(device, createInitialState());
}
