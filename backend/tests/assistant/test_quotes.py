from decimal import Decimal

import pytest

from tests.support.api import get_error, list_items

BOILER_LINE = {"description": "Boiler", "qty": 1, "unit_price": 1640, "source_id": 1}


@pytest.fixture(autouse=True)
def quote_proposal(model_server):
    model_server.reply |= {"action": "draft_quote", "reply": "A colleague will send a quote."}
    model_server.quote_lines = [BOILER_LINE]


@pytest.fixture
def quotes_path(conversation_id):
    return f"/conversations/{conversation_id}/quotes"


@pytest.fixture
async def disabled_feature(admin_client):
    await admin_client.put("/features/aiQuotes", json={"enabled": False})


async def test_customer_request_creates_an_unsent_draft(agent_client, quotes_path, ask_assistant):
    await ask_assistant("Please send a quote for a boiler")

    [quote] = await list_items(agent_client, quotes_path)
    assert (quote["status"], quote["isAiDraft"]) == ("draft", True)


async def test_price_from_knowledge_is_kept(agent_client, quotes_path):
    [line] = (await agent_client.post(f"{quotes_path}/ai-draft")).json()["lines"]

    assert Decimal(line["unitPrice"]) == 1640


@pytest.mark.parametrize("changes", [{"unit_price": 999}, {"source_id": None}, {"source_id": 9}])
async def test_price_without_a_source_is_left_empty(
    model_server, agent_client, quotes_path, changes
):
    model_server.quote_lines = [BOILER_LINE | changes]

    [line] = (await agent_client.post(f"{quotes_path}/ai-draft")).json()["lines"]

    assert line["unitPrice"] is None


async def test_proposal_without_lines_is_reported(model_server, agent_client, quotes_path):
    model_server.quote_lines = []

    response = await agent_client.post(f"{quotes_path}/ai-draft")

    assert get_error(response) == (503, "quote_draft_failed")


async def test_route_is_refused_with_the_feature_off(agent_client, quotes_path, disabled_feature):
    response = await agent_client.post(f"{quotes_path}/ai-draft")

    assert get_error(response) == (403, "feature_disabled")


async def test_customer_request_creates_no_draft_with_the_feature_off(
    agent_client, quotes_path, ask_assistant, disabled_feature
):
    await ask_assistant("Please send a quote for a boiler")

    assert await list_items(agent_client, quotes_path) == []
