from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.accounts import EMAIL, enable_totp, get_link_token, is_signed_in, post_login
from tests.support.api import get_error

NEW_PASSWORD = "a new passphrase"


async def request_reset(client, email=EMAIL):
    return await client.post("/auth/password-reset", json={"email": email})


async def confirm_reset(client, token, password=NEW_PASSWORD):
    return await client.post(
        "/auth/password-reset/confirm", json={"token": token, "password": password}
    )


@pytest.fixture
def receive_reset_token(client, user, deliver_mail):
    async def request_and_read_token():
        await request_reset(client, f" {EMAIL.upper()} ")
        return get_link_token((await deliver_mail())[-1].text)

    return request_and_read_token


async def test_mailed_link_replaces_the_password(client, receive_reset_token):
    await confirm_reset(client, await receive_reset_token())

    assert (await post_login(client, password=NEW_PASSWORD)).is_success
    assert not (await post_login(client)).is_success


async def test_reset_ends_all_sessions(client, user_client, receive_reset_token):
    await confirm_reset(client, await receive_reset_token())

    assert not await is_signed_in(user_client)


async def test_reset_does_not_skip_totp(client, user_client, receive_reset_token):
    await enable_totp(user_client)

    await confirm_reset(client, await receive_reset_token())

    assert (await post_login(client, password=NEW_PASSWORD)).json()["mfaRequired"]


async def test_reset_invalidates_every_link(client, receive_reset_token):
    reset_tokens = [await receive_reset_token(), await receive_reset_token()]

    await confirm_reset(client, reset_tokens[0])

    for token in reset_tokens:
        assert get_error(await confirm_reset(client, token)) == (422, "invalid_link")


async def test_link_expires_after_30_minutes(client, receive_reset_token, clock):
    token = await receive_reset_token()
    clock.shift(timedelta(minutes=30))

    assert get_error(await confirm_reset(client, token)) == (422, "invalid_link")


async def test_short_password_leaves_the_link_valid(client, receive_reset_token):
    token = await receive_reset_token()

    await confirm_reset(client, token, "short")

    assert (await confirm_reset(client, token)).is_success


async def test_unknown_address_gets_the_same_response_and_no_mail(client, deliver_mail):
    response = await request_reset(client, "nobody@firm.example")

    assert response.status_code == 204
    assert await deliver_mail() == []


async def test_requests_are_throttled(client):
    for _ in range(10):
        await request_reset(client)

    assert get_error(await request_reset(client)) == (429, "too_many_attempts")


async def test_request_reports_a_server_without_smtp(context, client):
    context.providers = replace(context.providers, mailer=None)

    assert get_error(await request_reset(client)) == (409, "mail_not_configured")
