import { z } from 'zod/v3';

import { i18n } from '@/lib/i18n';
import { requiredTextSchema } from '@/lib/validation/fields';

import { convertToIdentifier } from './template-labels';
import {
  listVariableKeys,
  MAX_TEXT_LENGTHS,
  type TemplateTexts,
  type TemplateValues,
} from './variables';
import { findWordingViolations } from './wording';

type ExampleInputs = Record<string, string | undefined>;

/** A form field's name is a path, in which a dot or a bare number would have a meaning. */
export function getExampleFieldName(variableKey: string): string {
  return `example-${variableKey.replace('.', '-')}`;
}

export function getExampleValues(
  draft: TemplateTexts & { examples: ExampleInputs },
): TemplateValues {
  return Object.fromEntries(
    listVariableKeys(draft).map((key) => [
      key,
      draft.examples[getExampleFieldName(key)]?.trim() ?? '',
    ]),
  );
}

export const templateDraftSchema = z
  .object({
    numberId: z.string(),
    name: requiredTextSchema.refine(convertToIdentifier, i18n.t('templates.form.invalidName')),
    language: z.string(),
    category: z.enum(['utility', 'marketing']),
    header: z.string().trim(),
    body: requiredTextSchema,
    footer: z.string().trim(),
    examples: z.record(z.string().optional()),
  })
  .superRefine((draft, context) => {
    const addIssue = (path: string[], message: string) =>
      context.addIssue({ code: 'custom', path, message });
    const violations = findWordingViolations(draft);
    for (const field of ['header', 'body', 'footer'] as const) {
      const violation = violations[field];
      const maxLength = MAX_TEXT_LENGTHS[field];
      if (violation)
        addIssue([field], i18n.t(`templates.wording.${violation}`, { example: '{{date}}' }));
      if ([...draft[field]].length > maxLength)
        addIssue([field], i18n.t('templates.form.tooLong', { maxLength }));
    }
    for (const [key, example] of Object.entries(getExampleValues(draft))) {
      if (!example)
        addIssue(['examples', getExampleFieldName(key)], i18n.t('common.requiredField'));
    }
  });

export type TemplateDraft = z.infer<typeof templateDraftSchema>;
