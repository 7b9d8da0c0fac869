import { addDays } from 'date-fns/addDays';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { z } from 'zod/v3';

import type { TemplateResponse } from '@/lib/api/generated';
import type { LocalFile } from '@/lib/device/file-storage';
import { i18n } from '@/lib/i18n';
import { requiredTextSchema } from '@/lib/validation/fields';

import { exceedsLengthLimit, type TemplateValues } from './variables';

const MAX_SCHEDULE_DAYS = 366;

/** What a user enters to send a template, to one conversation or to many. */
export type TemplateInput = {
  /** With `isContactName`, `text` is the fallback for a contact that has no name. */
  variables: { key: string; text: string; isContactName: boolean }[];
  file: LocalFile | null;
  scheduledAt: Date | null;
};

export function getTemplateValues(variables: TemplateInput['variables']): TemplateValues {
  return Object.fromEntries(variables.map(({ key, text }) => [key, text]));
}

function isSchedulable(date: Date): boolean {
  const now = new Date();
  return isWithinInterval(date, { start: now, end: addDays(now, MAX_SCHEDULE_DAYS) });
}

export function createTemplateInputSchema(
  template: TemplateResponse | undefined,
  isFileRequired: boolean,
) {
  return z.object({
    variables: z
      .array(z.object({ key: z.string(), text: requiredTextSchema, isContactName: z.boolean() }))
      .refine(
        (variables) => !template || !exceedsLengthLimit(template, getTemplateValues(variables)),
        {
          message: i18n.t('errors.template_too_long'),
          path: [0, 'text'],
        },
      ),
    file: z
      .custom<LocalFile | null>()
      .refine((file) => file !== null || !isFileRequired, i18n.t('templates.files.required')),
    scheduledAt: z.date().refine(isSchedulable, i18n.t('errors.invalid_schedule_time')).nullable(),
  });
}
