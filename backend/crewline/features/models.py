from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, OrgId


class FeatureKey(StrEnum):
    TEAM_MAP = "teamMap"
    AI_QUOTES = "aiQuotes"


class FeatureFlag(Base):
    """A feature with no row is enabled."""

    __tablename__ = "feature_flags"

    org_id: Mapped[OrgId] = mapped_column(primary_key=True)
    key: Mapped[FeatureKey] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
