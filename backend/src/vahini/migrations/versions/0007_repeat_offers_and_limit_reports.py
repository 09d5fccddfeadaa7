"""Repeat offers and limit reports"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

BACKFILL_RESTORED_AT = """
    UPDATE users SET restored_at = restorations.at
    FROM (
        SELECT user_id, max(at) AS at FROM audit_entries WHERE action = 'unsuspend' GROUP BY user_id
    ) restorations
    WHERE restorations.user_id = users.id"""


def upgrade() -> None:
    op.add_column(
        "driver_profiles",
        sa.Column("missed_offer_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column("users", sa.Column("restored_at", sa.DateTime(timezone=True)))
    op.execute(BACKFILL_RESTORED_AT)
