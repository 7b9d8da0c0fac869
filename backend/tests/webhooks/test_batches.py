import asyncio

from dev.simulator.payloads import build_body, build_message_item, build_number_entry
from tests.support.api import list_conversations
from tests.support.queries import list_event_data


def build_text_item(customer, body="Hello"):
    return build_message_item(customer, "text", {"body": body})


async def test_every_entry_of_a_batch_is_stored(simulator, whatsapp_number, customer, list_threads):
    entries = [
        build_number_entry(whatsapp_number, messages=[build_text_item(customer, body)])
        for body in ("One", "Two")
    ]

    await simulator.webhooks.post_body(build_body(*entries))

    assert await list_threads() == [["One", "Two"]]


async def test_invalid_item_does_not_lose_its_neighbours(post_items, customer, list_threads):
    invalid_items = [None, "text", {"type": "text"}, {"id": "wamid.no-sender"}]

    await post_items(
        build_text_item(customer, "One"), *invalid_items, build_text_item(customer, "Two")
    )

    assert await list_threads() == [["One", "Two"]]


async def test_profiles_are_paired_by_id(simulator, post_items, agent_client):
    customers = [simulator.add_customer(name=name) for name in ("Anna", "Piotr")]
    items = [build_text_item(customer, f"I am {customer.name}") for customer in customers]

    await post_items(*items, customers=customers[::-1])

    conversations = await list_conversations(agent_client)
    previews = {item["contact"]["name"]: item["lastMessage"]["body"] for item in conversations}
    assert previews == {"Anna": "I am Anna", "Piotr": "I am Piotr"}


async def test_repeated_webhook_changes_nothing(post_items, customer, agent_client):
    item = build_text_item(customer)
    await post_items(item)
    expected_conversations = await list_conversations(agent_client)

    (await post_items(item)).raise_for_status()

    assert await list_conversations(agent_client) == expected_conversations


async def test_concurrent_duplicates_record_one_event(context, post_items, customer):
    item = build_text_item(customer)

    await asyncio.gather(*(post_items(item) for _ in range(4)))

    assert len(await list_event_data(context, "message.new")) == 1


async def test_concurrent_first_messages_share_one_conversation(post_items, customer, list_threads):
    await asyncio.gather(*(post_items(build_text_item(customer)) for _ in range(5)))

    assert await list_threads() == [["Hello"] * 5]


async def test_display_number_does_not_affect_routing(
    whatsapp_number, post_items, customer, list_threads
):
    whatsapp_number.e164 = "+554188887777"

    await post_items(build_text_item(customer))

    assert await list_threads() == [["Hello"]]
