from uuid import UUID

import pytest

from crewline.contacts.models import Contact
from crewline.conversations.service import lock_conversation
from crewline.templates.sending import queue_system_template
from tests.support.api import get_error, list_messages
from tests.support.factories import create_conversation, create_number
from tests.support.templates import DOCUMENT_HEADER, build_body, post_template, upload_pdf


@pytest.fixture
async def conversation_id(context, business_number, customer):
    """A conversation whose service window is closed, with a contact that has no name."""
    contact = Contact(org_id=business_number.org_id, phone_e164=customer.phone, language="en")
    return (await create_conversation(context, business_number, contact=contact)).id


@pytest.fixture
def deliver_template(simulator, customer, agent_client, conversation_id, run_jobs):
    async def post_and_deliver(template, variables, **fields):
        response = await post_template(agent_client, conversation_id, template, variables, **fields)
        response.raise_for_status()
        await run_jobs()
        return simulator.list_received_messages(customer)

    return post_and_deliver


async def test_thread_stores_the_filled_text(agent_client, conversation_id, template):
    response = await post_template(agent_client, conversation_id, template, {"1": "Ana"})

    assert response.json()["body"] == "Hi Ana, see you tomorrow."


async def test_named_variables_fill_header_and_body(add_template, deliver_template):
    header = {"type": "HEADER", "format": "TEXT", "text": "Visit on {{date}}"}
    template = await add_template(header, build_body("Hello {{customer_name}}!"))

    [received] = await deliver_template(template, {"date": "Monday", "customer_name": "Ana"})

    assert received.text == "Visit on Monday\n\nHello Ana!"


async def test_positional_variables_are_numbered_per_component(add_template, deliver_template):
    header = {"type": "HEADER", "format": "TEXT", "text": "Job {{1}}"}
    template = await add_template(header, build_body("On {{2}} we visit {{1}}."))

    [received] = await deliver_template(template, {"header.1": "42", "1": "Ana", "2": "Monday"})

    assert received.text == "Job 42\n\nOn Monday we visit Ana."


async def test_url_button_receives_its_variable(add_template, deliver_template):
    buttons = [
        {"type": "QUICK_REPLY", "text": "Thanks"},
        {"type": "URL", "text": "Track", "url": "https://firm.example/jobs/{{1}}"},
    ]
    template = await add_template(build_body("On our way"), {"type": "BUTTONS", "buttons": buttons})

    [received] = await deliver_template(template, {"button.1": "42"})

    assert received.buttons[1]["url"] == "https://firm.example/jobs/42"


async def test_document_header_carries_the_file(
    simulator, agent_client, add_template, deliver_template
):
    template = await add_template(DOCUMENT_HEADER, build_body("Your manual"))
    attachment_id = await upload_pdf(agent_client, b"%PDF-manual")

    [received] = await deliver_template(template, {}, attachmentId=attachment_id)

    assert simulator.state.media[received.media_id].data == b"%PDF-manual"


async def test_language_code_is_sent_as_meta_spells_it(add_template, deliver_template):
    template = await add_template(build_body("Hola"), language="es_MX")

    [received] = await deliver_template(template, {})

    assert received.content["language"] == {"code": "es_MX"}


async def test_line_breaks_in_a_value_become_spaces(template, deliver_template):
    [received] = await deliver_template(template, {"1": "Ana\n\tSilva"})

    assert received.text == "Hi Ana Silva, see you tomorrow."


async def test_request_names_no_messaging_account(context, template, deliver_template):
    request_bodies = []

    async def record_request(request):
        request_bodies.append(request.content)

    context.providers.whatsapp.http_client.event_hooks["request"].append(record_request)

    await deliver_template(template, {"1": "Ana"})

    assert [b"messaging_account_id" in body for body in request_bodies] == [False]


@pytest.mark.parametrize("variables", [{}, {"1": " "}, {"1": "Ana", "2": "extra"}])
async def test_unusable_values_are_refused(agent_client, conversation_id, template, variables):
    response = await post_template(agent_client, conversation_id, template, variables)

    assert get_error(response) == (422, "template_values_invalid")


async def test_filled_text_has_a_length_limit(agent_client, conversation_id, template):
    response = await post_template(agent_client, conversation_id, template, {"1": "a" * 1024})

    assert get_error(response) == (422, "template_too_long")


async def test_media_header_requires_a_file(agent_client, conversation_id, add_template):
    template = await add_template(DOCUMENT_HEADER, build_body("Your manual"))

    response = await post_template(agent_client, conversation_id, template, {})

    assert get_error(response) == (422, "template_values_invalid")


async def test_pending_template_is_refused(agent_client, conversation_id, add_template):
    template = await add_template(build_body("Hello"), status="PENDING")

    response = await post_template(agent_client, conversation_id, template, {})

    assert get_error(response) == (409, "template_not_approved")


async def test_template_of_another_account_is_refused(
    context, organisation, agent_client, template
):
    conversation = await create_conversation(
        context, await create_number(context, org_id=organisation.id)
    )

    response = await post_template(agent_client, conversation.id, template, {"1": "Ana"})

    assert get_error(response) == (409, "template_not_approved")


async def test_approval_is_checked_again_at_send_time(
    admin_client, conversation_id, template, provider_template, run_jobs
):
    await post_template(admin_client, conversation_id, template, {"1": "Ana"})
    provider_template.status = "PAUSED"
    await admin_client.post("/templates/sync")

    await run_jobs()

    [message] = await list_messages(admin_client, conversation_id)
    assert message["errorCode"] == "template_unavailable"


async def test_failed_template_can_be_retried_outside_the_window(
    simulator, customer, whatsapp_number, agent_client, conversation_id, template, run_jobs
):
    simulator.fail_next_sends(whatsapp_number, 131009)
    response = await post_template(agent_client, conversation_id, template, {"1": "Ana"})
    await run_jobs()

    (await agent_client.post(f"/messages/{response.json()['id']}/retry")).raise_for_status()
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["Hi Ana, see you tomorrow."]


async def test_system_template_has_a_fallback_for_the_name(
    context, simulator, customer, organisation, conversation_id, template, run_jobs
):
    async with context.begin_transaction() as session:
        conversation = await lock_conversation(
            session, org_id=organisation.id, conversation_id=conversation_id
        )
        await queue_system_template(session, conversation, template_id=UUID(template["id"]))
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["Hi customer, see you tomorrow."]
