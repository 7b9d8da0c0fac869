"""Parses a document in a subprocess, since a small file can expand without bound."""

import asyncio
import resource
import sys
from pathlib import Path
from subprocess import DEVNULL, CalledProcessError

from anyio import run_process
from pydantic import BaseModel

from crewline.core.text import remove_unstorable_characters
from crewline.knowledge.document_formats import MAX_TEXT_LENGTH, DocumentFormat
from crewline.knowledge.extraction.documents import extract_document_text
from crewline.knowledge.extraction.errors import ExtractionError
from crewline.knowledge.models import KnowledgeErrorCode

EXTRACTION_TIMEOUT_SECONDS = 15 * 60
MAX_MEMORY_BYTE_COUNT = 1024**3


class ExtractionResult(BaseModel):
    text: str = ""
    error_code: KnowledgeErrorCode | None = None


async def extract_text_in_subprocess(path: Path, document_format: DocumentFormat) -> str:
    command = [sys.executable, "-m", __name__, str(path), document_format]
    try:
        async with asyncio.timeout(EXTRACTION_TIMEOUT_SECONDS):
            # The parsers' warnings can quote the document, so stderr is discarded.
            process = await run_process(command, stderr=DEVNULL)
    except (TimeoutError, CalledProcessError) as error:
        # A native parser aborts the process when an allocation fails.
        raise ExtractionError(KnowledgeErrorCode.TOO_MUCH_CONTENT) from error
    result = ExtractionResult.model_validate_json(process.stdout)
    if result.error_code is not None:
        raise ExtractionError(result.error_code)
    return result.text


def _extract_within_limits(path: Path, document_format: DocumentFormat) -> ExtractionResult:
    # Other systems do not apply RLIMIT_DATA to mapped memory.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTE_COUNT, MAX_MEMORY_BYTE_COUNT))
    try:
        text = extract_document_text(path, document_format)
    except ExtractionError as error:
        return ExtractionResult(error_code=error.code)
    if len(text) > MAX_TEXT_LENGTH:
        return ExtractionResult(error_code=KnowledgeErrorCode.TOO_MUCH_CONTENT)
    return ExtractionResult(text=remove_unstorable_characters(text))


if __name__ == "__main__":
    extraction_result = _extract_within_limits(Path(sys.argv[1]), DocumentFormat(sys.argv[2]))
    sys.stdout.buffer.write(extraction_result.model_dump_json().encode())
