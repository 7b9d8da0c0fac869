import type { StaticScreenProps } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ImageField, imageUploadFilter } from '@/components/attachments/image-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import type { CompanyDetailsResponse } from '@/lib/api/generated';
import { MAX_NAME_LENGTH } from '@/lib/validation/fields';

import { CompanyLogo } from './company-logo';
import { useCompanyForm } from './use-company-form';

const IDENTIFIER_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  maxLength: 60,
} as const;

type CompanyEditorScreenProps = StaticScreenProps<{ company?: CompanyDetailsResponse }>;

export function CompanyEditorScreen({ route }: CompanyEditorScreenProps) {
  const { t } = useTranslation();
  const { company } = route.params;
  const { control, submitForm, isSaving, deletion } = useCompanyForm(company);
  const logo = useController({ control, name: 'logoId' }).field;
  const isUploading = useIsMutating(imageUploadFilter) > 0;

  return (
    <FormScreen
      title={t('company.title')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isUploading}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
      actions={
        company && (
          <DeleteButton
            question={t('company.deletion', { returnObjects: true })}
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate({ path: { company_details_id: company.id } })}
          />
        )
      }
    >
      <ImageField
        label={t(logo.value ? 'company.changeLogo' : 'company.addLogo')}
        attachmentId={logo.value}
        photoOptions={{ maxDimension: 600, format: 'png' }}
        onChange={logo.onChange}
      >
        <CompanyLogo logoId={logo.value} height={64} width={160} />
      </ImageField>
      <Card padding="form">
        <FormTextField
          control={control}
          name="legalName"
          label={t('company.legalName')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('company.address')}
          autoCapitalize="words"
          multiline
          maxLength={300}
        />
        <FormTextField
          control={control}
          name="vatNumber"
          label={t('company.vatNumber')}
          {...IDENTIFIER_PROPS}
        />
        <FormTextField
          control={control}
          name="bankAccount"
          label={t('company.bankAccount')}
          {...IDENTIFIER_PROPS}
        />
      </Card>
    </FormScreen>
  );
}
