import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { playHaptic } from '@/lib/feedback/haptics';

import { CODE_LENGTH } from './code-field';

/** Return the props of a CodeField and its button, which both call `verifyCode`. */
export function useCodeSubmission(verifyCode: (code: string) => Promise<void>) {
  const [code, setCode] = useState('');
  const { mutate, error, isPending, reset } = useMutation({
    mutationFn: verifyCode,
    meta: { isErrorHandled: true },
    onError(failure, submittedCode) {
      playHaptic('error');
      // A longer recovery code stays, so that the user can correct it.
      if (hasErrorCode(failure, 'invalid_code') && submittedCode.length === CODE_LENGTH)
        setCode('');
    },
  });

  return {
    error,
    fieldProps: {
      value: code,
      error: error ? getErrorMessage(error) : undefined,
      onChange: setCode,
      onComplete: mutate,
    },
    buttonProps: {
      isDisabled: code.length < CODE_LENGTH,
      isLoading: isPending,
      onPress: () => mutate(code),
    },
    clearCode() {
      setCode('');
      reset();
    },
  };
}
