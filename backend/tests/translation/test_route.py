import asyncio

from crewline.translation import router
from tests.support.api import get_error, get_json
from tests.support.providers import replace_providers


class UnresponsiveTranslator:
    async def translate_text(self, data):
        await asyncio.Event().wait()


async def post_translation(client, text="Ik kom het controleren"):
    return await client.post("/translate", json={"text": text, "to": "de"})


async def test_response_has_the_text_and_the_detected_language(agent_client):
    response = await post_translation(agent_client)

    assert response.json() == {"text": "[de] Ik kom het controleren", "detectedLang": "nl"}


async def test_provider_failure_is_reported(agent_client):
    response = await post_translation(agent_client, "untranslatable")

    assert get_error(response) == (503, "translation_failed")


async def test_timeout_is_reported(context, agent_client, monkeypatch):
    replace_providers(context, translator=UnresponsiveTranslator())
    monkeypatch.setattr(router, "TRANSLATION_TIMEOUT_SECONDS", 0)

    assert get_error(await post_translation(agent_client)) == (503, "translation_failed")


async def test_capability_is_off_without_a_language_model(context, agent_client):
    replace_providers(context, translator=None)

    assert (await get_json(agent_client, "/capabilities"))["translation"] is False
