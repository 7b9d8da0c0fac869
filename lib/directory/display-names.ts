import type { ContactResponse, NumberResponse } from '@/lib/api/generated';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';
import { i18n } from '@/lib/i18n';

export function formatContactName({
  name,
  phoneE164,
}: Pick<ContactResponse, 'name' | 'phoneE164'>): string {
  return name || (phoneE164 ? formatPhoneNumber(phoneE164) : i18n.t('inbox.unknownContact'));
}

export function formatNumberName({ name, e164 }: Pick<NumberResponse, 'name' | 'e164'>): string {
  return name || formatPhoneNumber(e164);
}

/** "Service NL · +31 77 555 0142", or only the digits of a number without a name. */
export function formatNumberLabel({ name, e164 }: Pick<NumberResponse, 'name' | 'e164'>): string {
  return [name, formatPhoneNumber(e164)].filter(Boolean).join(' · ');
}
