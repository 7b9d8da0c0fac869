from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from crewline.core.models import Base, OrgId, PrimaryKey


class LabelColour(StrEnum):
    """A named tint, which the app maps to a readable colour in each theme."""

    BLUE = auto()
    GREEN = auto()
    ORANGE = auto()
    RED = auto()
    TEAL = auto()
    GREY = auto()


class Label(Base):
    __tablename__ = "labels"
    __table_args__ = (Index("uq_labels_name", "org_id", text("lower(name)"), unique=True),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    name: Mapped[str]
    colour: Mapped[LabelColour]
