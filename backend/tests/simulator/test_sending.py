import time

import httpx
import pytest


async def test_text_reaches_the_customer(simulator, customer, post_message):
    await post_message(content={"body": "On our way"})

    assert simulator.list_received_texts(customer) == ["On our way"]


async def test_statuses_stay_pending_until_flushed(endpoint, post_message):
    await post_message()

    assert endpoint.requests == []


async def test_statuses_carry_the_callback_data(simulator, endpoint, post_message):
    await post_message(biz_opaque_callback_data="id-1")

    await simulator.flush_webhooks()

    statuses = endpoint.list_items("statuses")
    assert [item["status"] for item in statuses] == ["sent", "delivered", "read"]
    assert {item["biz_opaque_callback_data"] for item in statuses} == {"id-1"}


async def test_closed_window_fails_in_a_status(simulator, endpoint, post_message, time_machine):
    time_machine.move_to(time.time() + 25 * 3600)

    response = await post_message()
    await simulator.flush_webhooks()

    assert response.status_code == 200
    assert [item["errors"][0]["code"] for item in endpoint.list_items("statuses")] == [131047]


async def test_revoked_token_gives_190(simulator, account, post_message):
    simulator.revoke_token(account)

    response = await post_message()

    assert (response.status_code, response.json()["error"]["code"]) == (401, 190)


async def test_user_id_in_to_is_accepted_but_not_delivered(simulator, customer, post_message):
    response = await post_message(to=customer.id)

    assert response.status_code == 200
    assert simulator.list_received_texts(customer) == []


async def test_user_id_in_recipient_is_delivered(simulator, customer, post_message):
    await post_message(to=None, recipient=customer.id)

    assert simulator.list_received_texts(customer) == ["Hello"]


@pytest.mark.parametrize("body", ["", "  ", "x" * 4097], ids=["empty", "blank", "too_long"])
async def test_invalid_text_gives_100(post_message, body):
    response = await post_message(content={"body": body})

    assert response.json()["error"]["code"] == 100


async def test_forced_error_affects_only_the_given_count(simulator, number, post_message):
    simulator.fail_next_sends(number, 131016, count=2)

    assert [(await post_message()).status_code for _ in range(3)] == [500, 500, 200]


@pytest.mark.parametrize(("is_delivered", "expected"), [(True, ["Hello"]), (False, [])])
async def test_lost_response_raises_a_transport_error(
    simulator, number, customer, post_message, is_delivered, expected
):
    simulator.lose_next_response(number, is_delivered=is_delivered)

    with pytest.raises(httpx.ReadError):
        await post_message()

    assert simulator.list_received_texts(customer) == expected


async def test_send_81_within_a_second_is_throttled(post_message, time_machine):
    time_machine.move_to(time.time(), tick=False)

    responses = [await post_message() for _ in range(81)]

    assert responses[79].status_code == 200
    assert responses[80].json()["error"]["code"] == 130429


async def test_read_receipt_covers_earlier_messages(simulator, graph_client, number, customer):
    messages = [await simulator.send_text(customer, number, body) for body in "abc"]
    receipt = {"messaging_product": "whatsapp", "status": "read", "message_id": messages[1].id}

    await graph_client.post(f"/{number.id}/messages", json=receipt)

    assert [message.is_read for message in messages] == [True, True, False]
