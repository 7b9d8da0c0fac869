from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.events import record_event
from crewline.core.schemas import TIMEZONE_NAMES
from crewline.hours.schemas import HoursUpdatedEvent
from crewline.numbers.models import BusinessNumber
from crewline.numbers.service import replace_number_setting
from crewline.organisations.models import Organisation

# Other prefixes, such as US/ and Etc/, are legacy aliases.
GEOGRAPHIC_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


def list_timezone_names() -> list[str]:
    return sorted(name for name in TIMEZONE_NAMES if name.startswith(GEOGRAPHIC_AREAS))


async def set_org_timezone(session: AsyncSession, timezone: str, *, org_id: UUID) -> None:
    """Change the timezone of the organisation and of the numbers that had the same one."""
    organisation = await session.get_one(Organisation, org_id)
    await replace_number_setting(
        session,
        BusinessNumber.timezone,
        org_id=org_id,
        old_value=organisation.timezone,
        new_value=timezone,
    )
    organisation.timezone = timezone
    record_event(session, HoursUpdatedEvent(), org_id=org_id)
