"""Dispatch scheduled rides"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("rides", sa.Column("pickup_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("rides", sa.Column("reserved_driver_id", sa.Uuid(), nullable=True))
