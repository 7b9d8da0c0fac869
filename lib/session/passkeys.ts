import {
  registerPasskey,
  signInWithPasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
  type PasswordRequest,
  type SignInWithPasskeyResponse,
} from '@/lib/api/generated';
import { getServices } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';

import { deviceHeaders as headers } from './device-headers';

/** Resolves with undefined if the prompt is cancelled or fails. */
export async function authenticateWithPasskey(): Promise<SignInWithPasskeyResponse | undefined> {
  const { data: options } = await startPasskeySignIn();
  const assertion = await getServices()
    .passkeyPrompt.getAssertion(options)
    .catch(() => showToast(i18n.t('account.passkeys.unavailable'), { type: 'info' }));
  return assertion ? (await signInWithPasskey({ body: assertion, headers })).data : undefined;
}

export async function addPasskey(body: PasswordRequest): Promise<void> {
  const { data: options } = await startPasskeyRegistration({ body });
  const credential = await getServices()
    .passkeyPrompt.createCredential(options)
    .catch(() => showToast(i18n.t('account.passkeys.creationFailed'), { type: 'error' }));
  if (!credential) return;
  await registerPasskey({ body: credential, headers });
  showToast(i18n.t('account.passkeys.added'));
}
