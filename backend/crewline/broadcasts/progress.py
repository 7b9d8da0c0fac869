"""A broadcast's status and counts. The caller holds the lock on the broadcast."""

from collections import Counter
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.broadcasts.models import (
    Broadcast,
    BroadcastRecipient,
    BroadcastStatus,
    RecipientStatus,
)
from crewline.broadcasts.personalisation import build_fallback_message
from crewline.broadcasts.schemas import BroadcastUpdatedEvent
from crewline.conversations.message_types import MessageStatus
from crewline.core.database import get_org_entity
from crewline.core.errors import DomainError
from crewline.core.events import record_event
from crewline.messages.models import DeliveryErrorCode, Message
from crewline.templates.models import Template
from crewline.templates.sending import get_sendable_template

# Every later recipient would fail with the same error.
FATAL_ERROR_CODES = {
    DeliveryErrorCode.TEMPLATE_UNAVAILABLE,
    DeliveryErrorCode.SENDING_LIMIT_REACHED,
    DeliveryErrorCode.NUMBER_UNAVAILABLE,
}
RECIPIENT_STATUS_OF_MESSAGE = case(
    (Message.status == MessageStatus.QUEUED, RecipientStatus.SENDING.value),
    (Message.status == MessageStatus.FAILED, RecipientStatus.FAILED.value),
    else_=RecipientStatus.SENT.value,
)


async def lock_broadcast(session: AsyncSession, *, org_id: UUID, broadcast_id: UUID) -> Broadcast:
    return await get_org_entity(
        session, Broadcast, org_id=org_id, entity_id=broadcast_id, for_update=True
    )


def record_broadcast_update(session: AsyncSession, broadcast: Broadcast) -> None:
    broadcast.version += 1
    record_event(session, BroadcastUpdatedEvent(data=broadcast), org_id=broadcast.org_id)


async def copy_message_results(
    session: AsyncSession, broadcast: Broadcast, recipient_condition: ColumnElement[bool]
) -> None:
    """Update the matching recipients from their messages, and stop after a fatal error."""
    error_codes = await session.scalars(
        update(BroadcastRecipient)
        .filter_by(broadcast_id=broadcast.id, message_id=Message.id)
        .where(recipient_condition)
        .values(status=RECIPIENT_STATUS_OF_MESSAGE, error_code=Message.error_code)
        .returning(BroadcastRecipient.error_code)
        .execution_options(synchronize_session=False)
    )
    fatal_code = next((code for code in error_codes if code in FATAL_ERROR_CODES), None)
    if fatal_code is not None and broadcast.status == BroadcastStatus.SENDING:
        await stop_broadcast(session, broadcast, error_code=fatal_code)


async def update_counts(session: AsyncSession, broadcast: Broadcast) -> Counter[RecipientStatus]:
    """Count the recipients, finish the broadcast if none remains, and record any change."""
    rows = await session.execute(
        select(BroadcastRecipient.status, func.count())
        .filter_by(broadcast_id=broadcast.id)
        .group_by(BroadcastRecipient.status)
    )
    counts = Counter(dict(rows.all()))
    broadcast.recipient_count = counts.total()
    broadcast.sent_count = counts[RecipientStatus.SENT]
    broadcast.skipped_count = counts[RecipientStatus.SKIPPED]
    broadcast.failed_count = counts[RecipientStatus.FAILED]
    broadcast.cancelled_count = counts[RecipientStatus.CANCELLED]
    remaining_count = counts[RecipientStatus.PENDING] + counts[RecipientStatus.SENDING]
    if broadcast.status == BroadcastStatus.SENDING and remaining_count == 0:
        broadcast.status = BroadcastStatus.DONE
    if session.is_modified(broadcast):
        record_broadcast_update(session, broadcast)
    return counts


async def stop_broadcast(
    session: AsyncSession, broadcast: Broadcast, *, error_code: DeliveryErrorCode | None
) -> None:
    """Cancel the pending recipients. An error_code of None means that a user cancelled."""
    broadcast.status = BroadcastStatus.FAILED if error_code else BroadcastStatus.CANCELLED
    broadcast.error_code = error_code
    record_broadcast_update(session, broadcast)
    await session.execute(
        update(BroadcastRecipient)
        .filter_by(broadcast_id=broadcast.id, status=RecipientStatus.PENDING)
        .values(status=RecipientStatus.CANCELLED)
        .execution_options(synchronize_session=False)
    )
    await update_counts(session, broadcast)


async def load_template_or_stop(session: AsyncSession, broadcast: Broadcast) -> Template | None:
    """Return the template, or stop the broadcast if it was deleted, edited or is not approved."""
    try:
        template = await get_sendable_template(
            session, org_id=broadcast.org_id, template_id=broadcast.template_id
        )
        build_fallback_message(template, broadcast.variables)
    except DomainError:
        await stop_broadcast(session, broadcast, error_code=DeliveryErrorCode.TEMPLATE_UNAVAILABLE)
        return None
    return template
