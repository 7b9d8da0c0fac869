"""Add knowledge, callbacks and translations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "knowledge_sources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(64), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("content", sa.Text(), nullable=True),
        sa.Column("status", sa.String(64), nullable=False),
        sa.Column("error_code", sa.String(64), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("indexing_requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("indexed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("languages", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["attachments.id"], name=op.f("fk_knowledge_sources_attachment_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_knowledge_sources_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_knowledge_sources")),
    )
    op.create_index(
        op.f("ix_knowledge_sources_org_id"), "knowledge_sources", ["org_id"], unique=False
    )
    op.create_table(
        "knowledge_passages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"],
            ["knowledge_sources.id"],
            name=op.f("fk_knowledge_passages_source_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_knowledge_passages")),
    )
    op.create_index(
        op.f("ix_knowledge_passages_search_vector"),
        "knowledge_passages",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_knowledge_passages_source_id"), "knowledge_passages", ["source_id"], unique=False
    )
    op.create_table(
        "callbacks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("status", sa.String(64), nullable=False),
        sa.Column("created_by", sa.String(64), nullable=False),
        sa.Column("completed_by_id", sa.Uuid(), nullable=True),
        sa.Column("is_reminder_sent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_callbacks_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["completed_by_id"], ["users.id"], name=op.f("fk_callbacks_completed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_callbacks_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_callbacks_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_callbacks")),
    )
    op.create_index("ix_callbacks_agenda", "callbacks", ["org_id", "due_at"], unique=False)
    op.create_index(
        "ix_callbacks_booked",
        "callbacks",
        ["org_id", "due_at"],
        unique=False,
        postgresql_where=sa.text("callbacks.status = 'booked'"),
    )
    op.create_index(
        op.f("ix_callbacks_conversation_id"), "callbacks", ["conversation_id"], unique=False
    )
    op.create_index(
        "uq_callbacks_booked",
        "callbacks",
        ["conversation_id"],
        unique=True,
        postgresql_where=sa.text("callbacks.status = 'booked'"),
    )
    op.create_table(
        "assistant_turns",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_assistant_turns_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_assistant_turns_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_assistant_turns")),
    )
    op.create_index(
        op.f("ix_assistant_turns_conversation_id_created_at"),
        "assistant_turns",
        ["conversation_id", "created_at"],
        unique=False,
    )
    op.add_column(
        "contacts",
        sa.Column("is_language_set_by_staff", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "messages",
        sa.Column(
            "translations",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
    )
    op.add_column("messages", sa.Column("sources", postgresql.JSONB(), nullable=True))


def downgrade() -> None:
    op.drop_column("messages", "sources")
    op.drop_column("messages", "translations")
    op.drop_column("contacts", "is_language_set_by_staff")
    op.drop_index(
        op.f("ix_assistant_turns_conversation_id_created_at"), table_name="assistant_turns"
    )
    op.drop_table("assistant_turns")
    op.drop_index(
        "uq_callbacks_booked",
        table_name="callbacks",
        postgresql_where=sa.text("callbacks.status = 'booked'"),
    )
    op.drop_index(op.f("ix_callbacks_conversation_id"), table_name="callbacks")
    op.drop_index(
        "ix_callbacks_booked",
        table_name="callbacks",
        postgresql_where=sa.text("callbacks.status = 'booked'"),
    )
    op.drop_index("ix_callbacks_agenda", table_name="callbacks")
    op.drop_table("callbacks")
    op.drop_index(op.f("ix_knowledge_passages_source_id"), table_name="knowledge_passages")
    op.drop_index(
        op.f("ix_knowledge_passages_search_vector"),
        table_name="knowledge_passages",
        postgresql_using="gin",
    )
    op.drop_table("knowledge_passages")
    op.drop_index(op.f("ix_knowledge_sources_org_id"), table_name="knowledge_sources")
    op.drop_table("knowledge_sources")
