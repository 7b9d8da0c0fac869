import pytest

from crewline.conversations.opt_out import parse_opt_out_keyword
from tests.support.api import get_conversation
from tests.support.templates import build_body, post_template


@pytest.fixture
def get_opt_out(agent_client, conversation_id, run_jobs):
    async def run_jobs_and_get_opt_out():
        await run_jobs()
        return (await get_conversation(agent_client, conversation_id))["contact"]["isOptedOut"]

    return run_jobs_and_get_opt_out


@pytest.mark.parametrize("body", ["STOP", " Stop. ", "Afmelden", "stoppen!", "STOPP", "Abmelden"])
def test_whole_message_keyword_is_a_stop(body):
    assert parse_opt_out_keyword(body) is True


@pytest.mark.parametrize("body", ["The pump will not stop", "Stopcontact", ""])
def test_keyword_within_other_text_is_ignored(body):
    assert parse_opt_out_keyword(body) is None


async def test_stop_message_opts_out(send_customer_text, get_opt_out):
    await send_customer_text("STOP")

    assert await get_opt_out() is True


async def test_start_message_clears_the_opt_out(send_customer_text, get_opt_out, run_jobs):
    await send_customer_text("STOP")
    await run_jobs()

    await send_customer_text("Start")

    assert await get_opt_out() is False


async def test_preference_webhook_opts_out(simulator, customer, whatsapp_number, get_opt_out):
    await simulator.set_marketing_preference(customer, whatsapp_number, is_stopped=True)

    assert await get_opt_out() is True


async def test_refusal_131050_opts_out(
    customer, agent_client, conversation_id, add_template, get_opt_out
):
    customer.has_stopped_marketing = True
    template = await add_template(build_body("Spring offer"), category="MARKETING")

    await post_template(agent_client, conversation_id, template, {})

    assert await get_opt_out() is True


async def test_marketing_template_is_not_sent_after_an_opt_out(
    simulator, customer, agent_client, conversation_id, add_template, send_customer_text, run_jobs
):
    template = await add_template(build_body("Spring offer"), category="MARKETING")
    await send_customer_text("STOP")

    await post_template(agent_client, conversation_id, template, {})
    await run_jobs()

    assert simulator.list_received_texts(customer) == []
