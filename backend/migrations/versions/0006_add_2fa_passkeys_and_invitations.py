"""Add 2FA, passkeys and invitations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.String(64), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_invitations_inviter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_invitations_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("org_id", "email", name=op.f("uq_invitations_org_id_email")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_invitations_token_hash")),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.Text(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "single_use_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("purpose", sa.String(64), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_single_use_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_single_use_tokens")),
    )
    op.create_index(
        op.f("ix_single_use_tokens_user_id"), "single_use_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "totp_credentials",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_secret", sa.Text(), nullable=False),
        sa.Column("last_used_step", sa.Integer(), nullable=False),
        sa.Column(
            "recovery_code_hashes", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_totp_credentials_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_totp_credentials")),
    )
    op.add_column("auth_sessions", sa.Column("device_name", sa.Text(), nullable=True))
    op.add_column(
        "auth_sessions", sa.Column("encrypted_pending_totp_secret", sa.Text(), nullable=True)
    )
    op.drop_constraint(
        op.f("uq_business_numbers_wa_phone_number_id"), "business_numbers", type_="unique"
    )
    op.create_index(
        op.f("ix_business_numbers_wa_phone_number_id"),
        "business_numbers",
        ["wa_phone_number_id"],
        unique=True,
        postgresql_where=sa.text("business_numbers.status <> 'unlinked'"),
    )
    op.add_column("company_details", sa.Column("logo_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_company_details_logo_id"),
        "company_details",
        "attachments",
        ["logo_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column("users", sa.Column("external_id", sa.Text(), nullable=True))
    op.add_column("users", sa.Column("avatar_id", sa.Uuid(), nullable=True))
    op.add_column(
        "users", sa.Column("mfa_enabled", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_unique_constraint(op.f("uq_users_external_id"), "users", ["external_id"])
    op.create_foreign_key(
        op.f("fk_users_avatar_id"),
        "users",
        "attachments",
        ["avatar_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_users_avatar_id"), "users", type_="foreignkey")
    op.drop_constraint(op.f("uq_users_external_id"), "users", type_="unique")
    op.drop_column("users", "mfa_enabled")
    op.drop_column("users", "avatar_id")
    op.drop_column("users", "external_id")
    op.drop_constraint(op.f("fk_company_details_logo_id"), "company_details", type_="foreignkey")
    op.drop_column("company_details", "logo_id")
    op.drop_index(
        op.f("ix_business_numbers_wa_phone_number_id"),
        table_name="business_numbers",
        postgresql_where=sa.text("business_numbers.status <> 'unlinked'"),
    )
    op.create_unique_constraint(
        op.f("uq_business_numbers_wa_phone_number_id"),
        "business_numbers",
        ["wa_phone_number_id"],
        postgresql_nulls_not_distinct=False,
    )
    op.drop_column("auth_sessions", "encrypted_pending_totp_secret")
    op.drop_column("auth_sessions", "device_name")
    op.drop_table("totp_credentials")
    op.drop_index(op.f("ix_single_use_tokens_user_id"), table_name="single_use_tokens")
    op.drop_table("single_use_tokens")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_table("invitations")
