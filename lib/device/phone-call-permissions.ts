import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import { permissions } from 'react-native-webrtc';

import type { CallPermission } from './system-call-screen';

const MICROPHONE = { name: 'microphone' };
const ANDROID_11_API_LEVEL = 30;

/** The permissions without which RNCallKeepModule ignores a call. */
function listPhonePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return [
    'android.permission.CALL_PHONE',
    Platform.Version < ANDROID_11_API_LEVEL
      ? 'android.permission.READ_PHONE_STATE'
      : 'android.permission.READ_PHONE_NUMBERS',
  ];
}

export async function getPhoneCallPermission(): Promise<CallPermission> {
  if ((await permissions.query(MICROPHONE)) !== 'granted') return 'microphoneDenied';
  for (const permission of listPhonePermissions()) {
    if (!(await PermissionsAndroid.check(permission))) return 'phoneDenied';
  }
  return (await RNCallKeep.hasPhoneAccount()) ? 'granted' : 'phoneAccountDisabled';
}

export async function requestPhoneCallPermission(): Promise<CallPermission> {
  // A request needs an activity on Android, which a call from the background does not have.
  if ((await getPhoneCallPermission()) === 'granted') return 'granted';
  await permissions.request(MICROPHONE);
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(listPhonePermissions());
  return getPhoneCallPermission();
}
