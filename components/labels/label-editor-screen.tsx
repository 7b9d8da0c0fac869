import type { StaticScreenProps } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { useIsAdmin } from '@/hooks/use-is-admin';

import { ColourPicker } from './colour-picker';
import { useLabelForm, type LabelEditorParams } from './use-label-form';

type LabelEditorScreenProps = StaticScreenProps<LabelEditorParams>;

export function LabelEditorScreen({ route }: LabelEditorScreenProps) {
  const { label } = route.params;
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { form, submitForm, isSaving, saveError, confirmDeletion, isDeleting } = useLabelForm(
    route.params,
  );

  return (
    <FormScreen
      title={t(label ? 'labels.edit' : 'labels.create')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <ErrorBanner title={t('labels.saveFailed')} error={saveError} onRetry={submitForm} />
      <Card padding="form">
        <FormTextField
          control={form.control}
          name="name"
          label={t('labels.name')}
          placeholder={t('labels.namePlaceholder')}
          autoFocus={!label}
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="colour"
          render={({ field }) => <ColourPicker value={field.value} onChange={field.onChange} />}
        />
      </Card>
      {label && isAdmin && (
        <Button
          variant="outlined"
          color="error"
          icon="delete-outline"
          label={t('labels.delete.action')}
          isLoading={isDeleting}
          onPress={() => confirmDeletion(label)}
        />
      )}
    </FormScreen>
  );
}
