from sqlalchemy.ext.asyncio import AsyncSession

from crewline.companies.models import CompanyDetails
from crewline.core.database import get_org_entity
from crewline.number_setup.schemas import NumberSettingsRequest
from crewline.numbers.models import BusinessNumber
from crewline.numbers.service import record_number_update
from crewline.templates.sending import require_system_template


async def update_number_settings(
    session: AsyncSession, number: BusinessNumber, request: NumberSettingsRequest
) -> None:
    if request.company_details_id is not None:
        await get_org_entity(
            session, CompanyDetails, org_id=number.org_id, entity_id=request.company_details_id
        )
    template_id = request.out_of_hours_template_id
    if template_id is not None and template_id != number.out_of_hours_template_id:
        await require_system_template(session, number, template_id)
    for name, value in request.model_dump(exclude_unset=True).items():
        if value is not None or BusinessNumber.__table__.c[name].nullable:
            setattr(number, name, value)
    record_number_update(session, number)
