import { modelName } from 'expo-device';

/** Names this phone in the user's lists of devices and passkeys. */
export const deviceHeaders = { 'x-device-name': encodeURIComponent(modelName ?? '') };
