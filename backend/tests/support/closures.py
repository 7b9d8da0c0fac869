from datetime import timedelta

from crewline.core.clock import get_current_time
from crewline.hours.models import HolidayClosure
from tests.support.factories import save_entity


async def close_organisation(context, organisation):
    today, margin = get_current_time().date(), timedelta(days=2)
    closure = HolidayClosure(org_id=organisation.id, date=today - margin, last_date=today + margin)
    await save_entity(context, closure)
