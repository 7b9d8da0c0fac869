"""Add the search functions and the search indexes of contacts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"

GIN_OPTIONS = {"postgresql_using": "gin", "postgresql_with": {"gin_pending_list_limit": 256}}


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # A generated column requires an immutable function, and unaccent is declared stable.
    op.execute(r"""
        CREATE FUNCTION normalize_search_text(source text) RETURNS text IMMUTABLE
        RETURN regexp_replace(lower(unaccent('unaccent', source)), '[\W_]+', ' ', 'g')
    """)
    op.execute("""
        CREATE FUNCTION build_search_vector(source text) RETURNS tsvector IMMUTABLE
        RETURN strip(to_tsvector('simple', normalize_search_text(source)))
    """)
    expression = sa.Computed("build_search_vector(name)", persisted=True)
    op.add_column("contacts", sa.Column("search_vector", postgresql.TSVECTOR(), expression))
    op.create_index("ix_contacts_search_vector", "contacts", ["search_vector"], **GIN_OPTIONS)
    op.create_index(
        "ix_contacts_phone_trigrams",
        "contacts",
        ["phone_e164"],
        postgresql_ops={"phone_e164": "gin_trgm_ops"},
        **GIN_OPTIONS,
    )


def downgrade() -> None:
    op.drop_index("ix_contacts_phone_trigrams")
    op.drop_column("contacts", "search_vector")
    op.execute("DROP FUNCTION build_search_vector, normalize_search_text")
