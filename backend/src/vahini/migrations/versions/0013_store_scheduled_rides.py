"""Store scheduled rides"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0013"
down_revision = "0012"

TIMESTAMP = sa.DateTime(timezone=True)
ADD_OVERLAP_CONSTRAINT = """
    ALTER TABLE scheduled_rides ADD CONSTRAINT ex_scheduled_rides_reservation_overlap
    EXCLUDE USING gist (driver_id WITH =, tstzrange(pickup_at, busy_until) WITH &&)
    WHERE (driver_id IS NOT NULL AND status IN ('reserved', 'dispatched'))
"""
# Name suffix, columns and predicate.
SCHEDULED_RIDE_INDEXES = [
    ("passenger_id_pickup_at_id", ["passenger_id", "pickup_at", "id"], None),
    ("pickup_at", ["pickup_at"], None),
    ("ride_id", ["ride_id"], None),
    ("open", ["ride_type", "pickup_at", "id"], "status IN ('open')"),
    ("pending", ["status", "pickup_at", "id"], "status IN ('open', 'reserved')"),
    ("driver", ["driver_id", "pickup_at", "id"], "driver_id IS NOT NULL"),
    ("remind_at", ["remind_at"], "remind_at IS NOT NULL"),
    ("dispatch_check_at", ["dispatch_check_at"], "dispatch_check_at IS NOT NULL"),
    ("attendance_check_at", ["attendance_check_at"], "attendance_check_at IS NOT NULL"),
]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    _create_ride_series()
    _create_scheduled_rides()
    _create_regular_drivers()
    op.add_column("quotes", sa.Column("pickup_at", TIMESTAMP))
    op.add_column("notices", sa.Column("scheduled_ride_id", sa.Uuid()))
    op.add_column("notices", sa.Column("pickup_at", TIMESTAMP))


def _build_trip_request_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("passenger_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("ride_type", sa.String(32), nullable=False),
        sa.Column("payment_method", sa.String(32), nullable=False),
        sa.Column("has_male_companion", sa.Boolean(), nullable=False),
        sa.Column("pickup", JSONB(), nullable=False),
        sa.Column("drop", JSONB(), nullable=False),
        sa.Column("guest", JSONB()),
    ]


def _create_ride_series() -> None:
    op.create_table(
        "ride_series",
        sa.Column("id", sa.Uuid(), primary_key=True),
        *_build_trip_request_columns(),
        sa.Column("weekdays", JSONB(), nullable=False),
        sa.Column("local_time", sa.Time(), nullable=False),
        sa.Column("next_pickup_at", TIMESTAMP, nullable=False),
        sa.Column("extend_at", TIMESTAMP, nullable=False),
        sa.Column("consecutive_no_show_count", sa.Integer(), nullable=False),
    )
    op.create_index("ix_ride_series_passenger_id", "ride_series", ["passenger_id"])
    op.create_index("ix_ride_series_extend_at", "ride_series", ["extend_at"])


def _create_scheduled_rides() -> None:
    op.create_table(
        "scheduled_rides",
        sa.Column("id", sa.Uuid(), primary_key=True),
        *_build_trip_request_columns(),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False, unique=True),
        sa.Column("series_id", sa.Uuid(), sa.ForeignKey("ride_series.id", ondelete="SET NULL")),
        sa.Column("ride_id", sa.Uuid(), sa.ForeignKey("rides.id")),
        sa.Column("driver_id", sa.Uuid(), sa.ForeignKey("driver_profiles.user_id")),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("route_polyline", sa.Text(), nullable=False),
        sa.Column("follows_streets", sa.Boolean(), nullable=False),
        sa.Column("tariff", JSONB(), nullable=False),
        sa.Column("estimated_fare", sa.Numeric(10, 2), nullable=False),
        sa.Column("maximum_fare", sa.Numeric(10, 2), nullable=False),
        sa.Column("fee_ids", JSONB(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("pickup_at", TIMESTAMP, nullable=False),
        sa.Column("busy_until", TIMESTAMP, nullable=False),
        sa.Column("public_at", TIMESTAMP, nullable=False),
        sa.Column("remind_at", TIMESTAMP),
        sa.Column("dispatch_check_at", TIMESTAMP),
        sa.Column("attendance_check_at", TIMESTAMP),
        sa.CheckConstraint("status <> 'reserved' OR driver_id IS NOT NULL", name="reserved_driver"),
        sa.UniqueConstraint("series_id", "pickup_at"),
    )
    op.execute(ADD_OVERLAP_CONSTRAINT)
    for suffix, column_names, predicate in SCHEDULED_RIDE_INDEXES:
        op.create_index(
            f"ix_scheduled_rides_{suffix}",
            "scheduled_rides",
            column_names,
            postgresql_where=predicate,
        )


def _create_regular_drivers() -> None:
    op.create_table(
        "regular_drivers",
        sa.Column("passenger_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column(
            "driver_id", sa.Uuid(), sa.ForeignKey("driver_profiles.user_id"), primary_key=True
        ),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_index("ix_regular_drivers_driver_id", "regular_drivers", ["driver_id"])
