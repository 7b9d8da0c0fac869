from base64 import b64encode

from anyio import Path
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.file_store import get_file_path
from crewline.attachments.models import Attachment
from crewline.companies.models import CompanyDetails
from crewline.core.settings import Settings


async def load_logo_data_url(
    session: AsyncSession, settings: Settings, company: CompanyDetails
) -> str | None:
    """Return the logo as a data URL, since the phone's print service sends no access token."""
    if company.logo_id is None:
        return None
    logo = await session.get_one(Attachment, company.logo_id)
    content = await Path(get_file_path(settings, logo.id)).read_bytes()
    return f"data:{logo.content_type};base64,{b64encode(content).decode()}"
