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
    MessageKind.LOCATION: NotificationText(en="Location", nl="Locatie"),
    MessageKind.CONTACTS: NotificationText(en="Contact card", nl="Contactkaart"),
}


def describe_message(message: Message) -> NotificationText:
    """Return the body of message, or the name of its kind if it has no body."""
    if message.body:
        return NotificationText(en=message.body, nl=message.body)
    return TEXTS_BY_KIND.get(message.attachment_kind or message.kind, DEFAULT_TEXT)
