import pytest

from crewline.assistant.service import DEBOUNCE_DELAY
from crewline.numbers.models import AiMode
from tests.support.closures import close_organisation
from tests.support.factories import update_entity
from tests.support.hours import build_shift


@pytest.fixture
async def list_alerted_users(
    context, business_number, deliver_pushes, send_customer_text, admin_client, colleague, clock
):
    """Return a function that lists who the assistant notifies about a customer's text."""
    await update_entity(context, business_number, ai_mode=AiMode.ALWAYS)
    (await admin_client.post("/shifts", json=build_shift(colleague))).raise_for_status()

    async def send_and_list_users(body):
        await send_customer_text(body)
        await deliver_pushes()
        clock.shift(DEBOUNCE_DELAY)
        return await deliver_pushes()

    return send_and_list_users


@pytest.mark.parametrize(
    "body",
    ["Can I speak to a person?", "I smell gas", "Ik ruik gas", "Der Keller steht unter Wasser"],
)
async def test_whole_team_is_alerted_within_opening_hours(list_alerted_users, body):
    assert await list_alerted_users(body) == ["admin", "agent", "colleague"]


async def test_only_those_on_call_are_alerted_outside_opening_hours(
    context, organisation, list_alerted_users
):
    await close_organisation(context, organisation)

    assert await list_alerted_users("The kitchen is flooded") == ["colleague"]


async def test_ordinary_question_alerts_no_one(list_alerted_users):
    assert await list_alerted_users("Do you install gas boilers?") == []
