import { useMutation } from '@tanstack/react-query';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ATTACHMENT_ICONS } from '@/components/attachments/attachment-icons';
import { SelectField } from '@/components/ui/select-field';
import type { AttachmentKind } from '@/lib/api/generated';
import { pickFileOfKind } from '@/lib/files/picking';
import type { TemplateInput } from '@/lib/templates/template-input';

type HeaderFileFieldProps = { control: Control<TemplateInput>; kind: AttachmentKind };

export function HeaderFileField({ control, kind }: HeaderFileFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'file' });
  const picking = useMutation({
    mutationFn: () => pickFileOfKind(kind),
    onSuccess: (file) => file && field.onChange(file),
  });

  return (
    <SelectField
      label={t('templates.files.label')}
      icon={ATTACHMENT_ICONS[kind]}
      value={field.value?.name}
      placeholder={t('templates.files.choose')}
      error={fieldState.error?.message}
      onPress={picking.mutate}
    />
  );
}
