"""Stores each item of a webhook in its own transaction."""

from collections.abc import Awaitable, Callable, Iterator, Sequence
from functools import partial

import structlog
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.database_errors import is_database_unavailable
from crewline.core.logging import describe_error
from crewline.delivery.statuses import apply_status_update
from crewline.numbers.service import find_number_by_provider_id
from crewline.providers.whatsapp.inbound import InboundMessage
from crewline.providers.whatsapp.webhook import Change, Entry, MessagesValue, StatusUpdate
from crewline.runtime.context import ServerContext
from crewline.webhooks.inbound import store_inbound_message

ItemWriter = Callable[[AsyncSession], Awaitable[None]]

logger = structlog.get_logger()


async def store_entries(context: ServerContext, entries: Sequence[Entry]) -> None:
    for entry in entries:
        for change in entry.changes:
            try:
                writers = list(_create_item_writers(change))
            except ValidationError:
                logger.warning("webhook_change_invalid", field=change.field)
                continue
            for write_item in writers:
                await _store_item(context, write_item)


async def _store_item(context: ServerContext, write_item: ItemWriter) -> None:
    """Raise only if the database failed. A repeat of the webhook cannot fix any other error."""
    try:
        async with context.begin_transaction() as session:
            await write_item(session)
    except Exception as error:
        if is_database_unavailable(error):
            raise
        logger.error("webhook_item_failed", **describe_error(error))


def _create_item_writers(change: Change) -> Iterator[ItemWriter]:
    if change.field == "messages":
        value = MessagesValue.model_validate(change.value)
        yield from (partial(_write_message, value, message) for message in value.messages)
        yield from (partial(_write_status, value, update) for update in value.statuses)


async def _write_message(
    value: MessagesValue, inbound: InboundMessage, session: AsyncSession
) -> None:
    if number := await find_number_by_provider_id(session, value.phone_number_id):
        sender = inbound.find_sender(value.contacts)
        await store_inbound_message(session, number=number, inbound=inbound, sender=sender)


async def _write_status(value: MessagesValue, update: StatusUpdate, session: AsyncSession) -> None:
    if number := await find_number_by_provider_id(session, value.phone_number_id):
        await apply_status_update(session, org_id=number.org_id, update=update)
