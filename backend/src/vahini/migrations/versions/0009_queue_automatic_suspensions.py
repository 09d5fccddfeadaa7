"""Queue automatic suspensions"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

# An operator's suspension has an audit entry with the same reason.
QUEUE_AUTOMATIC_SUSPENSIONS = """
    UPDATE users SET awaits_suspension_review = true
    WHERE status = 'suspended' AND NOT EXISTS (
        SELECT FROM audit_entries
        WHERE user_id = users.id AND action = 'suspend' AND detail = users.suspension_reason
    )"""


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("awaits_suspension_review", sa.Boolean(), server_default="false", nullable=False),
    )
    op.execute(QUEUE_AUTOMATIC_SUSPENSIONS)
    op.create_index(
        "ix_users_suspended",
        "users",
        ["created_at", "id"],
        postgresql_where=sa.text("status IN ('suspended')"),
    )
