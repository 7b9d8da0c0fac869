"""Which numbers may be dialled, and who is calling."""

from contextlib import suppress

import phonenumbers

from crewline.contacts.phone_numbers import parse_phone_number
from crewline.core.errors import ErrorCode, InvalidInputError


def parse_destination(text: str, *, country: str) -> str:
    """Return the E.164 form of text, or raise if a business number must not call it."""
    if phonenumbers.is_emergency_number(text, country):
        detail = f"phoneNumber is an emergency number in country={country}"
        raise InvalidInputError(ErrorCode.EMERGENCY_NUMBER, detail)
    phone_e164 = parse_phone_number(text, country=country)
    if (
        phonenumbers.number_type(phonenumbers.parse(phone_e164))
        == phonenumbers.PhoneNumberType.PREMIUM_RATE
    ):
        raise InvalidInputError(ErrorCode.PREMIUM_RATE_NUMBER, "phoneNumber has type=PREMIUM_RATE")
    return phone_e164


def parse_caller_number(text: str | None, *, country: str) -> str | None:
    """Return the E.164 form of a carrier's caller id, or None if it is not a phone number."""
    if text is None:
        return None
    # Some carriers send the international form without a plus sign.
    for candidate in (text, f"+{text}"):
        with suppress(InvalidInputError):
            return parse_phone_number(candidate, country=country)
    return None
