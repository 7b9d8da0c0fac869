"""SIP accounts for the fake gateway, and recent calls and voicemails."""

from datetime import timedelta
from uuid import uuid4

from crewline.attachments.audio import AAC_CONTENT_TYPE
from crewline.attachments.models import Attachment, AttachmentKind
from crewline.calls.cards import build_card_message
from crewline.calls.models import Call, RegistrationStatus, SipAccount
from crewline.conversations.call_types import (
    CallCard,
    CallEndReason,
    CallState,
    OutOfHoursResult,
    TranscriptStatus,
)
from crewline.conversations.message_types import MessageDirection, MessageKind
from crewline.conversations.models import Conversation
from crewline.core.secrets import encrypt_secret
from crewline.core.settings import Settings
from crewline.messages.models import Message
from crewline.messages.service import build_preview
from crewline.numbers.models import BusinessNumber
from crewline.providers.telephony.gateway import SipTransport
from dev.fakes.fake_transcriber import SAMPLE_VOICEMAILS, VOICEMAIL_DIRECTORY
from dev.seed.attachments import attach_file
from dev.seed.context import SeedContext
from dev.seed.conversation_data import ContactData, ConversationData
from dev.seed.conversations import create_conversation
from dev.settings import SIP_DOMAIN, SIP_PASSWORD

# Contact, time, direction, who spoke, and seconds.
ANSWERED_CALLS = [
    ("Marieke Janssen-van der Linden", "69m", MessageDirection.IN, "sanne", 184),
    ("Tobias Schäfer", "140m", MessageDirection.OUT, "fatima", 372),
]
# The English transcript and summary of a sample voicemail.
ENGLISH_TEXTS_BY_LANGUAGE = {
    "nl": (
        "Good morning, the attic radiator is leaking. I closed the valve and put a bucket "
        "under it. Can you send someone today? I’m home all day.",
        "Attic radiator is leaking. Valve is closed, wants a visit.",
    ),
    "pl": (
        "Hello, it’s Piotr. The price is fine. Could you fit the boiler this week? Please call me.",
        "Accepts the quote. Asks for a fitting date.",
    ),
}


def build_sip_account(settings: Settings, number: BusinessNumber) -> SipAccount:
    return SipAccount(
        number_id=number.id,
        org_id=number.org_id,
        domain=SIP_DOMAIN,
        username=number.e164,
        encrypted_password=encrypt_secret(settings, SIP_PASSWORD),
        transport=SipTransport.UDP,
        status=RegistrationStatus.PENDING,
    )


async def seed_calls(context: SeedContext) -> None:
    context.session.add_all(
        build_sip_account(context.settings, number) for number in context.numbers.values()
    )
    for contact_name, time_text, direction, user_key, seconds in ANSWERED_CALLS:
        call = _build_call(context, contact_name, time_text, CallState.ANSWERED, seconds)
        call.direction, call.user_id = direction, context.users[user_key].id
        await _add_call(context, call)

    contact = ContactData(phone="+492157555093", language="de")
    if contact.key not in context.conversations:
        data = ConversationData(contact=contact, number="Service DE", messages=[])
        context.conversations[contact.key] = await create_conversation(context, data)
    missed_call = _build_call(context, contact.key, "30m", CallState.MISSED, 0)
    missed_call.end_reason, missed_call.is_unseen = CallEndReason.CANCELLED, True
    missed_call.conversation.unread_count += 1
    await _add_call(context, missed_call)

    new_voicemail = await _add_voicemail(context, "Henk Verhoeven", "17m", "nl")
    new_voicemail.is_unseen = True
    await _add_voicemail(context, "Piotr Kowalski", "1d 18:43", "pl", OutOfHoursResult.SENT)


def _build_call(
    context: SeedContext, contact_key: str, time_text: str, state: CallState, seconds: int
) -> Call:
    started_at = context.parse_time(time_text)
    return Call(
        id=uuid4(),
        org_id=context.organisation.id,
        conversation=context.conversations[contact_key],
        direction=MessageDirection.IN,
        state=state,
        end_reason=CallEndReason.COMPLETED,
        started_at=started_at,
        answered_at=started_at if seconds else None,
        ended_at=started_at + timedelta(seconds=seconds),
        duration_sec=seconds,
    )


async def _add_call(context: SeedContext, call: Call) -> Message:
    message = call.message = build_card_message(call, None, None)
    message.org_id, message.conversation_id = call.org_id, call.conversation.id
    message.created_at = call.started_at
    context.session.add(call)
    await context.session.flush()
    _update_preview(call.conversation, message)
    return message


async def _add_voicemail(
    context: SeedContext,
    contact_name: str,
    time_text: str,
    language: str,
    out_of_hours_result: OutOfHoursResult | None = None,
) -> Call:
    sample = SAMPLE_VOICEMAILS[language]
    english_transcript, english_summary = ENGLISH_TEXTS_BY_LANGUAGE[language]
    call = _build_call(
        context, contact_name, time_text, CallState.VOICEMAIL, round(sample.duration_seconds)
    )
    card = CallCard.model_validate(call)
    card.out_of_hours_result = out_of_hours_result
    card.transcript_status = TranscriptStatus.READY
    card.summary, card.summary_translations = sample.summary, {"en": english_summary}
    message = await _add_call(context, call)
    message.kind, message.call = MessageKind.VOICEMAIL, card
    message.body, message.lang_original = sample.transcript, language
    message.translations = {"en": english_transcript}
    recording = Attachment(
        kind=AttachmentKind.AUDIO,
        filename="Voicemail.m4a",
        content_type=AAC_CONTENT_TYPE,
        duration_seconds=sample.duration_seconds,
    )
    await attach_file(
        context, message, recording, (VOICEMAIL_DIRECTORY / f"{language}.m4a").read_bytes()
    )
    _update_preview(call.conversation, message)
    return call


def _update_preview(conversation: Conversation, message: Message) -> None:
    if conversation.last_message is None or message.created_at >= conversation.last_activity_at:
        conversation.last_message = build_preview(message)
        conversation.last_activity_at = message.created_at
