"""One canonical E.164 form per subscriber."""

import re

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
