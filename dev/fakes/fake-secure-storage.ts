import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/lib/device/secure-storage';

/** Stores values unencrypted, because a browser has no keystore. */
export const fakeSecureStorage: SecureStorage = AsyncStorage;
