"""The files under ATTACHMENT_DIRECTORY. A path depends only on a server-generated id."""

import os
import shutil
from pathlib import Path
from typing import IO
from uuid import UUID

from crewline.core.settings import Settings


def get_file_path(settings: Settings, attachment_id: UUID) -> Path:
    return settings.attachment_directory / attachment_id.hex[:2] / attachment_id.hex


def write_file(settings: Settings, attachment_id: UUID, source: IO[bytes]) -> None:
    path = get_file_path(settings, attachment_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    source.seek(0)
    with path.open("wb") as file:
        shutil.copyfileobj(source, file)
        file.flush()
        os.fsync(file.fileno())


def delete_files(settings: Settings, attachment_ids: list[UUID]) -> None:
    for attachment_id in attachment_ids:
        get_file_path(settings, attachment_id).unlink(missing_ok=True)
