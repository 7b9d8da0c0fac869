import pytest

from dev.simulator.payloads import build_body, build_entry, build_message_item, build_number_entry
from tests.support.api import get_error


async def request_handshake(client, verify_token):
    params = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "4711"}
    return await client.get("/webhooks/whatsapp", params=params)


async def test_handshake_returns_the_bare_challenge(context, client):
    verify_token = context.settings.whatsapp_verify_token.get_secret_value()

    assert (await request_handshake(client, verify_token)).text == "4711"


async def test_handshake_with_an_incorrect_token_is_refused(client):
    assert get_error(await request_handshake(client, "incörrect")) == (403, "invalid_token")


@pytest.mark.parametrize("headers", [{}, {"X-Hub-Signature-256": "sha256=" + "0" * 64}])
async def test_invalid_signature_is_refused(client, headers):
    response = await client.post("/webhooks/whatsapp", json=build_body(), headers=headers)

    assert get_error(response) == (403, "invalid_token")


@pytest.mark.parametrize(
    "body",
    [
        b"not JSON",
        b"[]",
        b'{"entry": 5}',
        b"[" * 100_000,
        b" " * 3 * 1024 * 1024,
        build_body(build_entry("1", "unknown_field", {})),
        build_body(build_entry("1", "messages", {"messages": [{}]})),
    ],
    ids=["text", "array", "scalar entry", "deep", "3 MB", "unknown field", "no metadata"],
)
async def test_any_signed_body_is_acknowledged(simulator, body):
    assert (await simulator.webhooks.post_body(body)).status_code == 200


async def test_message_to_an_unlinked_number_is_acknowledged(
    simulator, unlinked_whatsapp_number, customer
):
    item = build_message_item(customer, "text", {"body": "Hello"})
    body = build_body(build_number_entry(unlinked_whatsapp_number, messages=[item]))

    assert (await simulator.webhooks.post_body(body)).status_code == 200


async def test_database_failure_makes_meta_retry(post_items, customer, unavailable_database):
    response = await post_items(build_message_item(customer, "text", {"body": "Hello"}))

    assert response.status_code == 503
