"""Total the ledger"""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_table(
        "ledger_totals",
        sa.Column("driver_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("balance", sa.Numeric(14, 2), nullable=False),
        sa.Column("last_settled_at", sa.DateTime(timezone=True)),
    )
    # The first default marks the existing lines without rewriting the table. The table stays
    # locked until the commit, so no line is added between this statement and the totals.
    op.add_column(
        "earnings", sa.Column("is_in_total", sa.Boolean(), nullable=False, server_default="true")
    )
    op.alter_column("earnings", "is_in_total", server_default="false")
    op.execute("""
        INSERT INTO ledger_totals (driver_id, balance, last_settled_at)
        SELECT driver_id,
            sum(CASE kind WHEN 'cash_fare' THEN 0 WHEN 'fee_collected' THEN -amount ELSE amount END),
            max(at) FILTER (WHERE kind = 'settlement')
        FROM earnings GROUP BY driver_id
    """)
    op.create_index(
        "ix_earnings_new", "earnings", ["driver_id"], postgresql_where=sa.text("NOT is_in_total")
    )
    # Without statistics the planner assumes that half of the lines are new.
    op.execute("ANALYZE earnings")
