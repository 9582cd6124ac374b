// The operating system's permission prompts.
import { device } from '../device';

/** Returns Expo's permission response; `name` is a key of `device.permissionAnswers`. */
export async function getPermission(name) {
  const answer = device.permissionAnswers[name];
  const hasPrompted = device.permissionRequests.includes(name);
  const granted = hasPrompted && answer !== 'denied';
  const answeredStatus = granted ? 'granted' : 'denied';
  const grantedPrivileges = answer === 'limited' ? 'limited' : 'all';
  return {
    granted,
    status: hasPrompted ? answeredStatus : 'undetermined',
    accessPrivileges: granted ? grantedPrivileges : 'none',
    canAskAgain: granted || !hasPrompted,
    expires: 'never',
  };
}

export function requestPermission(name) {
  device.permissionRequests.push(name);
  return getPermission(name);
}

export async function requirePermission(name) {
  const { granted } = await getPermission(name);
  if (!granted) throw new Error(`The ${name} permission has not been granted.`);
}
