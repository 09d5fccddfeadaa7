"""Meter trips incrementally"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("rides", sa.Column("destination_changed_at", sa.DateTime(timezone=True)))
    op.add_column(
        "rides",
        sa.Column("is_distance_estimated", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.create_table(
        "trip_meters",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("track", JSONB()),
        sa.Column("passenger_fixes", JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_trip_meters_ride_id")),
        sa.PrimaryKeyConstraint("ride_id", name=op.f("pk_trip_meters")),
    )
    op.execute("""
        INSERT INTO trip_meters (ride_id, passenger_fixes)
        SELECT id, '[]' FROM rides WHERE status = 'in_trip'
    """)
