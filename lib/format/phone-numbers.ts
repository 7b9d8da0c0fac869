import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Group the digits of `phoneE164` for display. A value that is not a number is returned as is. */
export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}

/** Return the E.164 form of `text` if it is valid. `country` applies without a country code. */
export function parsePhoneNumber(text: string, country: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(
    text,
    isSupportedCountry(country) ? country : undefined,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}
