from datetime import timedelta

from tests.support.accounts import post_refresh
from tests.support.api import get_error
from tests.support.clients import create_client


async def test_access_token_expires_after_15_minutes(app, tokens, clock):
    clock.shift(timedelta(minutes=15))

    response = await create_client(app, tokens["accessToken"]).get("/me")

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_returns_a_valid_access_token(app, client, tokens, clock):
    clock.shift(timedelta(hours=1))

    next_tokens = (await post_refresh(client, tokens)).json()

    assert (await create_client(app, next_tokens["accessToken"]).get("/me")).status_code == 200


async def test_repeated_refresh_returns_the_same_successor(client, tokens):
    lost_response = await post_refresh(client, tokens)

    response = await post_refresh(client, tokens)

    assert response.json()["refreshToken"] == lost_response.json()["refreshToken"]


async def test_refresh_token_is_refused_once_its_successor_is_used(client, tokens):
    next_tokens = (await post_refresh(client, tokens)).json()
    await post_refresh(client, next_tokens)

    assert get_error(await post_refresh(client, tokens)) == (401, "invalid_token")


async def test_session_expires_after_60_idle_days(client, tokens, clock):
    clock.shift(timedelta(days=60))

    assert get_error(await post_refresh(client, tokens)) == (401, "invalid_token")


async def test_sign_out_revokes_the_access_token(agent_client):
    await agent_client.post("/auth/logout")

    assert get_error(await agent_client.get("/me")) == (401, "invalid_token")


async def test_sign_out_revokes_the_refresh_token(app, client, tokens):
    await create_client(app, tokens["accessToken"]).post("/auth/logout")

    assert get_error(await post_refresh(client, tokens)) == (401, "invalid_token")
