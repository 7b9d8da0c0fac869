"""An added statement on a hot route must be a decision, not an accident."""

import pytest

from tests.support.api import post_message
from tests.support.factories import create_conversation


@pytest.mark.parametrize(
    "path", ["/conversations?folder=new", "/conversations/counts", "/conversations/{id}/messages"]
)
async def test_list_takes_one_statement_after_authentication(
    context, business_number, agent_client, conversation_id, sql_statements, path
):
    await create_conversation(context, business_number)
    sql_statements.clear()

    (await agent_client.get(path.format(id=conversation_id))).raise_for_status()

    assert len(sql_statements) == 2


async def test_inbound_text_takes_6_statements(conversation_id, send_customer_text, sql_statements):
    sql_statements.clear()

    await send_customer_text("Hello")

    assert len(sql_statements) == 6


async def test_reply_takes_7_statements(agent_client, conversation_id, sql_statements):
    sql_statements.clear()

    await post_message(agent_client, conversation_id)

    assert len(sql_statements) == 7
