"""Reads SIP headers and status codes."""

import re
from collections.abc import Mapping
from urllib.parse import unquote

from crewline.providers.telephony.gateway import RegistrationErrorCode

URI_NUMBER_PATTERN = re.compile(r"(?:sips?|tel):(\+?[0-9][0-9().-]*)(?:[@;>]|$)", re.I)
# Sofia-SIP, which Janus uses, reports a repeated challenge as 904.
REGISTRATION_ERRORS_BY_SIP_STATUS = {
    **dict.fromkeys((401, 403, 407, 904), RegistrationErrorCode.CREDENTIALS_REJECTED),
    **dict.fromkeys((404, 604), RegistrationErrorCode.ACCOUNT_NOT_FOUND),
    **dict.fromkeys((408, 503, 504), RegistrationErrorCode.CARRIER_UNREACHABLE),
}


def get_registration_error(sip_status: int) -> RegistrationErrorCode:
    return REGISTRATION_ERRORS_BY_SIP_STATUS.get(sip_status, RegistrationErrorCode.CARRIER_REFUSED)


def get_caller_number(from_uri: str, headers: Mapping[str, str]) -> str | None:
    """Return None for a withheld number, even if the carrier's asserted identity reveals it."""
    values = {name.lower(): value.lower() for name, value in headers.items()}
    if "anonymous" in from_uri.lower() or re.search(
        r"\b(id|user|header)\b", values.get("privacy", "")
    ):
        return None
    for uri in (from_uri, values.get("p-asserted-identity", "")):
        if match := URI_NUMBER_PATTERN.search(unquote(uri)):
            return match[1]
    return None
