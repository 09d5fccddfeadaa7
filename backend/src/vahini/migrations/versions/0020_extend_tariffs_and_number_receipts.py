"""Extend tariffs and number receipts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0020"
down_revision = "0019"

FARE_RULE_COLUMNS = (
    ("included_km", sa.Numeric(10, 2), "0"),
    ("night_surcharge_percent", sa.Numeric(10, 2), "0"),
    ("night_start", sa.Text(), "22:00"),
    ("night_end", sa.Text(), "05:00"),
    ("free_waiting_min", sa.Integer(), "5"),
    ("waiting_per_min", sa.Numeric(10, 2), "0"),
    ("waiting_interval_min", sa.Integer(), "1"),
    ("commission_percent", sa.Numeric(10, 2), "0"),
)


def upgrade() -> None:
    for name, column_type, default in FARE_RULE_COLUMNS:
        op.add_column(
            "fare_rules", sa.Column(name, column_type, nullable=False, server_default=default)
        )
    op.add_column("rides", sa.Column("receipt", postgresql.JSONB()))
    op.create_table(
        "receipt_counter",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
    )
