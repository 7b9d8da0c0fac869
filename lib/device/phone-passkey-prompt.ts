import * as Passkeys from 'react-native-passkeys';

import type { PasskeyPrompt } from './passkey-prompt';

// iOS reports a cancellation in the error's code, and Android in its message.
const CANCELLATION_PATTERN = /user_?cancelled/i;

function ignoreCancellation(error: Error & { code?: string }): null {
  if (CANCELLATION_PATTERN.test(`${error.code} ${error.message}`)) return null;
  throw error;
}

export const phonePasskeyPrompt: PasskeyPrompt = {
  isSupported: Passkeys.isSupported,
  createCredential: (options) => Passkeys.create(options).catch(ignoreCancellation),
  async getAssertion(options) {
    const assertion = await Passkeys.get(options).catch(ignoreCancellation);
    return assertion && { ...assertion, response: { ...assertion.response } };
  },
};
