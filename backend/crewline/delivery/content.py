from crewline.messages.models import Message
from crewline.providers.whatsapp.media import build_media_content
from crewline.providers.whatsapp.messages import MessageContent, build_text_content
from crewline.templates.models import Template
from crewline.templates.rendering import build_template_content


def build_message_content(message: Message, template: Template | None) -> MessageContent:
    """Return what WhatsApp receives for a claimed message, whose file is already uploaded."""
    if template is not None and message.template is not None:
        header_media = _build_file_content(message, caption="")
        return build_template_content(
            template, message.template.variables, header_media=header_media
        )
    return _build_file_content(message, caption=message.body) or build_text_content(message.body)


def _build_file_content(message: Message, *, caption: str) -> MessageContent | None:
    if message.attachment is None or message.provider_media_id is None:
        return None
    return build_media_content(
        message.attachment.kind,
        media_id=message.provider_media_id,
        caption=caption,
        filename=message.attachment.filename,
    )
