"""Add search indexes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"

GIN_OPTIONS = {"postgresql_using": "gin", "postgresql_with": {"gin_pending_list_limit": 256}}

# A generated column requires immutable functions, and unaccent is declared stable.
FUNCTION_DEFINITIONS = {
    "normalize_search_text": r"""(source text) RETURNS text IMMUTABLE PARALLEL SAFE
        RETURN regexp_replace(lower(unaccent('unaccent', source)), '[\W_]+', ' ', 'g')""",
    "build_search_vector": """(source text) RETURNS tsvector IMMUTABLE PARALLEL SAFE
        RETURN strip(to_tsvector('simple', normalize_search_text(source)))""",
    "join_message_texts": """(body text, body_original text, translations jsonb)
        RETURNS text IMMUTABLE PARALLEL SAFE
        RETURN concat_ws(
            ' ',
            body,
            body_original,
            (SELECT string_agg(value, ' ') FROM jsonb_each_text(translations))
        )""",
}
VECTOR_EXPRESSIONS = {
    "contacts": "build_search_vector(name)",
    "messages": "build_search_vector(join_message_texts(body, body_original, NULL))",
}


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    for name, definition in FUNCTION_DEFINITIONS.items():
        op.execute(f"CREATE FUNCTION {name}{definition}")
    for table, expression in VECTOR_EXPRESSIONS.items():
        computed = sa.Computed(expression, persisted=True)
        op.add_column(table, sa.Column("search_vector", postgresql.TSVECTOR(), computed))
        op.create_index(f"ix_{table}_search_vector", table, ["search_vector"], **GIN_OPTIONS)
    op.create_index("ix_messages_recent", "messages", ["org_id", "created_at", "id"])
    op.create_index(
        "ix_contacts_phone_trigrams",
        "contacts",
        ["phone_e164"],
        postgresql_ops={"phone_e164": "gin_trgm_ops"},
        **GIN_OPTIONS,
    )


def downgrade() -> None:
    op.drop_index("ix_contacts_phone_trigrams")
    op.drop_index("ix_messages_recent")
    for table in VECTOR_EXPRESSIONS:
        op.drop_column(table, "search_vector")
    for name in reversed(FUNCTION_DEFINITIONS):
        op.execute(f"DROP FUNCTION {name}")
