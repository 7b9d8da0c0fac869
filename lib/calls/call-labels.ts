import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { CallCard, CallResponse, ContactResponse } from '@/lib/api/generated';
import type { CallParty } from '@/lib/device/system-call-screen';
import { formatContactName } from '@/lib/directory/display-names';
import { i18n } from '@/lib/i18n';

type CallOutcome = { title: string; icon: IconName; tone: Tone };

export function formatCallerName(contact: Pick<ContactResponse, 'name' | 'phoneE164'>): string {
  return contact.name || contact.phoneE164 ? formatContactName(contact) : i18n.t('calls.withheld');
}

export function getCallParty({ id, contact }: CallResponse): CallParty {
  const name = formatCallerName(contact);
  return { callId: id, name, handle: contact.phoneE164 ?? name };
}

/** Describe a call that has ended. */
export function getCallOutcome({
  direction,
  state,
  endReason,
}: Pick<CallResponse, 'direction' | 'state' | 'endReason'>): CallOutcome {
  if (state === 'voicemail') {
    return { title: i18n.t('calls.voicemail.title'), icon: 'voicemail', tone: 'error' };
  }
  if (direction === 'in') {
    return state === 'answered'
      ? { title: i18n.t('calls.incoming'), icon: 'phone-incoming', tone: 'success' }
      : { title: i18n.t('calls.missed'), icon: 'phone-missed', tone: 'error' };
  }
  return state === 'answered' || !endReason || endReason === 'completed'
    ? { title: i18n.t('calls.outgoing'), icon: 'phone-outgoing', tone: 'primary' }
    : { title: i18n.t(`calls.results.${endReason}`), icon: 'phone-cancel', tone: 'neutral' };
}

/** "40 sec" or "3 min". */
export function formatCallLength(durationSeconds: number): string {
  return durationSeconds < 60
    ? i18n.t('calls.seconds', { seconds: durationSeconds })
    : i18n.t('calls.minutes', { minutes: Math.round(durationSeconds / 60) });
}

export function getReaderSummary(card: CallCard, readerLanguage: string): string | null {
  return card.summaryTranslations?.[readerLanguage] ?? card.summary;
}
