"""Extend driver review"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0010"
down_revision = "0009"

SET_LAST_READ_NAMES = """
    UPDATE driver_profiles SET last_read_name = users.name
    FROM users WHERE users.id = user_id AND users.erased_at IS NULL"""
# A plate stays with the driver who is on a ride, or else with the one who pinged last.
TAKE_DUPLICATE_PLATES_OFFLINE = """
    WITH ranked AS (
        SELECT profile.user_id, row_number() OVER (
            PARTITION BY vehicles.plate
            ORDER BY rides.id IS NULL, driver_positions.at DESC NULLS LAST, profile.user_id
        ) AS plate_rank
        FROM driver_profiles AS profile
        JOIN vehicles ON vehicles.driver_id = profile.user_id
        LEFT JOIN driver_positions ON driver_positions.driver_id = profile.user_id
        LEFT JOIN rides ON rides.driver_id = profile.user_id
            AND rides.status IN ('matched', 'arriving', 'arrived', 'in_trip')
        WHERE profile.online OR rides.id IS NOT NULL
    )
    UPDATE driver_profiles SET online = false, went_offline_at = now()
    WHERE online AND user_id IN (SELECT user_id FROM ranked WHERE plate_rank > 1)"""


def upgrade() -> None:
    for column in (
        sa.Column("last_read_name", sa.Text()),
        sa.Column("is_approval_withdrawn", sa.Boolean(), nullable=False, server_default="false"),
        sa.Column("resent_parts", JSONB(), nullable=False, server_default="[]"),
        sa.Column("previous_rejected_parts", JSONB(), nullable=False, server_default="[]"),
        sa.Column("previous_rejection_reason", sa.Text()),
    ):
        op.add_column("driver_profiles", column)
    op.create_index(
        op.f("ix_driver_profiles_verified_name"),
        "driver_profiles",
        ["verified_name"],
        postgresql_using="gin",
        postgresql_ops={"verified_name": "gin_trgm_ops"},
    )
    op.execute(SET_LAST_READ_NAMES)
    op.execute(TAKE_DUPLICATE_PLATES_OFFLINE)
