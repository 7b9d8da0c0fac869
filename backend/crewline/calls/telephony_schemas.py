"""The SIP account and the voicemail greeting of a number."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from crewline.attachments.schemas import AttachmentResponse
from crewline.calls.models import GreetingStatus, RegistrationStatus
from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.providers.telephony.gateway import RegistrationErrorCode, SipTransport

SipHost = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, pattern=r"^[A-Za-z0-9][A-Za-z0-9.-]*(:[0-9]{1,5})?$", max_length=255
    ),
]
SipUsername = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9+_.*~-]+$", max_length=100)
]
SipAuthUsername = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9+_.*~@-]+$", max_length=100)
]


class SipAccountRequest(RequestModel):
    domain: SipHost
    username: SipUsername
    auth_username: SipAuthUsername | None = None
    password: str | None = Field(
        None, pattern=r"^[ -~]{1,100}$", description="Omit it to keep the stored password."
    )
    proxy: SipHost | None = None
    transport: SipTransport = SipTransport.UDP


class SipAccountResponse(ResponseModel):
    domain: str
    username: str
    auth_username: str | None
    proxy: str | None
    transport: SipTransport
    status: RegistrationStatus
    error_code: RegistrationErrorCode | None


class GreetingResponse(ResponseModel):
    attachment: AttachmentResponse | None = Field(description="Null for the built-in greeting.")
    status: GreetingStatus = Field(description="Of the latest upload.")


class TelephonyResponse(ResponseModel):
    sip_account: SipAccountResponse | None
    greeting: GreetingResponse | None


class NumberReference(ResponseModel):
    number_id: UUID


class TelephonyUpdatedEvent(Event):
    type: Literal["telephony.updated"] = "telephony.updated"
    data: NumberReference
