import * as z from 'zod/mini';

import { i18n } from '@/lib/i18n';

export const requiredTextSchema = z
  .string()
  .check(z.trim(), z.minLength(1, { error: () => i18n.t('common.requiredField') }));

export const emailSchema = z
  .string()
  .check(z.trim(), z.regex(z.regexes.unicodeEmail, { error: () => i18n.t('common.invalidEmail') }));
