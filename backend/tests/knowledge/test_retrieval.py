import pytest

from crewline.knowledge.retrieval import retrieve_passages
from crewline.providers.translator import Translation
from tests.support.knowledge import post_note_source
from tests.support.providers import replace_providers

CONTENT_BY_TITLE = {
    "Repairs": "We repair leaking radiators within two working days, anywhere in the region.",
    "Codes": "When the display shows F.22, the water pressure in the system is too low.",
    "Verträge": "Unsere Wartungen finden einmal im Jahr statt und dauern ungefähr eine Stunde.",
}


class GermanTranslator:
    async def translate_text(self, data):
        text = "Wie lange dauert die Wartung?" if data.target_language == "de" else data.text
        return Translation(detected_language="pl", is_confident=True, text=text)


@pytest.fixture(autouse=True)
async def indexed_sources(admin_client, run_jobs):
    for title, content in CONTENT_BY_TITLE.items():
        await post_note_source(admin_client, content, title)
    await run_jobs()


async def list_titles(context, org_id, question):
    passages = await retrieve_passages(context, org_id=org_id, question=question)
    return [passage.source_title for passage in passages]


@pytest.mark.parametrize(
    ("question", "expected_title"),
    [
        ("Hello, my radiator leaks, can somebody come soon?", "Repairs"),
        ("Wann ist die Wartung?", "Verträge"),
        ("What does f22 mean?", "Codes"),
        ("radiator'); -- & | ! :* (", "Repairs"),
    ],
    ids=["some terms match", "German stemming", "fault code", "query syntax"],
)
async def test_question_finds_its_source(context, organisation, question, expected_title):
    assert await list_titles(context, organisation.id, question) == [expected_title]


async def test_passage_with_more_matching_terms_ranks_first(context, organisation):
    titles = await list_titles(context, organisation.id, "Low water pressure in the radiator")

    assert titles == ["Codes", "Repairs"]


async def test_question_is_translated_into_the_language_of_the_source(context, organisation):
    replace_providers(context, translator=GermanTranslator())

    assert await list_titles(context, organisation.id, "Ile trwa przegląd?") == ["Verträge"]


async def test_sources_of_another_organisation_are_not_searched(
    context, other_org_admin, other_org_client, run_jobs
):
    await post_note_source(other_org_client, "We install solar panels on every kind of roof.")
    await run_jobs()

    assert await list_titles(context, other_org_admin.org_id, "radiator") == []
