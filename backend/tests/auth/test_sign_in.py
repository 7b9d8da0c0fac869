from tests.support.accounts import post_login
from tests.support.api import get_error, get_json
from tests.support.clients import create_client
from tests.support.factories import update_entity


async def test_access_token_identifies_the_user(app, user, tokens):
    current_user = await get_json(create_client(app, tokens["accessToken"]), "/me")

    assert current_user["id"] == str(user.id)


async def test_email_case_and_surrounding_spaces_are_ignored(client, user):
    response = await post_login(client, email="  Joris@FIRM.example ")

    assert response.json()["user"]["id"] == str(user.id)


async def test_incorrect_password_is_refused(client, user):
    assert get_error(await post_login(client, password="incorrect")) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_same_response_as_an_incorrect_password(client, user):
    expected_body = (await post_login(client, password="incorrect")).json()

    response = await post_login(client, email="unknown@firm.example")

    assert response.json() == expected_body


async def test_deactivated_user_cannot_sign_in(context, client, user):
    await update_entity(context, user, is_active=False)

    assert get_error(await post_login(client)) == (401, "invalid_credentials")


async def test_account_without_organisation_cannot_open_the_inbox(app, context, user, tokens):
    await update_entity(context, user, org_id=None)

    response = await create_client(app, tokens["accessToken"]).get("/conversations?folder=new")

    assert get_error(response) == (403, "organisation_required")
