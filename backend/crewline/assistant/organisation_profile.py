"""The opening hours and company details of the number that the assistant answers for."""

from dataclasses import dataclass
from uuid import UUID

from babel.dates import get_day_names
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.companies.models import CompanyDetails
from crewline.core.clock import get_current_time
from crewline.hours.schedule import Schedule
from crewline.hours.service import load_number_schedule, load_org_schedule
from crewline.numbers.models import BusinessNumber
from crewline.organisations.models import Organisation

MAX_CLOSURE_COUNT = 5


@dataclass(frozen=True)
class OrganisationProfile:
    organisation: Organisation
    schedule: Schedule
    # The facts as text for the prompt.
    description: str


async def load_organisation_profile(
    session: AsyncSession, *, org_id: UUID, number: BusinessNumber | None
) -> OrganisationProfile:
    organisation = await session.get_one(Organisation, org_id)
    lines = []
    if number is None:
        schedule = await load_org_schedule(session, org_id=org_id)
    else:
        schedule = await load_number_schedule(session, number)
        lines.append(f"Phone: {number.e164}")
        # The bank account is omitted: a colleague should give payment details.
        if number.company_details_id is not None:
            company = await session.get_one(CompanyDetails, number.company_details_id)
            lines.append(f"Address: {company.legal_name}, {' '.join(company.address.split())}")
            lines.append(f"VAT number: {company.vat_number or 'none'}")
    return OrganisationProfile(
        organisation, schedule, "\n".join(lines + _describe_schedule(schedule))
    )


def _describe_schedule(schedule: Schedule) -> list[str]:
    day_names = get_day_names(locale="en")
    intervals = [
        f"{day_names[weekday]} {opens:%H:%M}-{closes:%H:%M}"
        for weekday, opens, closes in schedule.weekly_intervals
    ]
    today = get_current_time().astimezone(schedule.timezone).date()
    closures = sorted(closure for closure in schedule.closures if closure.last_date >= today)
    lines = [f"Opening hours: {', '.join(intervals)}"] if intervals else []
    return lines + [f"Closed: {first} to {last}" for first, last in closures[:MAX_CLOSURE_COUNT]]
