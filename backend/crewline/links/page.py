"""The page that a link shows when the operating system did not open the app."""

from jinja2 import Environment, PackageLoader

from crewline.links.urls import LinkKind

TEXTS_BY_LANGUAGE = {
    "en": {
        LinkKind.INVITATION: "You’re invited to Crewline",
        LinkKind.PASSWORD_RESET: "Choose a new password",
        "instruction": "Continue in the Crewline app on your phone.",
        "button": "Open Crewline",
        "help": "No app yet? Ask your employer where to get it, then open this link again.",
    },
    "nl": {
        LinkKind.INVITATION: "Je bent uitgenodigd voor Crewline",
        LinkKind.PASSWORD_RESET: "Kies een nieuw wachtwoord",
        "instruction": "Ga verder in de Crewline-app op je telefoon.",
        "button": "Crewline openen",
        "help": "Nog geen app? Vraag je werkgever ernaar en open deze link daarna opnieuw.",
    },
}

_environment = Environment(loader=PackageLoader("crewline.links"), autoescape=True)


def render_fallback_page(kind: LinkKind, *, app_url: str, accept_language: str) -> str:
    language = "nl" if accept_language.lower().startswith("nl") else "en"
    texts = TEXTS_BY_LANGUAGE[language]
    return _environment.get_template("fallback.html.jinja").render(
        language=language, title=texts[kind], texts=texts, app_url=app_url
    )
