"""Sends a draft as a PDF and freezes it. The caller holds the lock on the conversation."""

from uuid import UUID

from anyio import open_file
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.file_store import get_file_path
from crewline.attachments.schemas import AttachmentResponse
from crewline.composer.attachments import retain_message_attachment
from crewline.conversations.message_types import MessageKind
from crewline.conversations.models import Conversation
from crewline.conversations.service_window import require_open_service_window
from crewline.core.errors import ConflictError, ErrorCode, InvalidInputError
from crewline.core.settings import Settings
from crewline.messages.content import QuoteSummary
from crewline.messages.models import Message
from crewline.messages.replies import queue_user_reply
from crewline.quotes.document import render_document
from crewline.quotes.models import Quote, QuoteStatus
from crewline.quotes.schemas import QuoteSendRequest
from crewline.quotes.service import record_quote_update
from crewline.templates.sending import build_template_message

PDF_SIGNATURE = b"%PDF-"


async def send_quote(
    session: AsyncSession,
    settings: Settings,
    conversation: Conversation,
    quote: Quote,
    request: QuoteSendRequest,
    *,
    author_id: UUID,
) -> None:
    """Queue the PDF of request. Repeating the request for a sent quote has no effect."""
    document = await render_document(session, settings, conversation, quote)
    if not document.has_company_details:
        detail = f"number_id={conversation.number_id} has no company details"
        raise ConflictError(ErrorCode.COMPANY_DETAILS_MISSING, detail)
    if request.revision != document.revision:
        detail = f"revision is not the current revision of quote_id={quote.id}"
        raise ConflictError(ErrorCode.QUOTE_CHANGED, detail)
    if quote.status == QuoteStatus.SENT:
        return

    if request.template is None:
        require_open_service_window(conversation)
        attachment = await retain_message_attachment(session, conversation, request.attachment_id)
        message = Message(body=document.caption, attachment=attachment)
    else:
        message = await build_template_message(
            session, conversation, request.template, attachment_id=request.attachment_id
        )
    if not await _is_pdf(settings, message.attachment):
        detail = f"attachment_id={request.attachment_id} is not a PDF file"
        raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE_TYPE, detail)
    message.kind = MessageKind.QUOTE
    message.quote = QuoteSummary.model_validate(quote)
    await queue_user_reply(session, conversation, message, author_id=author_id)

    quote.status = QuoteStatus.SENT
    quote.sent_at = message.created_at
    quote.sent_html = document.html
    quote.attachment_id = request.attachment_id
    record_quote_update(session, quote)


async def _is_pdf(settings: Settings, attachment: AttachmentResponse | None) -> bool:
    if attachment is None or attachment.content_type != "application/pdf":
        return False
    async with await open_file(get_file_path(settings, attachment.id), "rb") as file:
        return await file.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE
