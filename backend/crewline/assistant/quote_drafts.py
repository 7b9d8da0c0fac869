"""Drafts quote lines. A price is kept only if the knowledge passage that it cites states it."""

from decimal import Decimal

from pydantic import ValidationError

from crewline.assistant.amounts import extract_numbers
from crewline.assistant.prompt_builder import Inquiry, Prompt, build_prompt, get_language_model
from crewline.assistant.prompts import QUOTE_INSTRUCTIONS, ProposedLine, QuoteProposal
from crewline.conversations.models import Conversation
from crewline.providers.language_model import InvalidModelOutputError
from crewline.quotes.defaults import get_quote_defaults
from crewline.quotes.lines import QuoteLine
from crewline.quotes.schemas import QuoteRequest
from crewline.runtime.context import ServerContext

REQUEST_TURN_COUNT = 3


async def propose_quote(
    context: ServerContext, conversation: Conversation, inquiry: Inquiry
) -> QuoteRequest:
    """Return the lines for the work that the customer describes, or raise LanguageModelError."""
    language_model = get_language_model(context)
    question = inquiry.join_customer_texts(REQUEST_TURN_COUNT)
    prompt = await build_prompt(context, inquiry, question=question)
    proposal = await language_model.generate_result(
        instructions=QUOTE_INSTRUCTIONS, data=prompt.data, result_type=QuoteProposal
    )
    async with context.begin_transaction() as session:
        defaults = await get_quote_defaults(session, conversation)
    try:
        return QuoteRequest(
            lines=[
                QuoteLine(
                    description=line.description,
                    qty=line.qty,
                    unit_price=_get_verified_price(line, prompt),
                    vat_pct=defaults.vat_pct,
                )
                for line in proposal.lines
            ]
        )
    except ValidationError as error:
        raise InvalidModelOutputError("proposed lines are empty or break a quote rule") from error


def _get_verified_price(line: ProposedLine, prompt: Prompt) -> Decimal | None:
    if line.unit_price is None or line.source_id not in prompt.sources_by_id:
        return None
    source = prompt.sources_by_id[line.source_id]
    price = Decimal(str(line.unit_price))
    is_knowledge_source = source.reference.id is not None
    return price if is_knowledge_source and price in extract_numbers(source.text) else None
