from datetime import timedelta

from tests.support.accounts import (
    PASSWORD,
    enable_totp,
    is_signed_in,
    post_login,
    post_login_with_code,
)
from tests.support.api import get_error
from tests.support.factories import update_entity


async def test_setup_gives_the_current_token_of_an_admin_access(context, admin, admin_client):
    await update_entity(context, admin, mfa_enabled=False)

    await enable_totp(admin_client)

    assert (await admin_client.get("/invitations")).is_success


async def test_socket_refuses_an_admin_without_totp(context, admin, admin_client, open_socket):
    await update_entity(context, admin, mfa_enabled=False)

    socket = await open_socket(admin_client)

    assert await socket.wait_for_close_code() == 4403


async def test_setup_returns_ten_recovery_codes(user_client):
    _, recovery_codes = await enable_totp(user_client)

    assert len(set(recovery_codes)) == 10


async def test_restarted_setup_keeps_its_secret(user_client):
    first_response = await user_client.post("/me/totp")

    second_response = await user_client.post("/me/totp")

    assert second_response.json()["secret"] == first_response.json()["secret"]


async def test_incorrect_code_does_not_confirm_setup(user_client):
    await user_client.post("/me/totp")

    response = await user_client.post("/me/totp/confirm", json={"code": "１２３é"})

    assert get_error(response) == (422, "invalid_code")


async def test_setup_ends_the_other_sessions(user_client, second_device_client):
    await enable_totp(user_client)

    assert not await is_signed_in(second_device_client)


async def test_replacement_requires_the_password(user_client):
    await enable_totp(user_client)

    response = await user_client.post("/me/totp")

    assert get_error(response) == (403, "incorrect_password")


async def test_unconfirmed_replacement_keeps_the_authenticator(client, user_client, clock):
    totp, _ = await enable_totp(user_client)
    clock.shift(timedelta(minutes=1))

    await user_client.post("/me/totp", json={"password": PASSWORD})

    assert (await post_login_with_code(client, totp.now())).is_success


async def test_replacement_invalidates_the_old_recovery_codes(client, user_client):
    _, old_codes = await enable_totp(user_client)

    await enable_totp(user_client, {"password": PASSWORD})

    assert get_error(await post_login_with_code(client, old_codes[0])) == (401, "invalid_code")


async def test_agent_can_turn_totp_off(client, user_client):
    await enable_totp(user_client)

    await user_client.post("/me/totp/disable", json={"password": PASSWORD})

    assert "accessToken" in (await post_login(client)).json()


async def test_turning_totp_off_requires_the_password(user_client):
    await enable_totp(user_client)

    response = await user_client.post("/me/totp/disable", json={"password": "incorrect"})

    assert get_error(response) == (403, "incorrect_password")


async def test_admin_cannot_turn_totp_off(context, user, user_client):
    await update_entity(context, user, role="admin")
    await enable_totp(user_client)

    response = await user_client.post("/me/totp/disable", json={"password": PASSWORD})

    assert get_error(response) == (409, "mfa_mandatory")


async def test_admin_resets_the_totp_of_a_member(client, admin_client, user, user_client):
    await enable_totp(user_client)

    await admin_client.delete(f"/users/{user.id}/totp")

    assert not await is_signed_in(user_client)
    assert "accessToken" in (await post_login(client)).json()


async def test_admin_cannot_reset_their_own_totp(admin_client, admin):
    response = await admin_client.delete(f"/users/{admin.id}/totp")

    assert get_error(response) == (409, "mfa_mandatory")
