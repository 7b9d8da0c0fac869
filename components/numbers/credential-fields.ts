import { z } from 'zod/v3';

import { i18n } from '@/lib/i18n';

// Pasted values often contain spaces or line breaks.
const pastedTextSchema = z.string().transform((text) => text.replace(/\s/g, ''));

export const accountIdSchema = pastedTextSchema.pipe(
  z.string().regex(/^\d+$/, i18n.t('numbers.link.invalidAccountId')),
);
export const accessTokenSchema = pastedTextSchema.pipe(
  z.string().regex(/^[!-~]+$/, i18n.t('numbers.accessToken.invalid')),
);
export const pinSchema = z.string().regex(/^\d{6}$/, i18n.t('numbers.pin.invalid'));

export const CREDENTIAL_INPUT_PROPS = {
  accessToken: { icon: 'key-outline', autoComplete: 'off' },
  pin: { inputMode: 'numeric', maxLength: 6, autoComplete: 'off' },
} as const;
