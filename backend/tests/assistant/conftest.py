"""The real chat completions client, connected to a server whose answers each test sets."""

import json

import httpx
import pytest

from crewline.assistant.service import DEBOUNCE_DELAY
from crewline.numbers.models import AiMode
from crewline.providers.language_model import ChatCompletionsClient
from tests.support.api import list_conversations, list_messages
from tests.support.factories import update_entity
from tests.support.knowledge import post_note_source
from tests.support.providers import replace_providers


class FakeModelServer:
    def __init__(self):
        self.requests = []
        self.reply = {
            "action": "answer",
            "language": "en",
            "source_ids": [1],
            "reply": "On Sundays it costs €145.",
            "callback_time": "",
        }
        self.quote_lines = []
        # Replaces the JSON of reply when it is set.
        self.raw_content = None
        self.before_response = None

    async def handle_request(self, request):
        request_body = json.loads(request.content)
        self.requests.append(request_body)
        if self.before_response:
            await self.before_response()
        is_quote = request_body["response_format"]["json_schema"]["name"] == "QuoteProposal"
        result = {"lines": self.quote_lines} if is_quote else self.reply
        message = {"content": self.raw_content or json.dumps(result)}
        return httpx.Response(
            200, json={"choices": [{"message": message, "finish_reason": "stop"}]}
        )


@pytest.fixture
def model_server(context):
    server = FakeModelServer()
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(server.handle_request))
    settings = context.settings.model_copy(update={"language_model_url": "http://model.test/v1"})
    replace_providers(context, language_model=ChatCompletionsClient(http_client, settings))
    return server


@pytest.fixture(autouse=True)
async def enabled_assistant(context, business_number, admin_client, model_server, run_jobs):
    await update_entity(context, business_number, ai_mode=AiMode.ALWAYS)
    await post_note_source(admin_client, "A Sunday call-out costs €145. A boiler costs €1,640.00.")
    await run_jobs()


@pytest.fixture
def ask_assistant(send_customer_text, simulator, customer, run_jobs, clock):
    """Return a function that writes as the customer and returns every reply received so far."""

    async def send_and_process(*bodies):
        for body in bodies or ["What does a Sunday call-out cost?"]:
            await send_customer_text(body)
        await run_jobs()
        clock.shift(DEBOUNCE_DELAY)
        await run_jobs()
        return simulator.list_received_texts(customer)

    return send_and_process


@pytest.fixture
def list_notes(admin_client):
    """Return a function that lists the notes of the only conversation, which must be unassigned."""

    async def list_note_bodies():
        [conversation] = await list_conversations(admin_client, "new")
        messages = await list_messages(admin_client, conversation["id"])
        return [message["body"] for message in messages if message["kind"] == "note"]

    return list_note_bodies
