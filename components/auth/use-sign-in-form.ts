import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { signInWithPasswordMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { playHaptic } from '@/lib/feedback/haptics';
import { i18n } from '@/lib/i18n';
import { startSession, useSessionStore } from '@/lib/session/session-store';
import { emailSchema } from '@/lib/validation/fields';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, i18n.t('auth.passwordRequired')),
});

export function useSignInForm() {
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });
  const signIn = useMutation({
    ...signInWithPasswordMutation(),
    meta: { isErrorHandled: true },
    onSuccess: startSession,
    onError: () => playHaptic('error'),
  });

  return {
    form,
    submitForm: form.handleSubmit((credentials) => signIn.mutate({ body: credentials })),
    isSubmitting: signIn.isPending,
    error: signIn.error,
    hasSessionExpired: expiredUser !== undefined,
  };
}
