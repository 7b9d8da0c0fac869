"""Add the search indexes of messages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION join_message_texts(body text, body_original text, translations jsonb)
        RETURNS text IMMUTABLE
        RETURN concat_ws(
            ' ',
            body,
            body_original,
            (SELECT string_agg(value, ' ') FROM jsonb_each_text(translations))
        )
    """)
    expression = sa.Computed(
        "build_search_vector(join_message_texts(body, body_original, translations))", persisted=True
    )
    op.add_column("messages", sa.Column("search_vector", postgresql.TSVECTOR(), expression))
    op.create_index(
        "ix_messages_search_vector",
        "messages",
        ["search_vector"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index("ix_messages_recent", "messages", ["org_id", "created_at", "id"])


def downgrade() -> None:
    op.drop_index("ix_messages_recent")
    op.drop_column("messages", "search_vector")
    op.execute("DROP FUNCTION join_message_texts")
