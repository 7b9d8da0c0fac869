"""Collects the data for one request to the model."""

from dataclasses import dataclass
from uuid import UUID

from crewline.assistant.emergencies import is_emergency
from crewline.assistant.organisation_profile import OrganisationProfile
from crewline.assistant.prompts import PromptData, PromptMessage, PromptSource, trim_to_budget
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode
from crewline.knowledge.retrieval import retrieve_passages
from crewline.messages.content import SourceReference
from crewline.providers.language_model import LanguageModel
from crewline.runtime.context import ServerContext


@dataclass(frozen=True)
class Inquiry:
    profile: OrganisationProfile
    customer_language: str
    messages: list[PromptMessage]
    # None for an admin's test question.
    conversation_id: UUID | None = None

    @property
    def has_emergency_keyword(self) -> bool:
        return is_emergency(self.join_customer_texts(turn_count=1))

    def join_customer_texts(self, turn_count: int) -> str:
        texts = [message.text for message in self.messages if message.author == "customer"]
        return "\n".join(texts[-turn_count:])


@dataclass(frozen=True)
class SuppliedSource:
    reference: SourceReference
    text: str


@dataclass(frozen=True)
class Prompt:
    data: PromptData
    sources_by_id: dict[int, SuppliedSource]


def get_language_model(context: ServerContext) -> LanguageModel:
    if context.providers.language_model is None:
        raise ConflictError(
            ErrorCode.LANGUAGE_MODEL_NOT_CONFIGURED, "LANGUAGE_MODEL_URL is not set"
        )
    return context.providers.language_model


async def build_prompt(context: ServerContext, inquiry: Inquiry, *, question: str) -> Prompt:
    organisation = inquiry.profile.organisation
    passages = await retrieve_passages(context, org_id=organisation.id, question=question)
    sources = [
        SuppliedSource(
            SourceReference(id=None, title=organisation.name), inquiry.profile.description
        ),
        *(
            SuppliedSource(SourceReference(id=item.source_id, title=item.source_title), item.text)
            for item in passages
        ),
    ]
    local_time = get_current_time().astimezone(inquiry.profile.schedule.timezone)
    data = trim_to_budget(
        PromptData(
            local_time=f"{local_time:%A %Y-%m-%dT%H:%M}",
            customer_language=inquiry.customer_language,
            sources=[
                PromptSource(id=index, title=source.reference.title, text=source.text)
                for index, source in enumerate(sources)
            ],
            conversation=inquiry.messages,
        )
    )
    return Prompt(data, {source.id: sources[source.id] for source in data.sources})
