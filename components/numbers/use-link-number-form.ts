import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { AccountNumberResponse } from '@/lib/api/generated';
import {
  linkNumberMutation,
  listAccountNumbersMutation,
  listNumbersQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateQueries } from '@/lib/realtime/query-invalidation';
import { createFieldErrorHandler } from '@/lib/validation/field-errors';

import { accessTokenSchema, accountIdSchema, pinSchema } from './credential-fields';

const accountSchema = z.object({
  waBusinessAccountId: accountIdSchema,
  accessToken: accessTokenSchema,
});

export type LinkNumberForm = ReturnType<typeof useLinkNumberForm>;

/** The first submission lists the account's numbers, and the second links the selected one. */
export function useLinkNumberForm() {
  const navigation = useNavigation();
  const [selectedNumber, setSelectedNumber] = useState<AccountNumberResponse>();
  const isPinRequired = selectedNumber?.isRegistered === false;
  const form = useForm({
    resolver: zodResolver(accountSchema.extend({ pin: isPinRequired ? pinSchema : z.string() })),
    defaultValues: { waBusinessAccountId: '', accessToken: '', pin: '' },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const lookup = useMutation({
    ...listAccountNumbersMutation(),
    meta: { isErrorHandled: true },
    onError: createFieldErrorHandler(form.setError, {
      whatsapp_account_not_found: 'waBusinessAccountId',
      whatsapp_token_rejected: 'accessToken',
    }),
    onSuccess: ({ items }) => setSelectedNumber(items.find((number) => !number.isLinked)),
  });
  const linking = useMutation({
    ...linkNumberMutation(),
    async onSuccess({ id: numberId }) {
      await invalidateQueries({ queryKey: listNumbersQueryKey() });
      leaveScreen(() => navigation.dispatch(StackActions.replace('NumberSettings', { numberId })));
    },
  });
  const submitForm = form.handleSubmit(({ pin, ...account }) => {
    if (!selectedNumber) return lookup.mutate({ body: account });
    const { waPhoneNumberId } = selectedNumber;
    linking.mutate({ body: { ...account, waPhoneNumberId, pin: isPinRequired ? pin : null } });
  });

  return {
    control: form.control,
    accountNumbers: lookup.data?.items,
    selectedNumber,
    setSelectedNumber,
    isPinRequired,
    isSubmitting: lookup.isPending || linking.isPending,
    submitForm,
    changeAccount() {
      setSelectedNumber(undefined);
      lookup.reset();
    },
  };
}
