import hashlib
import hmac
import time


async def test_signature_covers_the_raw_body(simulator, endpoint, customer, number):
    await simulator.send_text(customer, number, "Grüße")

    [request] = endpoint.requests
    expected = hmac.new(b"app-secret", request.content, hashlib.sha256).hexdigest()
    assert request.headers["X-Hub-Signature-256"] == f"sha256={expected}"


async def test_refused_webhook_is_retried_until_200(simulator, endpoint, customer, number):
    endpoint.status_code = 503
    await simulator.send_text(customer, number, "Hello")

    endpoint.status_code = 200
    await simulator.flush_webhooks()
    await simulator.flush_webhooks()

    first_request, retry_request = endpoint.requests
    assert retry_request.content == first_request.content


async def test_customer_without_phone_has_only_a_user_id(simulator, endpoint, number):
    customer = simulator.add_customer(phone=None)

    await simulator.send_text(customer, number, "Hello")

    [item] = endpoint.list_items("messages")
    assert "from" not in item
    assert item["from_user_id"] == customer.id


async def test_unsubscribed_account_gets_no_webhook(simulator, endpoint, account, customer, number):
    account.is_subscribed = False

    await simulator.send_text(customer, number, "Hello")

    assert endpoint.requests == []


async def test_held_statuses_are_not_delivered_when_due(
    simulator, endpoint, number, post_message, time_machine
):
    number.are_webhooks_held = True
    await post_message()
    time_machine.move_to(time.time() + 60)

    await simulator.run_due_work()

    assert endpoint.requests == []


async def test_flush_can_select_one_status(simulator, endpoint, post_message):
    await post_message()

    await simulator.flush_webhooks(status="read")

    assert [item["status"] for item in endpoint.list_items("statuses")] == ["read"]


async def test_marketing_opt_out_is_reported(simulator, endpoint, customer, number):
    await simulator.set_marketing_preference(customer, number, is_stopped=True)

    assert [item["value"] for item in endpoint.list_items("user_preferences")] == ["stop"]
