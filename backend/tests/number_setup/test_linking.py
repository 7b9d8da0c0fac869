import pytest

from tests.support.api import get_error, list_conversations, list_items
from tests.support.companies import create_company_details


def get_state(response):
    return response.json()["status"], response.json()["errorCode"]


@pytest.fixture
def unregistered_number(unlinked_whatsapp_number):
    unlinked_whatsapp_number.is_registered = False
    unlinked_whatsapp_number.pin = "123456"
    return unlinked_whatsapp_number


async def test_linked_number_is_active_with_defaults(admin_client, link_number):
    number = (await link_number(admin_client)).json()

    expected = {"status": "active", "e164": "+31775550142", "country": "NL", "aiMode": "never"}
    assert number.items() >= expected.items()


async def test_linking_subscribes_to_messages(
    admin_client, link_number, simulator, customer, whatsapp_account, unlinked_whatsapp_number
):
    whatsapp_account.is_subscribed = False
    await link_number(admin_client)

    await simulator.send_text(customer, unlinked_whatsapp_number, "Hello")

    assert len(await list_conversations(admin_client)) == 1


async def test_number_uses_the_only_company_details(admin_client, link_number):
    details = await create_company_details(admin_client)

    assert (await link_number(admin_client)).json()["companyDetailsId"] == details["id"]


async def test_lookup_reads_every_page(admin_client, simulator, whatsapp_account, account_fields):
    for _ in range(101):
        simulator.add_number(whatsapp_account)

    response = await admin_client.post("/numbers/lookup", json=account_fields)

    assert len(response.json()["items"]) == 101


@pytest.mark.parametrize(
    ("fields", "error_code"),
    [
        ({"accessToken": "incorrect"}, "whatsapp_token_rejected"),
        ({"waBusinessAccountId": "1"}, "whatsapp_account_not_found"),
        ({"waPhoneNumberId": "1"}, "whatsapp_account_not_found"),
        ({"waBusinessAccountId": "1/2"}, "invalid_request"),
    ],
)
async def test_incorrect_credentials_store_nothing(admin_client, link_number, fields, error_code):
    response = await link_number(admin_client, **fields)

    assert get_error(response) == (422, error_code)
    assert await list_items(admin_client, "/numbers") == []


@pytest.mark.parametrize(
    ("pin", "expected"),
    [
        (None, ("pending", "not_registered")),
        ("000000", ("error", "pin_incorrect")),
        ("123456", ("active", None)),
    ],
)
async def test_registration_depends_on_the_pin(
    admin_client, link_number, unregistered_number, pin, expected
):
    assert get_state(await link_number(admin_client, pin=pin)) == expected


async def test_pending_number_is_activated_with_the_stored_token(
    admin_client, link_number, unregistered_number
):
    number = (await link_number(admin_client)).json()

    response = await admin_client.post(f"/numbers/{number['id']}/reconnect", json={"pin": "123456"})

    assert get_state(response) == ("active", None)


async def test_pending_number_receives_nothing(
    admin_client, link_number, unregistered_number, simulator, customer
):
    await link_number(admin_client)

    await simulator.send_text(customer, unregistered_number, "Hello")

    assert await list_conversations(admin_client) == []


async def test_number_belongs_to_one_organisation(other_org_client, link_number, business_number):
    assert get_error(await link_number(other_org_client)) == (409, "number_already_linked")
