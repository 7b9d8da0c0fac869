import mimetypes
import re
from pathlib import PurePosixPath

from crewline.attachments.policies import EXTENSIONS_BY_CONTENT_TYPE

MAX_STEM_BYTE_COUNT = 180
MAX_SUFFIX_LENGTH = 16
# Control characters, characters that file systems reserve, and overrides of the text direction.
UNSAFE_CHARACTERS = re.compile(r'[\x00-\x1f\x7f<>:"|?*\u202a-\u202e\u2066-\u2069]')


def normalize_filename(filename: str | None, *, content_type: str, default_stem: str) -> str:
    """Return filename without directories or unsafe characters, and with an extension."""
    safe_name = UNSAFE_CHARACTERS.sub("_", filename or "").replace("\\", "/")
    path = PurePosixPath(safe_name.rpartition("/")[2].strip(". "))
    stem = path.stem.encode()[:MAX_STEM_BYTE_COUNT].decode(errors="ignore") or default_stem
    suffix = (
        path.suffix[:MAX_SUFFIX_LENGTH]
        or EXTENSIONS_BY_CONTENT_TYPE.get(content_type)
        or mimetypes.guess_extension(content_type)
    )
    return stem + (suffix or "")
