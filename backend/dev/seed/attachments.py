"""Files, a location, a contact card, a quoted reply and a reaction for one seeded thread."""

from io import BytesIO

from sqlalchemy import select

from crewline.attachments.audio import AAC_CONTENT_TYPE, convert_to_aac
from crewline.attachments.file_store import write_file
from crewline.attachments.models import Attachment, AttachmentKind
from crewline.attachments.schemas import AttachmentResponse
from crewline.messages.content import Activity, ActivityType, ContactCard, SharedLocation
from crewline.messages.models import Message
from crewline.messages.service import build_preview
from dev.seed import media_files
from dev.seed.context import SeedContext

REPORT_LINES = ["Boiler: 28 kW combi, installed in 2018", "Pressure: 1.6 bar", "Pump: slight noise"]


async def seed_attachments(context: SeedContext) -> None:
    """Complete the messages of data/conversations/attachments.toml."""
    conversation = context.conversations["Noor El Idrissi"]
    conversation.contact.address = "Kaldenkerkerweg 88, 5913 AH Venlo"
    query = select(Message).filter_by(conversation_id=conversation.id).order_by(Message.created_at)
    messages = await context.session.scalars(query)
    photo, sound, assignment, report, _note, question, location, card, answer = messages

    await _attach_files(context, photo=photo, sound=sound, report=report)
    assignment.activity = Activity(
        type=ActivityType.ASSIGNED,
        actor_id=assignment.author_id,
        assignee_id=conversation.assignee_id,
    )
    question.reaction = "👍"
    location.location = SharedLocation(
        latitude=51.3617, longitude=6.1809, name=None, address=location.body
    )
    card.contact_cards = [ContactCard(name=card.body, phone_numbers=["+31 6 55502744"])]
    answer.quoted_message = build_preview(question)


async def attach_file(
    context: SeedContext, message: Message, attachment: Attachment, content: bytes
) -> None:
    attachment.org_id = message.org_id
    attachment.conversation_id = message.conversation_id
    attachment.byte_count = len(content)
    context.session.add(attachment)
    await context.session.flush()
    write_file(context.settings, attachment.id, BytesIO(content))
    message.attachment = AttachmentResponse.model_validate(attachment)


async def _attach_files(
    context: SeedContext, *, photo: Message, sound: Message, report: Message
) -> None:
    image = Attachment(kind=AttachmentKind.IMAGE, filename="image.jpg", content_type="image/jpeg")
    await attach_file(context, photo, image, media_files.draw_boiler_photo("F.75"))

    document = Attachment(
        kind=AttachmentKind.DOCUMENT, filename="Service report.pdf", content_type="application/pdf"
    )
    await attach_file(
        context, report, document, media_files.draw_report_pdf("Service report", REPORT_LINES)
    )

    recording = BytesIO(media_files.synthesize_knocking_sound(duration_seconds=6))
    if audio := convert_to_aac(recording, "wav"):
        voice_note = Attachment(
            kind=AttachmentKind.AUDIO,
            filename="audio.m4a",
            content_type=AAC_CONTENT_TYPE,
            duration_seconds=audio.duration_seconds,
        )
        await attach_file(context, sound, voice_note, audio.content)
