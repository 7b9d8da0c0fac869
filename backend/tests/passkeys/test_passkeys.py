import pytest

from dev.settings import create_dev_settings
from tests.support.accounts import EMAIL, PASSWORD, enable_totp
from tests.support.api import get_error, list_items
from tests.support.authenticator import USER_PRESENT, FakeAuthenticator
from tests.support.factories import update_entity

REFUSAL = (401, "invalid_passkey")


@pytest.fixture
async def authenticator(user_client):
    authenticator = FakeAuthenticator()
    options = (await user_client.post("/me/passkeys/options", json={"password": PASSWORD})).json()
    response = await user_client.post("/me/passkeys", json=authenticator.create_credential(options))
    response.raise_for_status()
    return authenticator


async def create_assertion(client, authenticator):
    return authenticator.create_assertion((await client.post("/auth/passkey/options")).json())


async def sign_in(client, authenticator):
    return await client.post(
        "/auth/passkey/verify", json=await create_assertion(client, authenticator)
    )


async def test_registered_passkey_signs_in(client, authenticator):
    assert (await sign_in(client, authenticator)).json()["user"]["email"] == EMAIL


async def test_passkey_does_not_skip_totp(client, user_client, authenticator):
    await enable_totp(user_client)

    assert (await sign_in(client, authenticator)).json()["mfaRequired"]


async def test_android_origin_is_derived_from_the_fingerprint(context, client, authenticator):
    context.settings = create_dev_settings(android_certificate_fingerprints=":".join(["ff"] * 32))
    authenticator.origin = "android:apk-key-hash:" + "_" * 42 + "8"

    assert (await sign_in(client, authenticator)).is_success


async def test_other_origin_is_refused(client, authenticator):
    authenticator.origin = "https://other.example"

    assert get_error(await sign_in(client, authenticator)) == REFUSAL


async def test_user_verification_is_required(client, authenticator):
    authenticator.flags = USER_PRESENT

    assert get_error(await sign_in(client, authenticator)) == REFUSAL


async def test_assertion_works_once(client, authenticator):
    assertion = await create_assertion(client, authenticator)
    await client.post("/auth/passkey/verify", json=assertion)

    assert get_error(await client.post("/auth/passkey/verify", json=assertion)) == REFUSAL


@pytest.mark.parametrize("member_name", ["clientDataJSON", "authenticatorData", "signature"])
async def test_malformed_assertion_is_refused(client, authenticator, member_name):
    assertion = await create_assertion(client, authenticator)
    assertion["response"][member_name] = "_w"

    assert get_error(await client.post("/auth/passkey/verify", json=assertion)) == REFUSAL


async def test_removed_passkey_is_refused(client, user_client, authenticator):
    [passkey] = await list_items(user_client, "/me/passkeys")

    await user_client.delete(f"/me/passkeys/{passkey['id']}")

    assert get_error(await sign_in(client, authenticator)) == REFUSAL


async def test_deactivated_user_is_refused(context, client, user, authenticator):
    await update_entity(context, user, is_active=False)

    assert get_error(await sign_in(client, authenticator)) == REFUSAL


async def test_registration_requires_the_password(user_client):
    response = await user_client.post("/me/passkeys/options", json={"password": "incorrect"})

    assert get_error(response) == (403, "incorrect_password")


async def test_sign_in_challenge_cannot_register_a_passkey(client, user_client):
    options = (await client.post("/auth/passkey/options")).json()
    credential = FakeAuthenticator().create_credential(options | {"rp": {"id": options["rpId"]}})

    response = await user_client.post("/me/passkeys", json=credential)

    assert get_error(response) == (422, "invalid_passkey")
