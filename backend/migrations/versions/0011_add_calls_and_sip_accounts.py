"""Add calls and SIP accounts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "gateway_snapshots",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_gateway_snapshots")),
    )
    op.create_table(
        "sip_accounts",
        sa.Column("number_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("domain", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("auth_username", sa.Text(), nullable=True),
        sa.Column("encrypted_password", sa.Text(), nullable=False),
        sa.Column("proxy", sa.Text(), nullable=True),
        sa.Column("transport", sa.String(64), nullable=False),
        sa.Column("status", sa.String(64), nullable=False),
        sa.Column("error_code", sa.String(64), nullable=True),
        sa.ForeignKeyConstraint(
            ["number_id"],
            ["business_numbers.id"],
            name=op.f("fk_sip_accounts_number_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_sip_accounts_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("number_id", name=op.f("pk_sip_accounts")),
    )
    op.create_table(
        "voicemail_greetings",
        sa.Column("number_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(64), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["attachments.id"],
            name=op.f("fk_voicemail_greetings_attachment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["number_id"],
            ["business_numbers.id"],
            name=op.f("fk_voicemail_greetings_number_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_voicemail_greetings_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("number_id", name=op.f("pk_voicemail_greetings")),
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("direction", sa.String(64), nullable=False),
        sa.Column("state", sa.String(64), nullable=False),
        sa.Column("end_reason", sa.String(64), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("is_unseen", sa.Boolean(), nullable=False),
        sa.Column("is_out_of_hours", sa.Boolean(), nullable=False),
        sa.Column("out_of_hours_message_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("ringing_user_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=True),
        sa.Column("remote_sdp", sa.Text(), nullable=True),
        sa.Column("pending_sdp", sa.Text(), nullable=True),
        sa.Column("pending_tones", sa.Text(), nullable=False),
        sa.Column("media_missing_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_calls_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_calls_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_calls_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_calls_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(op.f("ix_calls_conversation_id"), "calls", ["conversation_id"], unique=False)
    op.create_index(
        "ix_calls_live",
        "calls",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("calls.ended_at IS NULL"),
    )
    op.create_index(op.f("ix_calls_message_id"), "calls", ["message_id"], unique=False)
    op.create_index(
        "ix_calls_missed",
        "calls",
        ["org_id", "started_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "calls.direction = 'in' AND calls.state IN ('missed', 'voicemail')"
        ),
    )
    op.create_index("ix_calls_recent", "calls", ["org_id", "started_at", "id"], unique=False)
    op.create_index(
        "ix_calls_unseen",
        "calls",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("calls.is_unseen"),
    )
    op.create_index(
        "ix_calls_voicemail",
        "calls",
        ["org_id", "started_at", "id"],
        unique=False,
        postgresql_where=sa.text("calls.state = 'voicemail'"),
    )
    op.add_column("messages", sa.Column("call", postgresql.JSONB(), nullable=True))
    op.add_column(
        "users",
        sa.Column("is_receiving_calls", sa.Boolean(), server_default="true", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("users", "is_receiving_calls")
    op.drop_column("messages", "call")
    op.drop_index(
        "ix_calls_voicemail",
        table_name="calls",
        postgresql_where=sa.text("calls.state = 'voicemail'"),
    )
    op.drop_index(
        "ix_calls_unseen", table_name="calls", postgresql_where=sa.text("calls.is_unseen")
    )
    op.drop_index("ix_calls_recent", table_name="calls")
    op.drop_index(
        "ix_calls_missed",
        table_name="calls",
        postgresql_where=sa.text(
            "calls.direction = 'in' AND calls.state IN ('missed', 'voicemail')"
        ),
    )
    op.drop_index(op.f("ix_calls_message_id"), table_name="calls")
    op.drop_index(
        "ix_calls_live", table_name="calls", postgresql_where=sa.text("calls.ended_at IS NULL")
    )
    op.drop_index(op.f("ix_calls_conversation_id"), table_name="calls")
    op.drop_table("calls")
    op.drop_table("voicemail_greetings")
    op.drop_table("sip_accounts")
    op.drop_table("gateway_snapshots")
