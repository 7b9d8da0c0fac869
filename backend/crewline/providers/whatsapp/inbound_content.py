"""The content of a customer's message, other than text."""

from pydantic import AliasPath, BaseModel, Field

from crewline.providers.whatsapp.lenient import Identifier, Lenient, LenientList, StorableText


class InboundMedia(BaseModel):
    # The id becomes a path segment of a request.
    id: Identifier = Field(pattern=r"^[A-Za-z0-9_-]+$")
    mime_type: Lenient[Identifier] = None
    filename: Lenient[StorableText] = None


class InboundLocation(BaseModel):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    name: Lenient[StorableText] = None
    address: Lenient[StorableText] = None


class InboundPhone(BaseModel):
    phone: Identifier


class InboundContactCard(BaseModel):
    name: Lenient[StorableText] = Field(None, validation_alias=AliasPath("name", "formatted_name"))
    phones: LenientList[InboundPhone] = []


class InboundReaction(BaseModel):
    message_id: Identifier
    # None if the customer removed the reaction.
    emoji: Lenient[Identifier] = None
