"""Add attachments, device tokens and message content."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(64), nullable=False),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_attachments_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_conversation_id"), "attachments", ["conversation_id"], unique=False
    )
    op.create_index(
        op.f("ix_attachments_expires_at"),
        "attachments",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(64), nullable=False),
        sa.Column("platform", sa.String(64), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("language", sa.String(64), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint(
            "auth_session_id", "kind", name=op.f("uq_device_tokens_auth_session_id_kind")
        ),
        sa.UniqueConstraint("token", "kind", name=op.f("uq_device_tokens_token_kind")),
    )
    op.add_column("messages", sa.Column("attachment", postgresql.JSONB(), nullable=True))
    op.add_column("messages", sa.Column("location", postgresql.JSONB(), nullable=True))
    op.add_column("messages", sa.Column("contact_cards", postgresql.JSONB(), nullable=True))
    op.add_column("messages", sa.Column("activity", postgresql.JSONB(), nullable=True))
    op.add_column("messages", sa.Column("quoted_message", postgresql.JSONB(), nullable=True))
    op.add_column(
        "messages",
        sa.Column("mentioned_user_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=True),
    )
    op.add_column("messages", sa.Column("reaction", sa.Text(), nullable=True))
    op.add_column("messages", sa.Column("reacted_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("messages", sa.Column("provider_media_id", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("messages", "provider_media_id")
    op.drop_column("messages", "reacted_at")
    op.drop_column("messages", "reaction")
    op.drop_column("messages", "mentioned_user_ids")
    op.drop_column("messages", "quoted_message")
    op.drop_column("messages", "activity")
    op.drop_column("messages", "contact_cards")
    op.drop_column("messages", "location")
    op.drop_column("messages", "attachment")
    op.drop_table("device_tokens")
    op.drop_index(
        op.f("ix_attachments_expires_at"),
        table_name="attachments",
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_attachments_conversation_id"), table_name="attachments")
    op.drop_table("attachments")
