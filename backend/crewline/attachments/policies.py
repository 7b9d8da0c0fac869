"""The formats and sizes that an upload may have."""

from collections.abc import Mapping
from dataclasses import dataclass

from crewline.attachments.models import AttachmentKind

OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument"


@dataclass(frozen=True, kw_only=True)
class UploadPolicy:
    kind: AttachmentKind
    max_megabytes: int
    content_types_by_extension: Mapping[str, str]


# These four are WhatsApp's limits.
IMAGE_POLICY = UploadPolicy(
    kind=AttachmentKind.IMAGE,
    max_megabytes=5,
    content_types_by_extension={".jpg": "image/jpeg", ".png": "image/png"},
)
VIDEO_POLICY = UploadPolicy(
    kind=AttachmentKind.VIDEO,
    max_megabytes=16,
    content_types_by_extension={".mp4": "video/mp4", ".3gp": "video/3gpp"},
)
AUDIO_POLICY = UploadPolicy(
    kind=AttachmentKind.AUDIO,
    max_megabytes=16,
    content_types_by_extension={
        ".aac": "audio/aac",
        ".amr": "audio/amr",
        ".m4a": "audio/mp4",
        ".mp3": "audio/mpeg",
        ".ogg": "audio/ogg",
    },
)
DOCUMENT_POLICY = UploadPolicy(
    kind=AttachmentKind.DOCUMENT,
    max_megabytes=100,
    content_types_by_extension={
        ".pdf": "application/pdf",
        ".txt": "text/plain",
        ".doc": "application/msword",
        ".docx": f"{OFFICE_PREFIX}.wordprocessingml.document",
        ".xls": "application/vnd.ms-excel",
        ".xlsx": f"{OFFICE_PREFIX}.spreadsheetml.sheet",
        ".ppt": "application/vnd.ms-powerpoint",
        ".pptx": f"{OFFICE_PREFIX}.presentationml.presentation",
    },
)
MESSAGE_POLICIES = {
    policy.kind: policy for policy in (IMAGE_POLICY, VIDEO_POLICY, AUDIO_POLICY, DOCUMENT_POLICY)
}

EXTENSIONS_BY_CONTENT_TYPE = {"image/webp": ".webp", "audio/wav": ".wav"} | {
    content_type: extension
    for policy in MESSAGE_POLICIES.values()
    for extension, content_type in policy.content_types_by_extension.items()
}
