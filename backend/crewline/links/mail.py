"""The mail that carries a link, in Dutch or otherwise in English."""

from crewline.links.urls import LinkKind, build_link_url
from crewline.runtime.context import ServerContext

# The subject, followed by the paragraphs.
TEXTS_BY_LANGUAGE = {
    "en": {
        LinkKind.INVITATION: (
            "Join {organisation} on Crewline",
            "{organisation} has invited you to Crewline, the team’s inbox for chats and calls.",
            "Open this link on your phone to join:\n{url}",
            "The link works once and expires after 7 days. Not expecting it? Ignore this email.",
        ),
        LinkKind.PASSWORD_RESET: (
            "Reset your Crewline password",
            "Open this link on your phone to choose a new password:\n{url}",
            "The link works once and expires after 30 minutes.",
            "Didn’t ask for this? Ignore this email and your password stays the same.",
        ),
    },
    "nl": {
        LinkKind.INVITATION: (
            "Doe mee met {organisation} op Crewline",
            "{organisation} nodigt je uit voor Crewline, de teaminbox voor chats en oproepen.",
            "Open deze link op je telefoon om mee te doen:\n{url}",
            "De link werkt één keer en verloopt na 7 dagen. Niet verwacht? Negeer deze e-mail.",
        ),
        LinkKind.PASSWORD_RESET: (
            "Stel je Crewline-wachtwoord opnieuw in",
            "Open deze link op je telefoon om een nieuw wachtwoord te kiezen:\n{url}",
            "De link werkt één keer en verloopt na 30 minuten.",
            "Niet om gevraagd? Negeer deze e-mail, dan blijft je wachtwoord hetzelfde.",
        ),
    },
}


async def send_link_mail(
    context: ServerContext,
    kind: LinkKind,
    token: str,
    *,
    recipient: str,
    language: str,
    **values: str,
) -> None:
    """Do nothing if SMTP_URL is not set. values fill the placeholders of the text."""
    if context.providers.mailer is None:
        return
    url = build_link_url(context.settings, kind, token)
    texts = TEXTS_BY_LANGUAGE.get(language, TEXTS_BY_LANGUAGE["en"])[kind]
    subject, *paragraphs = (text.format(url=url, **values) for text in texts)
    await context.providers.mailer.send_mail(
        recipient=recipient, subject=subject, text="\n\n".join(paragraphs)
    )
