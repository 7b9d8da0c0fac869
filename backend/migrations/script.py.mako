"""${message}."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "${up_revision}"
down_revision = ${repr(down_revision)}
<%
    def remove_comments(source):
        lines = (source or "pass").splitlines()
        return "\n".join(line for line in lines if "# ###" not in line).strip()
%>

def upgrade() -> None:
    ${remove_comments(upgrades)}


def downgrade() -> None:
    ${remove_comments(downgrades)}
