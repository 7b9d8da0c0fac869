from crewline.calls.cards import get_card_message, update_card
from crewline.calls.jobs import SummariseVoicemailJob
from crewline.calls.service import load_call, lock_call, record_call_update
from crewline.calls.summary_prompt import SUMMARY_INSTRUCTIONS, SummaryInput, VoicemailSummary
from crewline.core.text import remove_unstorable_characters
from crewline.runtime.context import ServerContext
from crewline.translation.service import list_team_languages, translate_for_team


async def summarise_voicemail(context: ServerContext, job: SummariseVoicemailJob) -> None:
    """Store the summary, then its translations. A retry reuses a stored summary."""
    language_model, translator = context.providers.language_model, context.providers.translator
    if language_model is None:
        return
    async with context.begin_transaction() as session:
        message = get_card_message(await load_call(session, org_id=job.org_id, call_id=job.call_id))
        team_languages = await list_team_languages(session, org_id=job.org_id)

    summary = message.call.summary if message.call else None
    if summary is None:
        result = await language_model.generate_result(
            instructions=SUMMARY_INSTRUCTIONS,
            data=SummaryInput(transcript=message.body),
            result_type=VoicemailSummary,
        )
        summary = remove_unstorable_characters(result.summary)
        await _store_card_changes(context, job, summary=summary)
    if translator is not None and team_languages:
        translation = await translate_for_team(translator, summary, team_languages)
        await _store_card_changes(context, job, summary_translations=translation.texts_by_language)


async def _store_card_changes(
    context: ServerContext, job: SummariseVoicemailJob, **changes: object
) -> None:
    async with context.begin_transaction() as session:
        call = await lock_call(session, org_id=job.org_id, call_id=job.call_id)
        update_card(session, call, **changes)
        record_call_update(session, call)
