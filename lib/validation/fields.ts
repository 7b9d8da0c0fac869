import { z } from 'zod/v3';

import { i18n } from '@/lib/i18n';

export const MAX_NAME_LENGTH = 100;

export const requiredTextSchema = z.string().trim().min(1, i18n.t('common.requiredField'));

// z.string().email() rejects addresses with non-ASCII characters.
export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+$/, i18n.t('common.invalidEmail'));
