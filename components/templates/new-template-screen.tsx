import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createTemplateMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { showToast } from '@/lib/feedback/toasts';
import {
  getExampleFieldName,
  getExampleValues,
  templateDraftSchema,
  type TemplateDraft,
} from '@/lib/templates/draft-schema';
import { getTemplateLanguage } from '@/lib/templates/languages';
import { convertToIdentifier, formatVariableLabel } from '@/lib/templates/template-labels';
import { isLinkedNumber } from '@/lib/templates/template-selection';
import { TEMPLATES_QUERY_KEY } from '@/lib/templates/template-store';

import { DraftDetailsSection } from './draft-details-section';
import { DraftMessageSection } from './draft-message-section';
import { TemplatePreview } from './template-preview';

const MAX_EXAMPLE_LENGTH = 200;
const BLANK_DRAFT = {
  name: '',
  category: 'utility',
  header: '',
  body: '',
  footer: '',
  examples: {},
} as const;

export function NewTemplateScreen() {
  const { t } = useTranslation();
  const numbers = useDirectoryStore((state) => state.numbers).filter(isLinkedNumber);
  const form = useForm<TemplateDraft>({
    resolver: zodResolver(templateDraftSchema),
    defaultValues: {
      ...BLANK_DRAFT,
      numberId: numbers[0]?.id,
      language: getTemplateLanguage(numbers[0]?.language ?? ''),
    },
  });
  const [header, body, footer, examples] = useWatch({
    control: form.control,
    name: ['header', 'body', 'footer', 'examples'],
  });
  const exampleValues = getExampleValues({ header, body, footer, examples });
  const variableKeys = Object.keys(exampleValues);
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const creation = useMutation({
    ...createTemplateMutation(),
    meta: { invalidates: [TEMPLATES_QUERY_KEY] },
    onSuccess() {
      showToast(t('templates.starters.submitted'));
      leaveScreen();
    },
  });

  function submitDraft(draft: TemplateDraft) {
    creation.mutate({
      body: { ...draft, name: convertToIdentifier(draft.name), examples: getExampleValues(draft) },
    });
  }

  return (
    <FormScreen
      title={t('templates.form.title')}
      footer={
        <Button
          label={t('templates.form.submit')}
          isLoading={creation.isPending}
          onPress={form.handleSubmit(submitDraft)}
        />
      }
    >
      <DraftDetailsSection control={form.control} numbers={numbers} />
      <DraftMessageSection form={form} />
      {variableKeys.length > 0 && (
        <Section title={t('templates.form.examples')} footnote={t('templates.form.examplesHint')}>
          <Card padding="form">
            {variableKeys.map((key) => (
              <FormTextField
                key={key}
                control={form.control}
                name={`examples.${getExampleFieldName(key)}`}
                label={formatVariableLabel(key)}
                maxLength={MAX_EXAMPLE_LENGTH}
              />
            ))}
          </Card>
        </Section>
      )}
      {body ? (
        <Section title={t('templates.preview')} detail={t('templates.previewDetail')}>
          <TemplatePreview template={{ header, body, footer }} values={exampleValues} />
        </Section>
      ) : null}
    </FormScreen>
  );
}
