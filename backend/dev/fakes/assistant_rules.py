"""Chooses an action by keyword, and answers with the source line that shares the most words."""

import re
from datetime import date, timedelta

from crewline.assistant.amounts import extract_numbers
from crewline.assistant.prompts import PromptData, ProposedLine, QuoteProposal, ReplyProposal
from crewline.assistant.schemas import AssistantAction
from dev.fakes.fake_translator import COMMON_WORDS_BY_LANGUAGE, detect_language

PATTERNS_BY_ACTION = {
    AssistantAction.REQUEST_PERSON: r"\b(person|human|colleague|medewerker|mitarbeiter)\b",
    AssistantAction.BOOK_CALLBACK: r"\b\d?\d:\d\d\b",
    AssistantAction.OFFER_CALLBACK: r"call me|call ?back|terugbel|bel mij|rückruf|zurückrufen",
    AssistantAction.DRAFT_QUOTE: r"\b(quote|offerte|angebot)\b",
    AssistantAction.IGNORE: r"^(ok|hi|hello|hallo|thanks|thank you|bedankt|danke)\W*$",
}
REPLIES_BY_ACTION = {
    AssistantAction.BOOK_CALLBACK: "We will call you then:",
    AssistantAction.OFFER_CALLBACK: "We can call you at one of these times. Which suits you?",
    AssistantAction.DRAFT_QUOTE: "A colleague will check your quote and send it to you.",
}
COMMON_WORDS = set(" ".join(COMMON_WORDS_BY_LANGUAGE.values()).split())
PRICE_PATTERN = re.compile(r"(?:€ ?|price[^:;]*: )(\d[\d.,]*)", re.IGNORECASE)


def propose_reply(data: PromptData) -> ReplyProposal:
    question = data.conversation[-1].text.splitlines()[-1]
    language = detect_language(question) or data.customer_language
    proposal = ReplyProposal(
        action=AssistantAction.UNSURE, language=language, source_ids=[], reply="", callback_time=""
    )
    actions = [
        key for key, value in PATTERNS_BY_ACTION.items() if re.search(value, question.lower())
    ]
    if actions:
        proposal.action = actions[0]
        proposal.reply = REPLIES_BY_ACTION.get(proposal.action, "")
        proposal.callback_time = _find_callback_time(data, question)
    elif lines := _rank_source_lines(data, question):
        proposal.action = AssistantAction.ANSWER
        proposal.source_ids, proposal.reply = [lines[0][0]], lines[0][1]
    if proposal.reply and language != "en":
        proposal.reply = f"[{language}] {proposal.reply}"
    return proposal


def propose_quote(data: PromptData) -> QuoteProposal:
    request = " ".join(item.text for item in data.conversation if item.author == "customer")
    lines = [
        ProposedLine(
            description=line.split(";")[0].rpartition(": ")[2],
            qty=1,
            unit_price=float(max(extract_numbers(price[1]))),
            source_id=source_id,
        )
        for source_id, line in _rank_source_lines(data, request)
        if (price := PRICE_PATTERN.search(line))
    ]
    labour = ProposedLine(description="Labour", qty=1, unit_price=None, source_id=None)
    return QuoteProposal(lines=[*lines[:2], labour])


def _rank_source_lines(data: PromptData, question: str) -> list[tuple[int, str]]:
    question_stems = _list_stems(question)
    match_counts = {
        (source.id, line): len(question_stems & _list_stems(line))
        for source in data.sources
        for line in source.text.splitlines()
    }
    return sorted(filter(match_counts.get, match_counts), key=lambda key: -match_counts[key])


def _list_stems(text: str) -> set[str]:
    words = re.findall(r"\w{3,}", text.lower().replace(".", ""))
    return {word[:4] for word in words if word not in COMMON_WORDS}


def _find_callback_time(data: PromptData, question: str) -> str:
    """Return the time in question, on the day it was offered for or else on its next day."""
    match = re.search(PATTERNS_BY_ACTION[AssistantAction.BOOK_CALLBACK], question)
    if match is None:
        return ""
    clock_time = match[0].zfill(5)
    today, _, current_time = data.local_time.split()[1].partition("T")
    offer = re.search(
        rf"•\D*(\d+)\D*{clock_time}", "\n".join(item.text for item in data.conversation)
    )
    day = date.fromisoformat(today) + timedelta(days=clock_time <= current_time)
    for _ in range(31):
        if offer is None or day.day == int(offer[1]):
            break
        day += timedelta(days=1)
    return f"{day}T{clock_time}"
