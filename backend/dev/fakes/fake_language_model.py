"""A deterministic language model. It exercises every flow and says nothing about quality."""

from collections.abc import Callable
from typing import Any

from pydantic import BaseModel

from crewline.assistant.prompts import QuoteProposal, ReplyProposal
from crewline.calls.summary_prompt import VoicemailSummary
from crewline.providers.language_model import ResultT
from dev.fakes.assistant_rules import propose_quote, propose_reply
from dev.fakes.fake_transcriber import summarise_transcript

RULES_BY_RESULT_TYPE: dict[type[BaseModel], Callable[[Any], BaseModel]] = {
    ReplyProposal: propose_reply,
    QuoteProposal: propose_quote,
    VoicemailSummary: summarise_transcript,
}


class FakeLanguageModel:
    async def generate_result(
        self, *, instructions: str, data: BaseModel, result_type: type[ResultT]
    ) -> ResultT:
        return result_type.model_validate(RULES_BY_RESULT_TYPE[result_type](data))
