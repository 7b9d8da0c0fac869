"""Creates the organisation that one Playwright test owns."""

from uuid import UUID

from fastapi import APIRouter

from crewline.auth.passwords import hash_password
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.runtime.dependencies import DatabaseSession
from dev.seed.accounts import AccountData, load_accounts
from dev.seed.calls import build_sip_account
from dev.seed.numbers import build_business_number
from dev.seed.organisations import create_organisation, create_user
from dev.settings import create_dev_settings
from dev.simulator.models import Account, PhoneNumber

router = APIRouter()


class OrganisationFixtureRequest(RequestModel):
    users: dict[str, AccountData]
    whatsapp_account: Account
    # None leaves the organisation without a linked number.
    whatsapp_number: PhoneNumber | None


class OrganisationFixtureResponse(ResponseModel):
    id: UUID
    user_ids: dict[str, UUID]
    number_id: UUID | None = None


@router.post("/organisations")
async def create_organisation_fixture(
    body: OrganisationFixtureRequest, session: DatabaseSession
) -> OrganisationFixtureResponse:
    organisation = await create_organisation(
        session, name=body.whatsapp_account.name, language="en"
    )
    response = OrganisationFixtureResponse(id=organisation.id, user_ids={})
    password_hash = await hash_password(load_accounts().password)
    for key, account in body.users.items():
        user = await create_user(
            session, account, org_id=organisation.id, password_hash=password_hash
        )
        response.user_ids[key] = user.id
    if body.whatsapp_number is not None:
        number = build_business_number(
            create_dev_settings(),
            organisation=organisation,
            account=body.whatsapp_account,
            number=body.whatsapp_number,
            language=organisation.default_language,
        )
        session.add(number)
        await session.flush()
        session.add(build_sip_account(create_dev_settings(), number))
        response.number_id = number.id
    return response
