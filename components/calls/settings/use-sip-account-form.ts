import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import {
  deleteSipAccount,
  saveSipAccount,
  type SipAccountRequest,
  type SipAccountResponse,
  type SipTransport,
} from '@/lib/api/generated';
import { getTelephonyQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { i18n } from '@/lib/i18n';
import { createFieldErrorHandler } from '@/lib/validation/field-errors';
import { requiredTextSchema } from '@/lib/validation/fields';

// Carriers often print a server as a SIP URI.
const hostSchema = z
  .string()
  .trim()
  .regex(/^((sip:)?[a-z0-9][a-z0-9.-]*(:\d{1,5})?)?$/i, i18n.t('telephony.account.invalidHost'))
  .transform((host) => host.replace(/^sip:/i, ''));
const invalidUsername = i18n.t('telephony.account.invalidUsername');

const accountSchema = z.object({
  domain: requiredTextSchema.pipe(hostSchema),
  username: requiredTextSchema.regex(/^[\w+.*~-]{1,100}$/, invalidUsername),
  password: z
    .string()
    .regex(/^[ -~]{0,100}$/, i18n.t('telephony.account.invalidPassword'))
    .transform((password) => password || null),
  authUsername: z
    .string()
    .trim()
    .regex(/^[\w+.*~@-]{0,100}$/, invalidUsername)
    .transform((username) => username || null),
  proxy: hostSchema.transform((host) => host || null),
  transport: z.custom<SipTransport>(),
});

export function useSipAccountForm(numberId: string, account: SipAccountResponse | null) {
  const form = useForm({
    resolver: zodResolver(accountSchema),
    defaultValues: {
      domain: account?.domain ?? '',
      username: account?.username ?? '',
      password: '',
      authUsername: account?.authUsername ?? '',
      proxy: account?.proxy ?? '',
      transport: account?.transport ?? 'udp',
    },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const path = { number_id: numberId };
  const invalidates = [getTelephonyQueryKey({ path })];

  const saving = useMutation({
    mutationFn: (body: SipAccountRequest) => saveSipAccount({ path, body }),
    meta: { invalidates, isErrorHandled: true },
    onSuccess: () => leaveScreen(),
    onError: createFieldErrorHandler(form.setError, { sip_password_required: 'password' }),
  });
  const deletion = useMutation({
    mutationFn: () => deleteSipAccount({ path }),
    meta: { invalidates },
    onSuccess: () => leaveScreen(),
  });

  return {
    control: form.control,
    submitForm: form.handleSubmit((body) => saving.mutate(body)),
    isSaving: saving.isPending,
    deletion,
  };
}
