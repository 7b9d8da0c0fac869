from enum import StrEnum

from pydantic import Field

from crewline.address_book.schemas import ContactText
from crewline.core.geography import GeoPoint
from crewline.core.schemas import ResponseModel


class AddressSource(StrEnum):
    CONTACT = "contact"
    SHARED_LOCATION = "sharedLocation"
    POSTAL_CODE = "postalCode"


class AddressMatch(ResponseModel):
    source: AddressSource
    label: str
    contact_name: str | None = None
    lat: float
    lng: float
    is_approximate: bool = False


class ContactPointRequest(GeoPoint):
    address: ContactText | None = Field(None, description="Stored if the contact has no address.")


class ContactPointResponse(ResponseModel):
    point: GeoPoint | None
