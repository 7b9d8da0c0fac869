import { minutesToHours } from 'date-fns/minutesToHours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ComposerHint } from './composer-hint';

const WARNING_THRESHOLD_HOURS = 4;

type WindowHintProps = {
  remainingMinutes: number;
  /** Shown while there is nothing to warn about. */
  fallback: ReactNode;
};

/** Warns in the last hours of the 24-hour window, and after it has closed. */
export function WindowHint({ remainingMinutes, fallback }: WindowHintProps) {
  const { t } = useTranslation();
  const remainingHours = minutesToHours(remainingMinutes);
  if (remainingHours >= WARNING_THRESHOLD_HOURS) return fallback;

  function getText() {
    if (remainingMinutes === 0) return t('conversation.window.closed');
    if (remainingHours > 0) return t('conversation.window.hoursLeft', { count: remainingHours });
    return t('conversation.window.minutesLeft', { count: remainingMinutes });
  }

  return <ComposerHint icon="clock-alert-outline" color="warning" text={getText()} />;
}
