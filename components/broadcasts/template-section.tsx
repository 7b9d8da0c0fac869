import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderFileField } from '@/components/templates/header-file-field';
import { TemplateChoiceSheet } from '@/components/templates/template-choice-sheet';
import { TemplatePreview } from '@/components/templates/template-preview';
import { TemplateRow } from '@/components/templates/template-row';
import type { useTemplateInput } from '@/components/templates/use-template-input';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { spacing } from '@/constants/theme';
import type { TemplateResponse } from '@/lib/api/generated';
import { formatVariableLabel } from '@/lib/templates/template-labels';

import { VariableFields } from './variable-fields';

type TemplateSectionProps = {
  template?: TemplateResponse;
  input: ReturnType<typeof useTemplateInput>;
  onSelect: (template: TemplateResponse) => void;
};

export function TemplateSection({ template, input, onSelect }: TemplateSectionProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);
  const { control } = input.form;

  return (
    <Section title={t('templates.template')}>
      <RowGroup dividerInset={0}>
        {template ? (
          <TemplateRow template={template} onPress={openSheet} />
        ) : (
          <SettingsRow
            icon="text-box-outline"
            title={t('templates.picker.open')}
            onPress={openSheet}
          />
        )}
        {template && (
          <View key={template.id} style={styles.fields}>
            {input.fileKind && <HeaderFileField control={control} kind={input.fileKind} />}
            {template.variables.map((key, index) => (
              <VariableFields
                key={key}
                control={control}
                index={index}
                label={formatVariableLabel(key, template)}
              />
            ))}
            <TemplatePreview template={template} values={input.values} />
          </View>
        )}
      </RowGroup>
      <TemplateChoiceSheet
        title={t('templates.picker.open')}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        selectTemplates={(templates) => templates.filter(({ isSendable }) => isSendable)}
        selectedId={template?.id}
        onSelect={onSelect}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.medium, padding: spacing.medium },
});
