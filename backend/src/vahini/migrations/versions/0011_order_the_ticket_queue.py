"""Order the ticket queue"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

QUEUE_RANK = (
    "CASE WHEN is_awaiting_support THEN 0 ELSE 2 END"
    " + CASE WHEN category = 'safety' THEN 0 ELSE 1 END"
)


def upgrade() -> None:
    op.add_column(
        "tickets",
        sa.Column(
            "queue_rank", sa.SmallInteger(), sa.Computed(QUEUE_RANK, persisted=True), nullable=False
        ),
    )
    op.create_index(
        "ix_tickets_status_queue_rank_created_at_id",
        "tickets",
        ["status", "queue_rank", "created_at", "id"],
    )
