from crewline.assistant.customer_texts import AI_DISCLOSURE
from crewline.messages.models import Message
from tests.support.api import list_conversations, list_messages
from tests.support.queries import count_rows


async def test_first_reply_says_that_it_is_an_ai(ask_assistant):
    assert await ask_assistant() == [f"{AI_DISCLOSURE['en']}\n\nOn Sundays it costs €145."]


async def test_later_reply_omits_the_disclosure(ask_assistant):
    await ask_assistant()

    assert (await ask_assistant())[1] == "On Sundays it costs €145."


async def test_disclosure_is_in_the_language_of_the_reply(model_server, ask_assistant):
    model_server.reply["language"] = "pl"

    [reply] = await ask_assistant()

    assert reply.startswith(f"[pl] {AI_DISCLOSURE['en']}")


async def test_reply_names_its_source(admin_client, conversation_id, ask_assistant):
    await ask_assistant()

    reply = (await list_messages(admin_client, conversation_id))[-1]
    assert (reply["authorType"], reply["sources"][0]["title"]) == ("ai", "Call-out rates")


async def test_amount_in_another_notation_is_accepted(model_server, ask_assistant):
    model_server.reply["reply"] = "Ein Kessel kostet 1.640 €."

    assert len(await ask_assistant()) == 1


async def test_acknowledgement_gets_neither_reply_nor_note(model_server, ask_assistant, list_notes):
    model_server.reply["action"] = "ignore"

    assert await ask_assistant("Thanks") + await list_notes() == []


async def test_preview_returns_the_reply_with_its_sources(admin_client):
    response = await admin_client.post("/assistant/preview", json={"question": "Sunday call-out?"})

    decision = response.json()
    assert decision["reply"] == "On Sundays it costs €145."
    assert [source["title"] for source in decision["sources"]] == ["Call-out rates"]


async def test_preview_stores_no_message(context, admin_client):
    await admin_client.post("/assistant/preview", json={"question": "Sunday call-out?"})

    assert await count_rows(context, Message) == 0


async def test_reply_does_not_change_the_contact_language(
    admin_client, model_server, ask_assistant
):
    model_server.reply |= {"language": "de", "reply": "Meine Heizung ist kaputt"}
    await ask_assistant("Sunday?")

    [conversation] = await list_conversations(admin_client)
    assert conversation["contact"]["language"] == "en"
