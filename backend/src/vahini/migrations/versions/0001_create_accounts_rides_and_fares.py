"""Create accounts, rides and fares"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

FARE_RULE_COLUMNS = ("ride_type", "base", "per_km", "per_min", "minimum", "cancel_fee", "currency")
FARE_RULES = [
    ("auto", 30, 10, 1, 50, 20, "INR"),
    ("mini", 50, 12, 1, 80, 30, "INR"),
    ("sedan", 70, 16, 2, 120, 40, "INR"),
]


def upgrade() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_phone"), "auth_sessions", ["phone"], unique=False)
    fare_rules = op.create_table(
        "fare_rules",
        sa.Column("ride_type", sa.String(32), nullable=False),
        sa.Column("base", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("per_km", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("per_min", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("minimum", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("cancel_fee", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("ride_type", name=op.f("pk_fare_rules")),
    )
    op.create_table(
        "location_pings",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("ride_id", "at", name=op.f("pk_location_pings")),
    )
    op.create_table(
        "map_places",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_places")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_challenges")),
    )
    op.create_table(
        "sign_in_code_sends",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_code_sends")),
    )
    op.create_index(
        op.f("ix_sign_in_code_sends_client_address_sent_at"),
        "sign_in_code_sends",
        ["client_address", "sent_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_code_sends_phone_sent_at"),
        "sign_in_code_sends",
        ["phone", "sent_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        "uq_users_phone",
        "users",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("status IN ('active', 'suspended')"),
    )
    op.create_table(
        "driver_positions",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_driver_positions_driver_id")
        ),
        sa.PrimaryKeyConstraint("driver_id", name=op.f("pk_driver_positions")),
    )
    op.create_table(
        "driver_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("verification", sa.String(32), nullable=False),
        sa.Column("verified_name", sa.Text(), nullable=False),
        sa.Column("selfie_path", sa.Text(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_driver_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_driver_profiles")),
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("passenger_id", sa.Uuid(), nullable=False),
        sa.Column("pickup", postgresql.JSONB(), nullable=False),
        sa.Column("drop", postgresql.JSONB(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("tariffs", postgresql.JSONB(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_booked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["passenger_id"], ["users.id"], name=op.f("fk_quotes_passenger_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(op.f("ix_quotes_passenger_id"), "quotes", ["passenger_id"], unique=False)
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("passenger_id", sa.Uuid(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("ride_type", sa.String(32), nullable=False),
        sa.Column("payment_method", sa.String(32), nullable=False),
        sa.Column("woman_traveller_confirmed", sa.Boolean(), nullable=False),
        sa.Column("pickup", postgresql.JSONB(), nullable=False),
        sa.Column("drop", postgresql.JSONB(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("route_polyline", sa.Text(), nullable=False),
        sa.Column("search_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_model", sa.Text(), nullable=True),
        sa.Column("vehicle_plate", sa.Text(), nullable=True),
        sa.Column("approach_polyline", sa.Text(), nullable=True),
        sa.Column("approach_distance_m", sa.Integer(), nullable=True),
        sa.Column("approach_duration_s", sa.Integer(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("failed_code_attempt_count", sa.Integer(), nullable=False),
        sa.Column("code_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tariff", postgresql.JSONB(), nullable=False),
        sa.Column("estimated_fare", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("maximum_fare", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("carried_fee", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("final_fare", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("fare_lines", postgresql.JSONB(), nullable=False),
        sa.Column("driven_distance_m", sa.Integer(), nullable=True),
        sa.Column("driven_duration_s", sa.Integer(), nullable=True),
        sa.Column("cancelled_by", sa.String(32), nullable=True),
        sa.Column("cancel_reason", sa.String(32), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("matched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arriving_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("in_trip_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "woman_traveller_confirmed", name=op.f("ck_rides_woman_traveller_confirmed")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["driver_profiles.user_id"], name=op.f("fk_rides_driver_id")
        ),
        sa.ForeignKeyConstraint(["passenger_id"], ["users.id"], name=op.f("fk_rides_passenger_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
    )
    op.create_index(
        op.f("ix_rides_driver_id_requested_at_id"),
        "rides",
        ["driver_id", "requested_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_passenger_id_requested_at_id"),
        "rides",
        ["passenger_id", "requested_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_rides_searching",
        "rides",
        ["requested_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('requested')"),
    )
    op.create_index(
        "uq_rides_active_driver",
        "rides",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text(
            "status IN ('requested', 'matched', 'arriving', 'arrived', 'in_trip')"
        ),
    )
    op.create_index(
        "uq_rides_active_passenger",
        "rides",
        ["passenger_id"],
        unique=True,
        postgresql_where=sa.text(
            "status IN ('requested', 'matched', 'arriving', 'arrived', 'in_trip')"
        ),
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["driver_profiles.user_id"], name=op.f("fk_vehicles_driver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint("driver_id", name=op.f("uq_vehicles_driver_id")),
    )
    op.create_table(
        "offers",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("pickup_distance_m", sa.Integer(), nullable=False),
        sa.Column("pickup_duration_s", sa.Integer(), nullable=False),
        sa.Column("offered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_offers_driver_id")),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_offers_ride_id")),
        sa.PrimaryKeyConstraint("ride_id", "driver_id", name=op.f("pk_offers")),
    )
    op.create_index(
        op.f("ix_offers_driver_id_offered_at_ride_id"),
        "offers",
        ["driver_id", "offered_at", "ride_id"],
        unique=False,
    )
    op.create_index(
        "uq_offers_driver",
        "offers",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('open', 'accepted')"),
    )
    op.create_index(
        "uq_offers_ride",
        "offers",
        ["ride_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('open', 'accepted')"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("method", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_payments_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index("uq_payments_ride_id", "payments", ["ride_id"], unique=True)
    op.create_table(
        "ratings",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_ratings_from_user_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_ratings_ride_id")),
        sa.PrimaryKeyConstraint("ride_id", name=op.f("pk_ratings")),
    )
    op.bulk_insert(
        fare_rules, [dict(zip(FARE_RULE_COLUMNS, rule, strict=True)) for rule in FARE_RULES]
    )
