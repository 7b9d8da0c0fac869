from enum import StrEnum

from crewline.core.settings import Settings


class LinkKind(StrEnum):
    """The app routes the same paths in app/linking.ts."""

    INVITATION = "invitation"
    PASSWORD_RESET = "password-reset"


def build_link_path(kind: LinkKind, token: str) -> str:
    return f"links/{kind}/{token}"


def build_link_url(settings: Settings, kind: LinkKind, token: str) -> str:
    return f"{settings.public_url}/{build_link_path(kind, token)}"
