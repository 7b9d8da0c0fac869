import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Group the digits of `phoneE164` for display. A value that is not a number is returned as is. */
export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}
