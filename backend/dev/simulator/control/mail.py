"""The mail that the SMTP server received."""

from fastapi import APIRouter

from dev.simulator.dependencies import RequestSimulator
from dev.simulator.models import Mail

router = APIRouter()


@router.get("/mail")
async def list_mail(simulator: RequestSimulator, recipient: str | None = None) -> list[Mail]:
    """List all mail, or the mail to `recipient`, newest first."""
    return [
        mail for mail in reversed(simulator.state.mail) if recipient in (None, *mail.recipients)
    ]
