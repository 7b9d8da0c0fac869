"""Add a contact's address."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("contacts", sa.Column("address", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("contacts", "address")
