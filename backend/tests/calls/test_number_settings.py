from datetime import timedelta

import pytest

from crewline.calls.tasks import detect_stopped_controller
from crewline.providers.telephony.gateway import RegistrationChanged, RegistrationErrorCode
from crewline.providers.telephony.pcm import (
    encode_wav,
    generate_silence,
    generate_tone,
    get_pcm_seconds,
)
from tests.support.api import get_error, get_json
from tests.support.calls import SIP_ACCOUNT
from tests.support.dump import dump_database


async def save_account(calls, client, **fields):
    response = await client.put(
        f"/numbers/{calls.number.id}/sip-account", json=SIP_ACCOUNT | fields
    )
    await calls.run_controller()
    return response


async def fetch_registration(calls, client):
    account = (await get_json(client, f"/numbers/{calls.number.id}/telephony"))["sipAccount"]
    return account["status"], account["errorCode"]


@pytest.fixture
def upload_greeting(calls, admin_client, run_jobs):
    async def upload_and_convert(content):
        path = f"/numbers/{calls.number.id}"
        (
            await admin_client.put(f"{path}/greeting", files={"file": ("Hello.wav", content)})
        ).raise_for_status()
        await run_jobs()
        return (await get_json(admin_client, f"{path}/telephony"))["greeting"]

    return upload_and_convert


async def test_saved_account_is_registered(calls, admin_client):
    assert await fetch_registration(calls, admin_client) == ("registered", None)


async def test_failed_registration_names_its_reason(calls, admin_client):
    await save_account(calls, admin_client, password="wrong")

    assert await fetch_registration(calls, admin_client) == ("failed", "credentials_rejected")


async def test_registration_recovers_after_a_carrier_outage(calls, admin_client, clock):
    await calls.controller.handle_event(
        RegistrationChanged(calls.number.id, RegistrationErrorCode.CARRIER_UNREACHABLE)
    )
    clock.shift(timedelta(seconds=15))

    await calls.run_controller()

    assert await fetch_registration(calls, admin_client) == ("registered", None)


async def test_stopped_controller_shows_on_the_account(calls, admin_client, context):
    await detect_stopped_controller(context)

    assert await fetch_registration(calls, admin_client) == ("failed", "gateway_unavailable")


async def test_password_is_neither_returned_nor_stored_in_plain_text(
    calls, admin_client, database_connection
):
    response = await save_account(calls, admin_client)

    assert SIP_ACCOUNT["password"] not in response.text + str(dump_database(database_connection))


async def test_omitted_password_is_kept(calls, admin_client):
    await save_account(calls, admin_client, username="sales", password=None)

    credentials = calls.gateway.accounts[calls.number.id]
    assert (credentials.username, credentials.password) == ("sales", SIP_ACCOUNT["password"])


async def test_new_domain_requires_the_password(calls, admin_client):
    response = await save_account(calls, admin_client, domain="other.example", password=None)

    assert get_error(response) == (422, "sip_password_required")


async def test_deleted_account_is_unregistered(calls, admin_client):
    await admin_client.delete(f"/numbers/{calls.number.id}/sip-account")
    await calls.run_controller()

    assert calls.gateway.accounts == {}


async def test_each_built_in_language_has_its_own_greeting(calls, closed_office, admin_client):
    greetings = set()
    for language in ("en", "nl", "de"):
        await admin_client.patch(f"/numbers/{calls.number.id}", json={"language": language})
        greetings.add((await calls.miss_call()).greeting)

    assert [get_pcm_seconds(greeting) > 4 for greeting in greetings] == [True] * 3


async def test_caller_hears_the_latest_uploaded_greeting(calls, closed_office, upload_greeting):
    await upload_greeting(encode_wav(generate_tone(300, 3)))
    await upload_greeting(encode_wav(generate_tone(300, 1)))

    call = await calls.start_inbound_call()

    assert get_pcm_seconds(call.greeting) == pytest.approx(2, abs=0.2)


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [(b"not audio", "unreadable"), (encode_wav(generate_silence(61)), "too_long")],
    ids=["unreadable", "too long"],
)
async def test_unusable_upload_keeps_the_previous_greeting(
    upload_greeting, content, expected_status
):
    previous = await upload_greeting(encode_wav(generate_tone(300, 1)))

    assert await upload_greeting(content) == previous | {"status": expected_status}


async def test_greeting_of_one_minute_is_accepted(upload_greeting):
    assert (await upload_greeting(encode_wav(generate_silence(60))))["status"] == "ready"
