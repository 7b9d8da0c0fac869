"""What the seed steps share."""

from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.core.clock import get_current_time
from crewline.core.settings import Settings
from crewline.labels.models import Label
from crewline.numbers.models import BusinessNumber
from crewline.organisations.models import Organisation
from crewline.users.models import User
from dev.simulator.models import Account
from dev.simulator.registry import Registry

DATA_DIRECTORY = Path(__file__).parent / "data"
TIMEZONE = "Europe/Amsterdam"


@dataclass
class SeedContext:
    session: AsyncSession
    settings: Settings
    simulator: Registry = field(default_factory=Registry)
    now: datetime = field(default_factory=get_current_time)

    # The firm's records, set by the steps that create them.
    organisation: Organisation = field(init=False)
    whatsapp_account: Account = field(init=False)
    # By key in dev/accounts.json.
    users: dict[str, User] = field(default_factory=dict)
    # By name.
    numbers: dict[str, BusinessNumber] = field(default_factory=dict)
    labels: dict[str, Label] = field(default_factory=dict)
    # By contact name, or by phone number if the contact has no name.
    conversations: dict[str, Conversation] = field(default_factory=dict)

    def parse_time(self, text: str) -> datetime:
        """Parse "25m" (25 minutes ago) or "3d 14:20" (3 days ago, at that local time)."""
        if text.endswith("m"):
            return self.now - timedelta(minutes=int(text.removesuffix("m")))
        day_count, local_time = text.split("d ")
        day = self.now.astimezone(ZoneInfo(TIMEZONE)) - timedelta(days=int(day_count))
        return datetime.combine(day, time.fromisoformat(local_time), day.tzinfo)
