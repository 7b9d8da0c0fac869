from tests.support.api import get_error, list_items
from tests.support.companies import COMPANY_DETAILS, create_company_details


async def get_chosen_details_id(client):
    [number] = await list_items(client, "/numbers")
    return number["companyDetailsId"]


async def test_numbers_use_the_first_set(admin_client, business_number):
    first_details = await create_company_details(admin_client)
    await create_company_details(admin_client, legalName="Maasveld Heizung GmbH")

    assert await get_chosen_details_id(admin_client) == first_details["id"]


async def test_deletion_clears_the_choice_of_a_number(admin_client, business_number):
    details = await create_company_details(admin_client)

    await admin_client.delete(f"/company-details/{details['id']}")

    assert await get_chosen_details_id(admin_client) is None


async def test_agent_sees_edited_details(admin_client, agent_client):
    details = await create_company_details(admin_client)
    request_body = COMPANY_DETAILS | {"legalName": " Maasveld & Zoon "}

    await admin_client.put(f"/company-details/{details['id']}", json=request_body)

    [listed_details] = await list_items(agent_client, "/company-details")
    assert listed_details["legalName"] == "Maasveld & Zoon"


async def test_blank_legal_name_is_refused(admin_client):
    response = await admin_client.post(
        "/company-details", json=COMPANY_DETAILS | {"legalName": " "}
    )

    assert get_error(response) == (422, "invalid_request")
