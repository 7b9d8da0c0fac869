import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewline.contacts.phone_numbers import parse_phone_number
from tests.support.api import get_error, list_messages, post_message


@pytest.fixture
def start_conversation(agent_client, business_number):
    async def post_conversation(phone_number):
        request_body = {"numberId": str(business_number.id), "phoneNumber": phone_number}
        return await agent_client.post("/conversations", json=request_body)

    return post_conversation


@pytest.mark.parametrize(
    "phone_number",
    ["06 1234 5678", "+31 (0)6-12345678", "0031612345678", "\u202a+31\u00a06 12345678\u202c"],
)
async def test_every_format_opens_the_existing_conversation(
    start_conversation, conversation_id, phone_number
):
    assert (await start_conversation(phone_number)).json()["id"] == conversation_id


@given(
    prefix=st.sampled_from(["0", "+31", "0031", "+31 (0)"]),
    separators=st.lists(st.sampled_from(["", " ", "-", "."]), min_size=9, max_size=9),
)
def test_separators_do_not_change_the_number(prefix, separators):
    text = prefix + "".join(map("".join, zip("612345678", separators, strict=True)))

    assert parse_phone_number(text, country="NL") == "+31612345678"


@pytest.mark.parametrize("phone_number", ["", "Anna", "06 123", "+999 12345678"])
async def test_invalid_number_is_refused(start_conversation, phone_number):
    assert get_error(await start_conversation(phone_number)) == (422, "invalid_phone_number")


async def test_new_conversation_is_assigned_to_its_creator(start_conversation, agent):
    assert (await start_conversation("0611223344")).json()["assigneeId"] == str(agent.id)


async def test_existing_conversation_stays_unassigned(start_conversation, conversation_id):
    assert (await start_conversation("0612345678")).json()["assigneeId"] is None


async def test_window_is_closed_until_the_customer_writes(start_conversation, agent_client):
    conversation = (await start_conversation("0611223344")).json()

    response = await post_message(agent_client, conversation["id"])

    assert get_error(response) == (409, "service_window_closed")


async def test_brazilian_reply_without_the_nine_joins_the_conversation(
    start_conversation, agent_client, simulator, whatsapp_number
):
    conversation = (await start_conversation("+55 41 98888-7777")).json()
    customer = simulator.add_customer(name="Ana", phone="+554188887777")

    await simulator.send_text(customer, whatsapp_number, "Olá")

    assert [item["body"] for item in await list_messages(agent_client, conversation["id"])] == [
        "Olá"
    ]
