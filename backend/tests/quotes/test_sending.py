import asyncio

import pytest
from sqlalchemy import update

from crewline.conversations.models import Conversation
from tests.support.api import get_error, get_json, list_messages
from tests.support.templates import DOCUMENT_HEADER, build_body, upload_pdf


@pytest.fixture
def send_quote(agent_client, quote_path, get_document):
    async def upload_and_send(**fields):
        request_body = {
            "revision": (await get_document())["revision"],
            "attachmentId": await upload_pdf(agent_client),
        }
        return await agent_client.post(f"{quote_path}/send", json=request_body | fields)

    return upload_and_send


@pytest.fixture
async def closed_window(context, conversation_id):
    async with context.begin_transaction() as session:
        await session.execute(update(Conversation).values(last_customer_message_at=None))


async def test_two_requests_send_one_pdf(simulator, customer, company, send_quote, run_jobs):
    responses = await asyncio.gather(send_quote(), send_quote())
    await run_jobs()

    assert [response.json()["status"] for response in responses] == ["sent", "sent"]
    assert [item.type for item in simulator.list_received_messages(customer)] == ["document"]


async def test_thread_shows_the_quote(agent_client, conversation_id, company, send_quote):
    await send_quote()

    message = (await list_messages(agent_client, conversation_id))[-1]
    assert (message["kind"], message["quote"]["total"]) == ("quote", "242.00")


async def test_send_requires_company_details(send_quote):
    assert get_error(await send_quote()) == (409, "company_details_missing")


async def test_pdf_of_an_earlier_revision_is_refused(
    colleague_client, company, line, quote_path, get_document, send_quote
):
    revision = (await get_document())["revision"]
    await colleague_client.put(quote_path, json={"lines": [line | {"qty": "3"}]})

    assert get_error(await send_quote(revision=revision)) == (409, "quote_changed")


async def test_file_must_be_a_pdf(agent_client, company, send_quote):
    response = await send_quote(attachmentId=await upload_pdf(agent_client, b"<html>"))

    assert get_error(response) == (422, "unsupported_file_type")


async def test_sent_quote_cannot_be_edited(agent_client, company, line, quote_path, send_quote):
    await send_quote()

    response = await agent_client.put(quote_path, json={"lines": [line]})

    assert get_error(response) == (409, "quote_already_sent")


async def test_sent_document_keeps_its_company_details(
    admin_client, company, get_document, send_quote
):
    await send_quote()

    await admin_client.delete(f"/company-details/{company['id']}")

    assert "Maasveld B.V." in (await get_document())["html"]


async def test_duplicate_is_a_new_draft(agent_client, company, quote_path, send_quote):
    await send_quote()

    copy = (await agent_client.post(f"{quote_path}/duplicate")).json()

    assert (copy["status"], copy["number"][-3:], copy["total"]) == ("draft", "002", "242.00")


async def test_closed_window_without_a_template_keeps_the_draft(
    agent_client, company, closed_window, quote_path, send_quote
):
    response = await send_quote()

    assert get_error(response) == (409, "service_window_closed")
    assert (await get_json(agent_client, quote_path))["status"] == "draft"


async def test_closed_window_sends_the_pdf_in_a_template(
    simulator, customer, company, closed_window, add_template, send_quote, run_jobs
):
    template = await add_template(DOCUMENT_HEADER, build_body("Your quote"))

    await send_quote(template={"templateId": template["id"]})
    await run_jobs()

    [received] = simulator.list_received_messages(customer)
    assert received.type == "template"
    assert simulator.state.media[received.media_id].mime_type == "application/pdf"
