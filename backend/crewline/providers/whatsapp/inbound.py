"""A customer's message, as a webhook describes it."""

from collections.abc import Sequence

from pydantic import AliasChoices, AliasPath, BaseModel, Field

from crewline.providers.whatsapp.inbound_content import (
    InboundContactCard,
    InboundLocation,
    InboundMedia,
    InboundReaction,
)
from crewline.providers.whatsapp.lenient import (
    Identifier,
    Lenient,
    LenientList,
    StorableText,
    Timestamp,
)


class SenderProfile(BaseModel):
    wa_id: Lenient[Identifier] = None
    user_id: Lenient[Identifier] = None
    name: Lenient[StorableText] = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("profile", "name"), AliasPath("profile", "username")
        ),
    )


class IdentityChange(BaseModel):
    """The new identifiers of a customer who changed phone number."""

    wa_id: Lenient[Identifier] = None
    user_id: Lenient[Identifier] = None
    previous_user_id: Lenient[Identifier] = None


class InboundMessage(BaseModel):
    id: Identifier
    type: Lenient[Identifier] = None
    timestamp: Lenient[Timestamp] = None
    from_wa_id: Lenient[Identifier] = Field(None, validation_alias="from")
    from_user_id: Lenient[Identifier] = None
    identity_change: Lenient[IdentityChange] = Field(None, validation_alias="system")
    text: Lenient[StorableText] = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("text", "body"),
            AliasPath("button", "text"),
            AliasPath("interactive", "button_reply", "title"),
            AliasPath("interactive", "list_reply", "title"),
            AliasPath("image", "caption"),
            AliasPath("video", "caption"),
            AliasPath("document", "caption"),
            AliasPath("order", "text"),
            AliasPath("edit", "message", "text", "body"),
            AliasPath("system", "body"),
            AliasPath("reaction", "emoji"),
        ),
    )
    media: Lenient[InboundMedia] = Field(
        None, validation_alias=AliasChoices("image", "video", "audio", "document", "sticker")
    )
    location: Lenient[InboundLocation] = None
    contact_cards: LenientList[InboundContactCard] = Field([], validation_alias="contacts")
    reaction: Lenient[InboundReaction] = None
    quoted_message_id: Lenient[Identifier] = Field(
        None, validation_alias=AliasPath("context", "id")
    )

    def find_sender(self, profiles: Sequence[SenderProfile]) -> SenderProfile:
        """Return the sender's profile. Profiles are matched by id, since batches are unordered."""
        for profile in profiles:
            has_same_wa_id = self.from_wa_id and self.from_wa_id == profile.wa_id
            has_same_user_id = self.from_user_id and self.from_user_id == profile.user_id
            if has_same_wa_id or has_same_user_id:
                return profile
        has_sender_id = self.from_wa_id or self.from_user_id
        return profiles[0] if len(profiles) == 1 and not has_sender_id else SenderProfile()
