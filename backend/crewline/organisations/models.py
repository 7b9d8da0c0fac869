from sqlalchemy.orm import Mapped

from crewline.core.models import Base, CreatedAt, PrimaryKey


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    default_language: Mapped[str]
    timezone: Mapped[str]
    created_at: Mapped[CreatedAt]
