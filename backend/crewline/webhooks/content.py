"""Converts the content of an inbound message to the columns of a Message."""

from uuid import uuid4

from crewline.attachments.filenames import normalize_filename
from crewline.attachments.models import AttachmentKind
from crewline.attachments.schemas import AttachmentResponse, AttachmentStatus
from crewline.conversations.message_types import MessageKind
from crewline.messages.content import ContactCard, SharedLocation
from crewline.messages.models import Message
from crewline.providers.whatsapp.inbound import InboundMessage
from crewline.providers.whatsapp.inbound_content import InboundMedia

TEXT_TYPES = {"text", "button", "interactive", "edit", "system", "reaction"}
MEDIA_TYPES = {kind.value for kind in AttachmentKind}


def set_inbound_content(message: Message, inbound: InboundMessage) -> None:
    message.body = inbound.text or ""
    if inbound.type in TEXT_TYPES and inbound.text:
        message.kind = MessageKind.TEXT
    elif inbound.type in MEDIA_TYPES and inbound.media:
        message.kind = MessageKind.MEDIA
        message.provider_media_id = inbound.media.id
        message.attachment = _build_pending_attachment(inbound.media, AttachmentKind(inbound.type))
    elif inbound.location:
        message.kind = MessageKind.LOCATION
        message.location = SharedLocation.model_validate(inbound.location)
        message.body = _join_texts(inbound.location.name, inbound.location.address)
    elif inbound.contact_cards:
        message.kind = MessageKind.CONTACTS
        message.contact_cards = [
            ContactCard(name=card.name, phone_numbers=[item.phone for item in card.phones])
            for card in inbound.contact_cards
        ]
        message.body = _join_texts(*(card.name for card in inbound.contact_cards))
    else:
        message.kind = MessageKind.UNSUPPORTED


def _build_pending_attachment(media: InboundMedia, kind: AttachmentKind) -> AttachmentResponse:
    content_type = (media.mime_type or "application/octet-stream").partition(";")[0].lower()
    return AttachmentResponse(
        id=uuid4(),
        kind=kind,
        filename=normalize_filename(media.filename, content_type=content_type, default_stem=kind),
        content_type=content_type,
        status=AttachmentStatus.PENDING,
    )


def _join_texts(*texts: str | None) -> str:
    return ", ".join(text for text in texts if text)
