"""Stores each item of a webhook in its own transaction."""

from collections.abc import Awaitable, Callable, Iterator, Sequence
from functools import partial

import structlog
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.database_errors import is_database_unavailable
from crewline.core.logging import describe_error
from crewline.delivery.statuses import apply_status_update
from crewline.numbers.models import BusinessNumber
from crewline.numbers.service import find_number_by_provider_id
from crewline.providers.whatsapp.inbound import InboundMessage
from crewline.providers.whatsapp.webhook import (
    Change,
    Entry,
    MessagesValue,
    PreferencesValue,
    StatusUpdate,
)
from crewline.runtime.context import ServerContext
from crewline.templates.accounts import enqueue_template_syncs
from crewline.webhooks.inbound import store_inbound_message
from crewline.webhooks.opt_out import store_marketing_preference
from crewline.webhooks.senders import lock_sender_conversation

ItemWriter = Callable[[AsyncSession], Awaitable[None]]

TEMPLATE_FIELDS = {
    "message_template_status_update",
    "message_template_components_update",
    "template_category_update",
}

logger = structlog.get_logger()


async def store_entries(context: ServerContext, entries: Sequence[Entry]) -> None:
    for entry in entries:
        for change in entry.changes:
            try:
                writers = list(_create_item_writers(entry, change))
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


def _create_item_writers(entry: Entry, change: Change) -> Iterator[ItemWriter]:
    if change.field == "messages":
        value = MessagesValue.model_validate(change.value)
        yield from (partial(_write_message, value, message) for message in value.messages)
        yield from (partial(_write_status, value, update) for update in value.statuses)
    elif change.field == "user_preferences":
        preferences = PreferencesValue.model_validate(change.value)
        for preference in preferences.user_preferences:
            yield partial(store_marketing_preference, preferences.phone_number_id, preference)
    elif change.field in TEMPLATE_FIELDS:
        # These webhooks are unordered and not every event is a status, so the templates are read.
        is_in_account = BusinessNumber.wa_business_account_id == entry.account_id
        yield lambda session: enqueue_template_syncs(session, is_in_account)


async def _write_message(
    value: MessagesValue, inbound: InboundMessage, session: AsyncSession
) -> None:
    if conversation := await lock_sender_conversation(session, value, inbound):
        await store_inbound_message(session, conversation, inbound)


async def _write_status(value: MessagesValue, update: StatusUpdate, session: AsyncSession) -> None:
    if number := await find_number_by_provider_id(session, value.phone_number_id):
        await apply_status_update(session, org_id=number.org_id, update=update)
