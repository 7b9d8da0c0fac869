from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey


class CompanyDetails(Base):
    __tablename__ = "company_details"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId] = mapped_column(index=True)
    legal_name: Mapped[str]
    address: Mapped[str]
    # Empty for a firm that is exempt from VAT.
    vat_number: Mapped[str]
    bank_account: Mapped[str]
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("attachments.id", ondelete="SET NULL"))
    created_at: Mapped[CreatedAt]
