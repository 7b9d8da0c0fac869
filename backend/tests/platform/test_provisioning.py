import pytest

from dev.settings import create_dev_settings
from tests.support.accounts import EMAIL, PASSWORD, post_login, post_refresh
from tests.support.api import get_error
from tests.support.clients import create_client

PLATFORM_KEY = "platform-key-for-tests"
ORGANISATION = {"name": "Brouwer", "defaultLanguage": "nl", "timezone": "Europe/Amsterdam"}
USER = {"email": EMAIL, "name": "Joris", "role": "agent", "language": "nl", "password": PASSWORD}


@pytest.fixture
def platform_client(app, context):
    context.settings = create_dev_settings(platform_api_key=PLATFORM_KEY)
    return create_client(app, PLATFORM_KEY)


async def put_user(platform_client, **fields):
    return await platform_client.put("/platform/users/42", json=USER | fields)


async def test_routes_are_absent_without_a_key(client):
    assert (await client.post("/platform/organisations", json=ORGANISATION)).status_code == 404


async def test_access_token_is_not_a_platform_key(platform_client, admin_client):
    assert get_error(await put_user(admin_client)) == (401, "invalid_token")


async def test_provisioned_user_signs_in(platform_client, client):
    org_id = (await platform_client.post("/platform/organisations", json=ORGANISATION)).json()["id"]

    await put_user(platform_client, orgId=org_id)

    assert (await post_login(client)).json()["user"]["orgId"] == org_id


async def test_unknown_timezone_is_refused(platform_client):
    request_body = ORGANISATION | {"timezone": "Europe/Venlo"}

    response = await platform_client.post("/platform/organisations", json=request_body)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("fields", "is_session_kept"),
    [
        ({"name": "Joris Bakker"}, True),
        ({"password": "a new passphrase"}, False),
        ({"isActive": False}, False),
        ({"orgId": None}, False),
    ],
)
async def test_only_a_change_of_access_ends_sessions(
    platform_client, client, organisation, fields, is_session_kept
):
    await put_user(platform_client, orgId=str(organisation.id))
    tokens = (await post_login(client)).json()

    await put_user(platform_client, **fields)

    assert (await post_refresh(client, tokens)).is_success == is_session_kept


async def test_omitted_fields_keep_their_values(platform_client, organisation):
    await put_user(platform_client, orgId=str(organisation.id), isActive=False)

    user = (await put_user(platform_client)).json()

    assert (user["orgId"], user["isActive"]) == (str(organisation.id), False)


async def test_email_of_another_account_is_refused(platform_client, user):
    assert get_error(await put_user(platform_client)) == (409, "email_in_use")


async def test_last_admin_cannot_leave(platform_client, organisation):
    await put_user(platform_client, orgId=str(organisation.id), role="admin")

    assert get_error(await put_user(platform_client, orgId=None, role="admin")) == (
        409,
        "last_admin",
    )
