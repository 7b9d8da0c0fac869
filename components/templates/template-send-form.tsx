import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import type { ContactResponse, TemplateResponse } from '@/lib/api/generated';
import { playHaptic } from '@/lib/feedback/haptics';
import type { TemplateSubmission } from '@/lib/templates/send-template';
import { formatVariableLabel } from '@/lib/templates/template-labels';

import { HeaderFileField } from './header-file-field';
import { ScheduleFields } from './schedule-fields';
import { TemplatePreview } from './template-preview';
import { TemplateRow } from './template-row';
import { useTemplateInput } from './use-template-input';

type TemplateSendFormProps = {
  template: TemplateResponse;
  contact: ContactResponse;
  quoteNumber?: string;
  onChangeTemplate: () => void;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (submission: TemplateSubmission) => Promise<void>;
};

export function TemplateSendForm({
  template,
  contact,
  quoteNumber,
  onChangeTemplate,
  onDirtyChange,
  onSubmit,
}: TemplateSendFormProps) {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const isQuote = quoteNumber !== undefined;
  const knownValues = new Map([
    [template.contactNameVariable, contact.name],
    ['quote_number', quoteNumber],
  ]);
  const { form, fileKind, values, isScheduled } = useTemplateInput(template, {
    hasOwnFile: isQuote,
    initialVariables: template.variables.map((key) => ({
      key,
      text: knownValues.get(key) ?? '',
      isContactName: false,
    })),
  });
  const sending = useMutation({ mutationFn: onSubmit, onMutate: () => playHaptic('impact') });
  const { isDirty } = form.formState;

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Card padding="none">
          <TemplateRow template={template} onPress={onChangeTemplate} />
        </Card>
        {fileKind && <HeaderFileField control={form.control} kind={fileKind} />}
        {template.variables.map((key, index) => (
          <FormTextField
            key={key}
            control={form.control}
            name={`variables.${index}.text`}
            label={formatVariableLabel(key, template)}
          />
        ))}
        <Section title={t('templates.preview')} detail={t('templates.previewDetail')}>
          <TemplatePreview template={template} values={values} />
        </Section>
        {!isQuote && <ScheduleFields control={form.control} />}
      </ScrollView>
      <View style={styles.footer}>
        <Button
          icon={isScheduled ? 'send-clock' : 'send'}
          label={t(isScheduled ? 'templates.picker.schedule' : 'templates.picker.send')}
          isLoading={sending.isPending || sending.isSuccess}
          onPress={form.handleSubmit((input) => sending.mutate({ ...input, id, template }))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.large },
  footer: { padding: spacing.large, paddingTop: spacing.medium },
});
