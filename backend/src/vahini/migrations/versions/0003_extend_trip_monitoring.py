"""Extend trip monitoring"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("rides", sa.Column("left_pickup_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "rides", sa.Column("deferred_replacement_fee_ids", postgresql.JSONB(), nullable=True)
    )
    op.create_table(
        "heartbeats",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("outage_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_heartbeats")),
    )
    # The upgrade itself is downtime: the first worker to start finds this gap.
    op.execute("INSERT INTO heartbeats (id, recorded_at) VALUES (1, 'epoch')")
