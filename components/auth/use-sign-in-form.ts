import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { signInWithPasswordMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { playHaptic } from '@/lib/feedback/haptics';
import { deviceHeaders } from '@/lib/session/device-headers';
import { useSessionStore } from '@/lib/session/session-store';
import { emailSchema } from '@/lib/validation/fields';
import { currentPasswordSchema } from '@/lib/validation/passwords';

import { useSignInResult } from './use-sign-in-result';

const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function useSignInForm(initialEmail?: string) {
  const handleSignInResult = useSignInResult();
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: initialEmail ?? expiredUser?.email ?? '', password: '' },
  });
  const signIn = useMutation({
    ...signInWithPasswordMutation(),
    meta: { isErrorHandled: true },
    onSuccess: handleSignInResult,
    onError: () => playHaptic('error'),
  });

  return {
    form,
    submitForm: form.handleSubmit((body) => signIn.mutate({ body, headers: deviceHeaders })),
    isSubmitting: signIn.isPending,
    error: signIn.error,
    hasSessionExpired: expiredUser !== undefined,
  };
}
