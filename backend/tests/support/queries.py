"""Reads from the database what no route returns."""

import json

from sqlalchemy import func, select

from crewline.core.events import EventRecord
from crewline.messages.models import Message


async def find_conversation_id(context, provider_message_id):
    query = select(Message.conversation_id).filter_by(provider_message_id=provider_message_id)
    async with context.begin_transaction() as session:
        return str((await session.scalars(query)).one())


async def list_event_data(context, event_type):
    query = select(EventRecord.data_json).filter_by(type=event_type).order_by(EventRecord.id)
    async with context.begin_transaction() as session:
        return [json.loads(data_json) for data_json in await session.scalars(query)]


async def count_rows(context, model):
    async with context.begin_transaction() as session:
        return await session.scalar(select(func.count()).select_from(model))
