from dev.settings import create_dev_settings
from tests.routes.registry import load_operation_names
from tests.routes.request_templates import build_templates
from tests.routes.table import OPERATIONS
from tests.support.clients import create_signed_in_client
from tests.support.factories import create_user

ALL_NAMES = {operation.name for operation in OPERATIONS}
PROTECTED_NAMES = ALL_NAMES - load_operation_names("PUBLIC_OPERATIONS")
PLATFORM_NAMES = {item.name for item in OPERATIONS if item.path.startswith("/platform/")}
MFA_SETUP_NAMES = {"get_current_user", "end_session", "start_totp_setup", "confirm_totp_setup"}


async def list_refused_names(client, status_code, error_code):
    refused_names = set()
    # end_session revokes the client's token, so it is called last.
    for operation in sorted(OPERATIONS, key=lambda item: item.name == "end_session"):
        response = await build_templates(operation)[0].send_request(client)
        if response.status_code == status_code and response.json()["code"] == error_code:
            refused_names.add(operation.name)
    return refused_names


async def test_every_protected_route_refuses_a_missing_token(context, client):
    context.settings = create_dev_settings(platform_api_key="platform-key-for-tests")

    assert PROTECTED_NAMES - await list_refused_names(client, 401, "invalid_token") == set()


async def test_every_admin_route_refuses_an_agent(agent_client):
    expected = PROTECTED_NAMES - PLATFORM_NAMES - load_operation_names("AGENT_OPERATIONS")

    assert await list_refused_names(agent_client, 403, "admin_required") == expected


async def test_admin_without_totp_reaches_only_its_setup(app, context, organisation):
    admin = await create_user(context, org_id=organisation.id, role="admin", mfa_enabled=False)
    client = await create_signed_in_client(app, admin)

    refused_names = await list_refused_names(client, 403, "mfa_setup_required")

    assert refused_names == PROTECTED_NAMES - PLATFORM_NAMES - MFA_SETUP_NAMES


async def test_user_without_organisation_reaches_only_their_account(app, context):
    client = await create_signed_in_client(app, await create_user(context))

    refused_names = await list_refused_names(client, 403, "organisation_required")

    assert PROTECTED_NAMES - PLATFORM_NAMES - refused_names == {
        *MFA_SETUP_NAMES,
        "accept_invitation",
    }
