"""Receives a multipart upload.

FastAPI parses an UploadFile parameter before it authenticates the request. An upload route
therefore declares its body with openapi_extra=UPLOAD_OPENAPI and calls receive_upload.
"""

from pathlib import PurePosixPath
from uuid import UUID

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from crewline.attachments.models import Attachment, AttachmentKind
from crewline.attachments.policies import UploadPolicy
from crewline.attachments.service import store_attachment
from crewline.core.errors import BodyTooLargeError, ErrorCode, InvalidInputError
from crewline.core.middleware import MEGABYTE, set_body_limit
from crewline.runtime.context import ServerContext

MULTIPART_OVERHEAD = 16 * 1024
IMAGE_TYPES_BY_SIGNATURE = {b"\xff\xd8\xff": "image/jpeg", b"\x89PN": "image/png"}
SIGNATURE_LENGTH = 3

UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}, "filename": {"type": "string"}},
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
}


async def receive_upload(
    request: Request,
    context: ServerContext,
    session: AsyncSession,
    *,
    org_id: UUID,
    policy: UploadPolicy,
) -> Attachment:
    """Commit session, then store the form's file. It expires unless retain_attachment follows."""
    await context.commit_transaction(session)
    _check_size(int(request.headers.get("Content-Length", 0)) - MULTIPART_OVERHEAD, policy)
    set_body_limit(request, policy.max_megabytes * MEGABYTE + MULTIPART_OVERHEAD)
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile) or not file.size:
            raise InvalidInputError(ErrorCode.EMPTY_FILE, "form field file is missing or empty")
        _check_size(file.size, policy)
        # React Native percent-encodes the name in a part's header, so the app sends it as a field.
        filename = str(form.get("filename") or file.filename or "")
        return await store_attachment(
            context,
            file.file,
            org_id=org_id,
            kind=policy.kind,
            filename=filename,
            content_type=await _resolve_content_type(file, filename, policy),
        )


def _check_size(byte_count: int, policy: UploadPolicy) -> None:
    if byte_count > policy.max_megabytes * MEGABYTE:
        detail = f"file exceeds the limit of {policy.max_megabytes} MB for kind={policy.kind}"
        raise BodyTooLargeError(ErrorCode.BODY_TOO_LARGE, detail)


async def _resolve_content_type(file: UploadFile, filename: str, policy: UploadPolicy) -> str:
    accepted_types = policy.content_types_by_extension
    if policy.kind == AttachmentKind.IMAGE:
        content_type = IMAGE_TYPES_BY_SIGNATURE.get(await file.read(SIGNATURE_LENGTH))
    else:
        content_type = accepted_types.get(PurePosixPath(filename).suffix.lower(), file.content_type)
    if content_type is None or content_type not in accepted_types.values():
        detail = f"file of kind={policy.kind} must be one of {', '.join(accepted_types)}"
        raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE_TYPE, detail)
    return content_type
