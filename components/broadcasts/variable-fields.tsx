import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FormTextField } from '@/components/ui/form-text-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import type { TemplateInput } from '@/lib/templates/template-input';

type VariableFieldsProps = { control: Control<TemplateInput>; index: number; label: string };

export function VariableFields({ control, index, label }: VariableFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `variables.${index}.isContactName` });

  return (
    <View style={styles.container}>
      <AppText variant="labelMedium" weight="semibold" color="onSurfaceVariant">
        {label}
      </AppText>
      <SegmentedControl
        segments={[
          { value: 'fixedText', label: t('broadcasts.form.fixedText') },
          { value: 'contactName', label: t('broadcasts.form.contactName') },
        ]}
        value={field.value ? 'contactName' : 'fixedText'}
        onChange={(source) => field.onChange(source === 'contactName')}
      />
      <FormTextField
        control={control}
        name={`variables.${index}.text`}
        label={label}
        isLabelHidden
        placeholder={field.value ? t('broadcasts.form.fallbackPlaceholder') : undefined}
        hint={field.value ? t('broadcasts.form.fallbackHint') : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.compact },
});
