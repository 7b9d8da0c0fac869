import { z } from 'zod/v3';

import { i18n } from '@/lib/i18n';

export const currentPasswordSchema = z.string().min(1, i18n.t('auth.passwordRequired'));

export const newPasswordSchema = z
  .string()
  .min(8, i18n.t('auth.passwordRule'))
  .max(256, i18n.t('auth.passwordTooLong'));
