import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/lib/feedback/dialogs';

type DiscardGuard = {
  /** Run `navigate` (default: go back) without the confirmation, as after a successful save. */
  leaveScreen: (navigate?: () => void) => void;
};

/** Ask for confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  confirmLeave = confirmDiscard,
): DiscardGuard {
  const navigation = useNavigation();
  const isBypassed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isBypassed.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  function leaveScreen(navigate = () => navigation.goBack()) {
    // A slow save can finish after the user has left, when going back would close another screen.
    if (!navigation.isFocused()) return;
    isBypassed.current = true;
    navigate();
    isBypassed.current = false;
  }

  return { leaveScreen };
}
