"""One canonical E.164 form per subscriber."""

import re

import phonenumbers

from crewline.core.errors import ErrorCode, InvalidInputError

WA_ID_PATTERN = re.compile(r"\+?([0-9]{5,20})")
BRAZILIAN_MOBILE_WITHOUT_NINE = re.compile(r"^(55\d\d)([6-9]\d{7})$")
MEXICAN_MOBILE_WITH_ONE = re.compile(r"^521(\d{10})$")


def convert_wa_id_to_e164(wa_id: str | None) -> str | None:
    """Return the dialled form of wa_id, or None if it is not a phone number."""
    match = WA_ID_PATTERN.fullmatch(wa_id or "")
    if match is None:
        return None
    digits = BRAZILIAN_MOBILE_WITHOUT_NINE.sub(r"\g<1>9\2", match[1])
    return "+" + MEXICAN_MOBILE_WITH_ONE.sub(r"52\1", digits)


def parse_phone_number(text: str, *, country: str) -> str:
    """Return the canonical form of a typed number. country applies if it has no country code."""
    try:
        number = phonenumbers.parse(text, country)
        phone_e164 = convert_wa_id_to_e164(
            phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
        )
        if phone_e164 and phonenumbers.is_valid_number(phonenumbers.parse(phone_e164)):
            return phone_e164
    except phonenumbers.NumberParseException:
        pass
    detail = f"phone number is not valid with the default country={country}"
    raise InvalidInputError(ErrorCode.INVALID_PHONE_NUMBER, detail)
