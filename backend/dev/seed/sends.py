"""Draft quotes, a scheduled message and a scheduled broadcast."""

from uuid import uuid4

from crewline.broadcasts.schemas import BroadcastRequest
from crewline.broadcasts.service import create_broadcast
from crewline.quotes.lines import QuoteLine
from crewline.quotes.schemas import QuoteRequest
from crewline.quotes.service import create_draft
from crewline.templates.scheduling import schedule_message
from crewline.templates.schemas import ScheduledMessageRequest
from dev.seed.context import SeedContext
from dev.seed.templates import get_template

# Description, quantity and unit price.
QUOTE_LINES_BY_CONTACT = {
    "Bram Geurts": [("Radiator vervangen", "2", "100.00")],
    "Piotr Kowalski": [
        ("Combi boiler, 28 kW", "1", "1640.00"),
        ("Smart thermostat", "1", "189.00"),
        ("Flue kit and fittings", "1", "96.00"),
        ("Installation, per hour", "6", "62.50"),
    ],
    "Jürgen Weber": [("Wartung der Wärmepumpe", "1", "185.00")],
}


async def seed_quotes(context: SeedContext) -> None:
    for contact_name, rows in QUOTE_LINES_BY_CONTACT.items():
        lines = [
            QuoteLine(description=description, qty=qty, unit_price=unit_price, vat_pct="21")
            for description, qty, unit_price in rows
        ]
        await create_draft(
            context.session,
            context.conversations[contact_name],
            QuoteRequest(lines=lines),
            is_ai_draft=contact_name == "Piotr Kowalski",
        )


async def seed_scheduled_sends(context: SeedContext) -> None:
    author_id = context.users["sanne"].id
    proposal = ScheduledMessageRequest(
        id=uuid4(),
        template_id=(await get_template(context, "visit_proposal", "en")).id,
        variables={"customer_name": "Agnieszka", "date": "Thursday", "time": "13:00"},
        scheduled_at=context.parse_time("-1d 09:00"),
    )
    conversation = context.conversations["Agnieszka Nowak"]
    await schedule_message(context.session, conversation, proposal, author_id=author_id)

    reminder = BroadcastRequest(
        template_id=(await get_template(context, "annual_service_reminder", "en")).id,
        label_id=context.labels["Maintenance"].id,
        variables={"customer_name": {"source": "contactName", "fallback": "there"}},
        scheduled_at=context.parse_time("-6d 09:00"),
    )
    await create_broadcast(
        context.session, reminder, org_id=context.organisation.id, author_id=author_id
    )
