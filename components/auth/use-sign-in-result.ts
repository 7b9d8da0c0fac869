import { useNavigation } from '@react-navigation/native';

import type { SignInWithPasswordResponse } from '@/lib/api/generated';
import { startSession } from '@/lib/session/session-store';

/** Return a function that continues after a valid password or passkey. */
export function useSignInResult(): (result: SignInWithPasswordResponse) => void {
  const navigation = useNavigation();

  return function handleSignInResult(result) {
    if ('mfaToken' in result) navigation.navigate('TotpChallenge', { mfaToken: result.mfaToken });
    else startSession(result);
  };
}
