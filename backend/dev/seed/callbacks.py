"""An agenda with an overdue, a done and several upcoming callbacks."""

from datetime import timedelta

from crewline.callbacks.models import Callback, CallbackCreator, CallbackStatus
from dev.seed.context import SeedContext


async def seed_callbacks(context: SeedContext) -> None:
    hour = timedelta(hours=1)
    this_hour = context.now.replace(minute=0, second=0, microsecond=0)
    callbacks = {
        contact_name: Callback(
            org_id=context.organisation.id,
            conversation_id=context.conversations[contact_name].id,
            due_at=due_at,
            assignee_id=context.users[assignee].id,
            note=note,
            created_by=CallbackCreator.USER,
        )
        for contact_name, due_at, assignee, note in [
            ("Jürgen Weber", context.parse_time("1d 16:30"), "sanne", "Heat pump subsidy question"),
            ("Tobias Schäfer", this_hour, "fatima", "Pressure in the radiator"),
            ("Piotr Kowalski", this_hour + hour, "sanne", "Agree a fitting date"),
            ("Bäckerei Lindner", this_hour + 4 * hour, "fatima", "Renew the service contract"),
            ("Agnieszka Nowak", context.parse_time("-1d 09:30"), "daan", "Thermostat advice"),
        ]
    }
    callbacks["Tobias Schäfer"].status = CallbackStatus.DONE
    callbacks["Tobias Schäfer"].completed_by_id = context.users["fatima"].id
    callbacks["Bäckerei Lindner"].created_by = CallbackCreator.AI
    context.session.add_all(callbacks.values())
