import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import type { TemplateDraft } from '@/lib/templates/draft-schema';
import { convertToIdentifier } from '@/lib/templates/template-labels';

const SUGGESTIONS = ['contactName', 'date', 'time'] as const;

type DraftMessageSectionProps = { form: UseFormReturn<TemplateDraft> };

export function DraftMessageSection({ form }: DraftMessageSectionProps) {
  const { t } = useTranslation();
  const cursorIndex = useRef<number>(undefined);
  const labels = SUGGESTIONS.map((key) => t(`templates.form.suggestions.${key}`));

  function insertVariable(label: string) {
    const body = form.getValues('body');
    const index = cursorIndex.current ?? body.length;
    const prefix = `${body.slice(0, index)}{{${convertToIdentifier(label)}}}`;
    cursorIndex.current = prefix.length;
    form.setValue('body', prefix + body.slice(index), { shouldDirty: true });
    form.setFocus('body');
  }

  return (
    <Section title={t('templates.form.message')}>
      <Card padding="form">
        <FormTextField control={form.control} name="header" label={t('templates.form.header')} />
        <View>
          <FormTextField
            control={form.control}
            name="body"
            label={t('templates.form.body')}
            hint={t('templates.form.bodyHint', { example: '{{date}}' })}
            multiline
            onSelectionChange={({ nativeEvent }) => {
              cursorIndex.current = nativeEvent.selection.end;
            }}
          />
          <View style={styles.suggestions}>
            {labels.map((label) => (
              <Chip key={label} icon="plus" label={label} onPress={() => insertVariable(label)} />
            ))}
          </View>
        </View>
        <FormTextField control={form.control} name="footer" label={t('templates.form.footer')} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  suggestions: { columnGap: spacing.compact, flexDirection: 'row', flexWrap: 'wrap' },
});
