import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormEmailField } from '@/components/ui/form-email-field';
import { FormScreen } from '@/components/ui/form-screen';
import { StateView } from '@/components/ui/state-view';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { InvitationResponse } from '@/lib/api/generated';
import {
  createInvitationMutation,
  listInvitationsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { createFieldErrorHandler } from '@/lib/validation/field-errors';
import { emailSchema } from '@/lib/validation/fields';

import { RoleSection } from './role-section';
import { shareInvitation } from './share-invitation';

const invitationSchema = z.object({ email: emailSchema, role: z.enum(['agent', 'admin']) });

type InvitationResultProps = { invitation: InvitationResponse };

function InvitationResult({ invitation: { email, isMailed, url } }: InvitationResultProps) {
  const { t } = useTranslation();
  const outcome = isMailed ? 'mailed' : 'notMailed';

  return (
    <StateView
      icon="email-check-outline"
      tone="success"
      title={t(`team.invitations.${outcome}.title`)}
      message={t(`team.invitations.${outcome}.message`, { email })}
    >
      {url && (
        <Button
          variant="tonal"
          isCompact
          icon="share-variant-outline"
          label={t('team.invitations.share')}
          onPress={() => shareInvitation(url)}
        />
      )}
    </StateView>
  );
}

export function InviteScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'agent' as const },
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  const creation = useMutation({
    ...createInvitationMutation(),
    meta: { invalidates: [listInvitationsQueryKey()], isErrorHandled: true },
    onError: createFieldErrorHandler(form.setError, {
      already_a_member: 'email',
      invalid_request: 'email',
    }),
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty && !creation.isSuccess);
  const submitForm = form.handleSubmit((body) => creation.mutate({ body }));
  const title = t('team.invitations.new');

  if (creation.isSuccess) {
    return (
      <FormScreen title={title} footer={<Button label={t('common.done')} onPress={leaveScreen} />}>
        <InvitationResult invitation={creation.data} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      footer={
        <Button
          label={t('team.invitations.send')}
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }
    >
      <Card padding="form">
        <FormEmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          autoFocus
          autoComplete="off"
        />
      </Card>
      <RoleSection value={role.value} onChange={role.onChange} />
    </FormScreen>
  );
}
