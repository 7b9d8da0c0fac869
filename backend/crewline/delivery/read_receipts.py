import structlog
from sqlalchemy import select

from crewline.conversations.message_types import MessageDirection
from crewline.conversations.service import get_conversation
from crewline.messages.jobs import SendReadReceiptJob
from crewline.messages.models import Message
from crewline.numbers.models import BusinessNumber
from crewline.numbers.service import decrypt_credentials
from crewline.providers.whatsapp.errors import WhatsAppError
from crewline.providers.whatsapp.messages import mark_message_read
from crewline.runtime.context import ServerContext

logger = structlog.get_logger()


async def send_read_receipt(context: ServerContext, job: SendReadReceiptJob) -> None:
    """Mark the latest message that was read. A failure is not retried: the next one covers it."""
    async with context.begin_transaction() as session:
        conversation = await get_conversation(
            session, org_id=job.org_id, conversation_id=job.conversation_id
        )
        number = await session.get_one(BusinessNumber, conversation.number_id)
        provider_message_id = await session.scalar(
            select(Message.provider_message_id)
            .filter_by(conversation_id=conversation.id, direction=MessageDirection.IN)
            .where(Message.provider_message_id.is_not(None), Message.created_at <= job.read_until)
            .order_by(Message.created_at.desc())
            .limit(1)
        )
    if provider_message_id is None or not number.is_connected:
        return
    credentials = decrypt_credentials(context.settings, number)
    try:
        await mark_message_read(context.providers.whatsapp, credentials, provider_message_id)
    except WhatsAppError as error:
        logger.warning("read_receipt_failed", reason=str(error))
