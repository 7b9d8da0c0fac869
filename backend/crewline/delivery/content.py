from crewline.messages.models import Message
from crewline.providers.whatsapp.media import build_media_content
from crewline.providers.whatsapp.messages import MessageContent, build_text_content


def build_message_content(message: Message) -> MessageContent:
    """Return what WhatsApp receives for a claimed message, whose file is already uploaded."""
    if message.attachment is not None and message.provider_media_id is not None:
        return build_media_content(
            message.attachment.kind,
            media_id=message.provider_media_id,
            caption=message.body,
            filename=message.attachment.filename,
        )
    return build_text_content(message.body)
