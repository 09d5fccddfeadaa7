"""Record settlements and commission"""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.alter_column("earnings", "ride_id", nullable=True)
    op.add_column("earnings", sa.Column("line_number", sa.Integer(), sa.Identity(), nullable=False))
    op.add_column("earnings", sa.Column("reference", sa.Text()))
    op.add_column("earnings", sa.Column("request_id", sa.Text()))
    op.create_index(
        "uq_earnings_settlement_request",
        "earnings",
        ["driver_id", "request_id"],
        unique=True,
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
