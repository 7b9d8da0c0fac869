import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { i18n } from '@/lib/i18n';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

export type DialogContent = { title: string; message?: string; icon?: IconName; tone?: Tone };

type Choice = { label: string; isDestructive?: boolean };

type DialogRequest = DialogContent & {
  choices: Choice[];
  resolve: (choiceIndex?: number) => void;
};

/** The open dialog, which the DialogHost renders. */
export const useDialogStore = create<{ request?: DialogRequest }>(() => ({}));

export function dismissDialog(): void {
  useDialogStore.getState().request?.resolve();
}

subscribeToSessionEnd(dismissDialog);

/**
 * Show a dialog and resolve with the value of the pressed choice, or undefined if it is dismissed.
 * The first of `choices` is the filled button, so it must be the safest one.
 */
export function requestChoice<const Value>(
  options: DialogContent & { choices: (Choice & { value: Value })[] },
): Promise<Value | undefined> {
  dismissDialog();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function resolveChoice(choiceIndex?: number) {
      useDialogStore.setState({ request: undefined });
      resolve(choiceIndex === undefined ? undefined : options.choices[choiceIndex]?.value);
    }
    useDialogStore.setState({ request: { ...options, resolve: resolveChoice } });
  });
}

type ConfirmOptions = DialogContent & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Resolve with true only if the user presses `confirmLabel`. */
export async function confirmAction({
  confirmLabel,
  cancelLabel = i18n.t('common.cancel'),
  isDestructive,
  ...content
}: ConfirmOptions): Promise<boolean> {
  const confirmChoice = { value: true, label: confirmLabel, isDestructive };
  const cancelChoice = { value: false, label: cancelLabel };
  const isConfirmed = await requestChoice({
    tone: isDestructive ? 'error' : 'primary',
    ...content,
    choices: isDestructive ? [cancelChoice, confirmChoice] : [confirmChoice, cancelChoice],
  });
  return isConfirmed ?? false;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    icon: 'pencil-off-outline',
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}
