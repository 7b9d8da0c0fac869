"""The format of the files in data/conversations/."""

import tomllib

from pydantic import BaseModel

from crewline.conversations.message_types import MessageKind, MessageStatus
from dev.seed.context import DATA_DIRECTORY


class ContactData(BaseModel, extra="forbid"):
    name: str | None = None
    phone: str | None = None
    language: str

    @property
    def key(self) -> str:
        return str(self.name or self.phone)


class MessageData(BaseModel, extra="forbid"):
    # In a format of SeedContext.parse_time.
    time: str
    # "customer", "ai", or a key in dev/accounts.json.
    author: str
    # The title of the knowledge source that the assistant cites.
    source: str | None = None
    kind: MessageKind = MessageKind.TEXT
    body: str
    # The body in English. For a reply, this is what the author wrote.
    english: str | None = None
    status: MessageStatus = MessageStatus.READ
    mentions: list[str] = []


class ConversationData(BaseModel, extra="forbid"):
    contact: ContactData
    number: str
    assignee: str | None = None
    is_closed: bool = False
    labels: list[str] = []
    followers: list[str] = []
    messages: list[MessageData]


def load_conversations() -> list[ConversationData]:
    return [
        ConversationData.model_validate(item)
        for path in sorted((DATA_DIRECTORY / "conversations").glob("*.toml"))
        for item in tomllib.loads(path.read_text(encoding="utf-8"))["conversations"]
    ]
