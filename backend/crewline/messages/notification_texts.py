from crewline.attachments.models import AttachmentKind
from crewline.conversations.message_types import MessageKind
from crewline.messages.models import Message
from crewline.notifications.schemas import NotificationText

DEFAULT_TEXT = NotificationText(en="New message", nl="Nieuw bericht")
TEXTS_BY_KIND: dict[str, NotificationText] = {
    AttachmentKind.IMAGE: NotificationText(en="Photo", nl="Foto"),
    AttachmentKind.VIDEO: NotificationText(en="Video", nl="Video"),
    AttachmentKind.AUDIO: NotificationText(en="Voice message", nl="Spraakbericht"),
    AttachmentKind.DOCUMENT: NotificationText(en="Document", nl="Document"),
    AttachmentKind.STICKER: NotificationText(en="Sticker", nl="Sticker"),
    MessageKind.CALL: NotificationText(en="Missed call", nl="Gemiste oproep"),
    MessageKind.VOICEMAIL: NotificationText(en="New voicemail", nl="Nieuwe voicemail"),
    MessageKind.LOCATION: NotificationText(en="Location", nl="Locatie"),
    MessageKind.CONTACTS: NotificationText(en="Contact card", nl="Contactkaart"),
}


def describe_message(message: Message) -> NotificationText:
    """Return the body of message, or the name of its kind if it has no body."""
    if message.body:
        return NotificationText(en=message.body, nl=message.body)
    kind = message.kind if message.kind in TEXTS_BY_KIND else message.attachment_kind
    return TEXTS_BY_KIND[kind] if kind else DEFAULT_TEXT
