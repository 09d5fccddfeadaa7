"""Add a ride's safety deadline and held cancellation fee"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("rides", sa.Column("safety_ends_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("rides", sa.Column("held_fee", sa.Numeric(precision=10, scale=2), nullable=True))
    op.add_column(
        "rides", sa.Column("held_fee_expires_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.execute(
        "UPDATE rides SET safety_ends_at = coalesce(completed_at, cancelled_at) + interval '30 minutes'"
        " WHERE status IN ('completed', 'cancelled')"
    )
