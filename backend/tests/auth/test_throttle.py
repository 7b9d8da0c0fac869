import asyncio
from datetime import timedelta

from crewline.auth.throttle import record_attempt
from tests.support.accounts import EMAIL, post_login
from tests.support.api import get_error


async def record_failures(context, client_addresses):
    async with context.begin_transaction() as session:
        for client_address in client_addresses:
            await record_attempt(session, account=EMAIL, client_address=client_address)


async def test_only_10_concurrent_attempts_are_checked(client, user):
    responses = await asyncio.gather(*(post_login(client, password="guess") for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_correct_password_is_refused_while_throttled(context, client, user):
    await record_failures(context, ["127.0.0.1"] * 10)

    assert get_error(await post_login(client)) == (429, "too_many_attempts")


async def test_failures_from_one_address_do_not_throttle_another(context, client, user):
    await record_failures(context, ["127.0.0.2"] * 10)

    assert (await post_login(client)).status_code == 200


async def test_100_failures_throttle_the_account_for_every_address(context, client, user):
    await record_failures(context, [f"127.0.1.{index}" for index in range(100)])

    assert get_error(await post_login(client)) == (429, "too_many_attempts")


async def test_throttle_ends_after_15_minutes(context, client, user, clock):
    await record_failures(context, ["127.0.0.1"] * 10)
    clock.shift(timedelta(minutes=15))

    assert (await post_login(client)).status_code == 200


async def test_successful_sign_in_resets_the_failure_count(context, client, user):
    await record_failures(context, ["127.0.0.1"] * 9)
    await post_login(client)

    assert (await post_login(client)).status_code == 200
