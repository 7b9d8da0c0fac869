import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import enable_totp, is_signed_in, post_login, post_login_with_code
from tests.support.api import get_error, get_json
from tests.support.clients import create_client


@pytest.fixture
async def totp(user_client, clock):
    authenticator, _ = await enable_totp(user_client)
    clock.shift(timedelta(minutes=2))
    return authenticator


@pytest.fixture
async def recovery_code(user_client):
    _, recovery_codes = await enable_totp(user_client)
    return recovery_codes[0]


async def test_password_alone_returns_only_a_challenge(client, totp):
    assert (await post_login(client)).json().keys() == {"mfaRequired", "mfaToken"}


async def test_mfa_token_is_not_an_access_token(app, client, totp):
    challenge = (await post_login(client)).json()

    assert not await is_signed_in(create_client(app, challenge["mfaToken"]))


async def test_code_typed_with_a_space_returns_a_session(app, client, totp):
    code = totp.now()

    response = await post_login_with_code(client, f"{code[:3]} {code[3:]}")

    assert await is_signed_in(create_client(app, response.json()["accessToken"]))


async def test_concurrent_uses_of_one_code_give_one_session(client, totp):
    code = totp.now()

    responses = await asyncio.gather(*(post_login_with_code(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_expired_code_is_refused(client, totp, clock):
    code = totp.now()
    clock.shift(timedelta(seconds=61))

    assert get_error(await post_login_with_code(client, code)) == (401, "invalid_code")


async def test_challenge_stays_valid_after_an_incorrect_code(client, totp):
    mfa_token = (await post_login(client)).json()["mfaToken"]
    await client.post("/auth/totp", json={"mfaToken": mfa_token, "code": "1"})

    response = await client.post("/auth/totp", json={"mfaToken": mfa_token, "code": totp.now()})

    assert response.is_success


async def test_challenge_expires_after_five_minutes(client, totp, clock):
    mfa_token = (await post_login(client)).json()["mfaToken"]
    clock.shift(timedelta(minutes=5))

    response = await client.post("/auth/totp", json={"mfaToken": mfa_token, "code": totp.now()})

    assert get_error(response) == (401, "sign_in_expired")


async def test_correct_password_does_not_clear_failed_codes(client, totp):
    for _ in range(10):
        await post_login_with_code(client, "1")

    assert get_error(await post_login_with_code(client, totp.now())) == (429, "too_many_attempts")


async def test_recovery_code_ignores_case(client, recovery_code):
    assert (await post_login_with_code(client, recovery_code.lower())).is_success


async def test_recovery_code_works_once(client, user_client, recovery_code):
    await post_login_with_code(client, recovery_code)

    assert get_error(await post_login_with_code(client, recovery_code)) == (401, "invalid_code")
    assert await get_json(user_client, "/me/totp") == {"recoveryCodeCount": 9}
