"""A ZIP archive with one JSON file per table, and the files of the contact's conversations."""

from collections.abc import Iterator, Sequence
from tempfile import TemporaryFile
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.file_store import get_file_path
from crewline.attachments.models import Attachment
from crewline.core.middleware import MEGABYTE
from crewline.core.rows import fetch_rows
from crewline.core.settings import Settings
from crewline.privacy.ownership import build_attachment_condition, build_row_conditions


async def export_contact(
    session: AsyncSession, settings: Settings, contact_id: UUID
) -> Iterator[bytes]:
    """Read the rows now. The returned iterator does the file I/O, and needs no session."""
    documents: dict[str, bytes] = {}
    for table, condition in build_row_conditions(contact_id).items():
        columns = [column for column in table.c if column.computed is None]
        query = select(*columns).where(condition).order_by(table.c.get("created_at"))
        documents[f"{table.name}.json"] = to_json(await fetch_rows(session, query), indent=2)
    attachments = await session.scalars(
        select(Attachment).where(build_attachment_condition(contact_id))
    )
    return _generate_archive(settings, documents, attachments.all())


def _generate_archive(
    settings: Settings, documents: dict[str, bytes], attachments: Sequence[Attachment]
) -> Iterator[bytes]:
    with TemporaryFile() as file:
        with ZipFile(file, "w") as archive:
            for name, content in documents.items():
                archive.writestr(name, content, ZIP_DEFLATED)
            for attachment in attachments:
                path = get_file_path(settings, attachment.id)
                archive.write(path, f"files/{attachment.id}/{attachment.filename}")
        file.seek(0)
        while chunk := file.read(MEGABYTE):
            yield chunk
