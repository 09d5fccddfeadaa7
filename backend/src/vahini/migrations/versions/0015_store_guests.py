"""Store guests"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column("rides", sa.Column("guest", postgresql.JSONB(none_as_null=True), nullable=True))
    op.create_index(
        "ix_rides_with_guest", "rides", ["requested_at"], postgresql_where="guest IS NOT NULL"
    )
    op.add_column(
        "incidents",
        sa.Column("is_raised_by_guest", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.drop_index("uq_incidents_open_sos", "incidents")
    op.create_index(
        "uq_incidents_open_sos",
        "incidents",
        ["ride_id", "reporter_id", "is_raised_by_guest"],
        unique=True,
        postgresql_where="resolved_at IS NULL AND incident_type IN ('sos')",
    )
