"""The internal notes that the assistant leaves for the team."""

from crewline.assistant.schemas import AssistantAction, UnsureReason
from crewline.notifications.schemas import NotificationText

NOTES_BY_OUTCOME: dict[AssistantAction | UnsureReason, NotificationText] = {
    AssistantAction.EMERGENCY: NotificationText(
        en="This may be an emergency. Contact the customer now.",
        nl="Dit kan een noodgeval zijn. Neem nu contact op met de klant.",
    ),
    AssistantAction.REQUEST_PERSON: NotificationText(
        en="The customer asks for a colleague.", nl="De klant vraagt om een collega."
    ),
    AssistantAction.BOOK_CALLBACK: NotificationText(
        en="I booked a callback. It’s in the agenda.",
        nl="Ik heb een terugbelafspraak gepland. Die staat in de agenda.",
    ),
    AssistantAction.DRAFT_QUOTE: NotificationText(
        en="I drafted a quote. Check each line before you send it.",
        nl="Ik heb een offerte opgesteld. Controleer elke regel voordat je die verstuurt.",
    ),
    UnsureReason.NO_ANSWER: NotificationText(
        en="I didn’t reply: I found no answer in your knowledge.",
        nl="Ik heb niet geantwoord: ik vond geen antwoord in jullie kennis.",
    ),
    UnsureReason.NO_SOURCE: NotificationText(
        en="I didn’t reply: my answer wasn’t based on any of your sources.",
        nl="Ik heb niet geantwoord: mijn antwoord kwam uit geen van jullie bronnen.",
    ),
    UnsureReason.UNSUPPORTED_AMOUNT: NotificationText(
        en="I didn’t reply: my answer had an amount that isn’t in your sources.",
        nl="Ik heb niet geantwoord: mijn antwoord bevatte een bedrag dat niet in de bronnen staat.",
    ),
    UnsureReason.INVALID_OUTPUT: NotificationText(
        en="I didn’t reply: the AI model gave an answer that I couldn’t use.",
        nl="Ik heb niet geantwoord: het AI-model gaf een onbruikbaar antwoord.",
    ),
    UnsureReason.MODEL_UNAVAILABLE: NotificationText(
        en="I didn’t reply: the AI model couldn’t be reached.",
        nl="Ik heb niet geantwoord: het AI-model was niet bereikbaar.",
    ),
    UnsureReason.QUOTES_DISABLED: NotificationText(
        en="I didn’t reply: the customer asks for a quote, and AI quotes are switched off.",
        nl="Ik heb niet geantwoord: de klant vraagt om een offerte en AI-offertes staan uit.",
    ),
    UnsureReason.NO_FREE_SLOT: NotificationText(
        en="I didn’t reply: the customer wants a callback, but I found no free time.",
        nl="Ik heb niet geantwoord: de klant wil teruggebeld worden, maar er is geen tijd vrij.",
    ),
    UnsureReason.REPLY_LIMIT_REACHED: NotificationText(
        en="I’ve stopped replying here for now: I reached my limit for this hour.",
        nl="Ik antwoord hier voorlopig niet meer: mijn limiet voor dit uur is bereikt.",
    ),
}
