"""Add hours, features and company details."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "company_details",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("vat_number", sa.Text(), nullable=False),
        sa.Column("bank_account", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_company_details_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_details")),
    )
    op.create_index(op.f("ix_company_details_org_id"), "company_details", ["org_id"], unique=False)
    op.create_table(
        "feature_flags",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(64), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_feature_flags_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("org_id", "key", name=op.f("pk_feature_flags")),
    )
    op.create_table(
        "holiday_closures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("number_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_holiday_closures_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holiday_closures")),
    )
    op.create_index(
        op.f("ix_holiday_closures_org_id"), "holiday_closures", ["org_id"], unique=False
    )
    op.create_table(
        "opening_hours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("opens", sa.Time(), nullable=False),
        sa.Column("closes", sa.Time(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_opening_hours_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_opening_hours")),
    )
    op.create_index(op.f("ix_opening_hours_org_id"), "opening_hours", ["org_id"], unique=False)
    op.create_table(
        "on_call_shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_on_call_shifts_start_before_end")),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_on_call_shifts_org_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_on_call_shifts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_on_call_shifts")),
    )
    op.create_index(
        op.f("ix_on_call_shifts_org_id_end"), "on_call_shifts", ["org_id", "end"], unique=False
    )
    op.create_index(op.f("ix_on_call_shifts_user_id"), "on_call_shifts", ["user_id"], unique=False)
    op.add_column("business_numbers", sa.Column("company_details_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_business_numbers_company_details_id"),
        "business_numbers",
        "company_details",
        ["company_details_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_constraint(
        op.f("fk_business_numbers_company_details_id"), "business_numbers", type_="foreignkey"
    )
    op.drop_column("business_numbers", "company_details_id")
    op.drop_index(op.f("ix_on_call_shifts_user_id"), table_name="on_call_shifts")
    op.drop_index(op.f("ix_on_call_shifts_org_id_end"), table_name="on_call_shifts")
    op.drop_table("on_call_shifts")
    op.drop_index(op.f("ix_opening_hours_org_id"), table_name="opening_hours")
    op.drop_table("opening_hours")
    op.drop_index(op.f("ix_holiday_closures_org_id"), table_name="holiday_closures")
    op.drop_table("holiday_closures")
    op.drop_table("feature_flags")
    op.drop_index(op.f("ix_company_details_org_id"), table_name="company_details")
    op.drop_table("company_details")
