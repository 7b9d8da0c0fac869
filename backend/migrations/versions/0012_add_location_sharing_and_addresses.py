"""Add location sharing and addresses."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.execute(r"""
        CREATE FUNCTION build_address_vector(source text) RETURNS tsvector IMMUTABLE
        RETURN build_search_vector(regexp_replace(source, '[0-9]+', ' \& ', 'g'))
    """)
    op.create_table(
        "postal_codes",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("place_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("key", "country", name=op.f("pk_postal_codes")),
    )
    op.create_table(
        "location_shares",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("mode", sa.String(64), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_location_shares_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_shares_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_location_shares")),
    )
    op.create_index(
        op.f("ix_location_shares_auth_session_id"),
        "location_shares",
        ["auth_session_id"],
        unique=False,
    )
    op.create_table(
        "positions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_positions_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_positions_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["location_shares.user_id"],
            name=op.f("fk_positions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_positions")),
    )
    op.create_index(
        op.f("ix_positions_auth_session_id"), "positions", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_positions_org_id"), "positions", ["org_id"], unique=False)
    op.add_column("contacts", sa.Column("point", postgresql.JSONB(), nullable=True))
    op.create_index(
        "ix_contacts_address",
        "contacts",
        [sa.literal_column("build_address_vector(address)")],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("point IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_address",
        "messages",
        [sa.literal_column("build_address_vector(body)")],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("location IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_messages_address",
        table_name="messages",
        postgresql_using="gin",
        postgresql_where=sa.text("location IS NOT NULL"),
    )
    op.drop_index(
        "ix_contacts_address",
        table_name="contacts",
        postgresql_using="gin",
        postgresql_where=sa.text("point IS NOT NULL"),
    )
    op.drop_column("contacts", "point")
    op.drop_index(op.f("ix_positions_org_id"), table_name="positions")
    op.drop_index(op.f("ix_positions_auth_session_id"), table_name="positions")
    op.drop_table("positions")
    op.drop_index(op.f("ix_location_shares_auth_session_id"), table_name="location_shares")
    op.drop_table("location_shares")
    op.drop_table("postal_codes")
    op.execute("DROP FUNCTION build_address_vector")
