import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { ImageField, imageUploadFilter } from '@/components/attachments/image-field';
import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormOptionRow } from '@/components/ui/form-option-row';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSessionUser } from '@/hooks/use-session-user';
import {
  listUsersQueryKey,
  updateProfileMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listLanguageOptions } from '@/lib/format/languages';
import { setSessionUser } from '@/lib/session/session-store';
import { MAX_NAME_LENGTH, requiredTextSchema } from '@/lib/validation/fields';

const profileSchema = z.object({
  name: requiredTextSchema,
  language: z.string(),
  avatarId: z.string().nullable(),
});

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useSessionUser();
  const languageOptions = listLanguageOptions();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: user.name, language: user.language, avatarId: user.avatarId },
  });
  const avatar = useController({ control, name: 'avatarId' }).field;
  const { leaveScreen } = useDiscardGuard(formState.isDirty);
  const isUploading = useIsMutating(imageUploadFilter) > 0;
  const save = useMutation({
    ...updateProfileMutation(),
    meta: { invalidates: [listUsersQueryKey()] },
    onSuccess(savedUser) {
      setSessionUser(savedUser);
      leaveScreen();
    },
  });

  return (
    <FormScreen
      title={t('account.profile.title')}
      subtitle={user.email}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isUploading}
          isLoading={save.isPending}
          onPress={handleSubmit((body) => save.mutate({ body }))}
        />
      }
    >
      <ImageField
        label={t(avatar.value ? 'account.profile.changePhoto' : 'account.profile.addPhoto')}
        attachmentId={avatar.value}
        photoOptions={{ maxDimension: 512 }}
        onChange={avatar.onChange}
      >
        <ColleagueAvatar user={{ ...user, avatarId: avatar.value }} size={88} />
      </ImageField>
      <Card padding="form">
        <FormTextField
          control={control}
          name="name"
          label={t('account.profile.name')}
          autoCapitalize="words"
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
      <Section title={t('account.profile.messages')} footnote={t('account.profile.languageHint')}>
        <RowGroup>
          <FormOptionRow
            control={control}
            name="language"
            icon="translate"
            title={t('account.profile.language')}
            options={languageOptions}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
