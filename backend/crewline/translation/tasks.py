from crewline.conversations.message_types import MessageDirection
from crewline.conversations.service import record_contact_update
from crewline.core.database import get_org_entity
from crewline.messages.models import Message
from crewline.messages.service import lock_message, record_message_update
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter
from crewline.translation.jobs import TranslateMessageJob
from crewline.translation.service import list_team_languages, translate_for_team

tasks = TaskRouter()


@tasks.handle_job(TranslateMessageJob)
async def translate_message(context: ServerContext, job: TranslateMessageJob) -> None:
    async with context.begin_transaction() as session:
        message = await get_org_entity(
            session, Message, org_id=job.org_id, entity_id=job.message_id
        )
        team_languages = await list_team_languages(session, org_id=job.org_id)
    translator = context.providers.translator
    has_letters = any(character.isalpha() for character in message.body)
    if translator is None or not team_languages or not has_letters:
        return

    translation = await translate_for_team(translator, message.body, team_languages)

    async with context.begin_transaction() as session:
        conversation, message = await lock_message(
            session, org_id=job.org_id, message_id=job.message_id
        )
        message.lang_original = translation.source_language
        message.translations = translation.texts_by_language
        record_message_update(session, conversation, message)
        contact = conversation.contact
        if (
            message.direction == MessageDirection.IN
            and translation.is_source_language_reliable
            and not contact.is_language_set_by_staff
            and contact.language != translation.source_language
        ):
            contact.language = translation.source_language
            await record_contact_update(session, contact)
