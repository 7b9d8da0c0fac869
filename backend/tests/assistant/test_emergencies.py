from datetime import timedelta

from sqlalchemy import update

from crewline.assistant.note_texts import NOTES_BY_OUTCOME
from crewline.assistant.schemas import AssistantAction
from crewline.assistant.service import DEBOUNCE_DELAY
from crewline.messages.models import Message


async def test_earlier_emergency_does_not_block_a_new_question(context, ask_assistant):
    await ask_assistant("I smell gas")
    async with context.begin_transaction() as session:
        await session.execute(
            update(Message).values(created_at=Message.created_at - timedelta(days=1))
        )

    assert len(await ask_assistant("What does a Sunday call-out cost?")) == 1


async def test_emergency_is_recognised_when_a_broadcast_follows_it(
    admin_client, conversation_id, template, send_customer_text, list_notes, run_jobs, clock
):
    await send_customer_text("I smell gas")
    request_body = {
        "templateId": template["id"],
        "conversationIds": [conversation_id],
        "variables": {"1": "Anna"},
    }
    (await admin_client.post("/broadcasts", json=request_body)).raise_for_status()
    await run_jobs()

    clock.shift(DEBOUNCE_DELAY)
    await run_jobs()

    assert await list_notes() == [NOTES_BY_OUTCOME[AssistantAction.EMERGENCY].en]
