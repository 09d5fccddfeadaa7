"""Create the schema"""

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
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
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
    op.create_index(
        op.f("ix_location_pings_at"),
        "location_pings",
        ["at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_table(
        "map_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("street_count", sa.Integer(), nullable=False),
        sa.Column("turn_restriction_count", sa.Integer(), nullable=False),
        sa.Column("street_graph", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_imports")),
    )
    op.create_table(
        "map_place_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("spelling_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_map_place_words")),
    )
    op.create_index(
        "ix_map_place_words_spelling_keys",
        "map_place_words",
        ["spelling_keys"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_map_place_words_word",
        "map_place_words",
        ["word"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )
    op.create_table(
        "map_places",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("importance", sa.Integer(), nullable=False),
        sa.Column("normalized_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_places")),
    )
    op.create_index(
        "ix_map_places_position",
        "map_places",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_map_places_search_terms",
        "map_places",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "map_street_points",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_street_points")),
    )
    op.create_index(
        "ix_map_street_points_position",
        "map_street_points",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "map_streets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("street_class", sa.String(32), nullable=False),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_streets")),
    )
    op.create_index(
        "ix_map_streets_bounds",
        "map_streets",
        [sa.literal_column("box(point(west, south), point(east, north))")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "open_sockets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("worker_key", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_open_sockets")),
    )
    op.create_index(op.f("ix_open_sockets_user_id"), "open_sockets", ["user_id"], unique=False)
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
        "suspended_phones",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_suspended_phones")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("language", sa.String(32), server_default="en", nullable=False),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("booking_paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("emergency_contact_name", sa.Text(), nullable=True),
        sa.Column("emergency_contact_phone", sa.Text(), nullable=True),
        sa.Column("shares_night_trips", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        "ix_users_awaiting_erasure",
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_index("ix_users_created_at_id", "users", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_users_name"),
        "users",
        ["name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_users_operators",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("role IN ('ops')"),
    )
    op.create_index(
        op.f("ix_users_phone"),
        "users",
        ["phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.create_index(
        "uq_users_phone",
        "users",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("status IN ('active', 'suspended')"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_audit_entries_operator_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_user_id"), "audit_entries", ["user_id"], unique=False)
    op.create_table(
        "blocked_pairs",
        sa.Column("passenger_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_blocked_pairs_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["passenger_id"], ["users.id"], name=op.f("fk_blocked_pairs_passenger_id")
        ),
        sa.PrimaryKeyConstraint("passenger_id", "driver_id", name=op.f("pk_blocked_pairs")),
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
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("rejected_parts", postgresql.JSONB(), nullable=False),
        sa.Column("photo_paths", postgresql.JSONB(), nullable=False),
        sa.Column("replaced_photo_paths", postgresql.JSONB(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("accepts_male_companion", sa.Boolean(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_driver_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_driver_profiles")),
    )
    op.create_index(
        op.f("ix_driver_profiles_verification_submitted_at_user_id"),
        "driver_profiles",
        ["verification", "submitted_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notices_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(
        "ix_notices_unread",
        "notices",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notices_user_id_created_at_id"),
        "notices",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_outbox_messages_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "saved_places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("place", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_places_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_places")),
    )
    op.create_index(op.f("ix_saved_places_user_id"), "saved_places", ["user_id"], unique=False)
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
        sa.Column("has_male_companion", sa.Boolean(), nullable=False),
        sa.Column("previous_ride_id", sa.Uuid(), nullable=True),
        sa.Column("skipped_driver_ids", postgresql.JSONB(), nullable=False),
        sa.Column("pickup", postgresql.JSONB(), nullable=False),
        sa.Column("drop", postgresql.JSONB(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("route_polyline", sa.Text(), nullable=True),
        sa.Column("follows_streets", sa.Boolean(), nullable=False),
        sa.Column("search_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_model", sa.Text(), nullable=True),
        sa.Column("vehicle_plate", sa.Text(), nullable=True),
        sa.Column("approach_polyline", sa.Text(), nullable=True),
        sa.Column("approach_distance_m", sa.Integer(), nullable=True),
        sa.Column("approach_duration_s", sa.Integer(), nullable=True),
        sa.Column("distant_arrival_m", sa.Integer(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("failed_code_attempt_count", sa.Integer(), nullable=False),
        sa.Column("code_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tariff", postgresql.JSONB(), nullable=False),
        sa.Column("estimated_fare", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("maximum_fare", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("carried_fee", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("carried_fee_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("final_fare", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("fare_lines", postgresql.JSONB(), nullable=False),
        sa.Column("driven_distance_m", sa.Integer(), nullable=True),
        sa.Column("driven_duration_s", sa.Integer(), nullable=True),
        sa.Column("collection_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_night_shared", sa.Boolean(), nullable=False),
        sa.Column("was_handed_over", sa.Boolean(), nullable=False),
        sa.Column("safety_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("held_fee", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("held_fee_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by", sa.String(32), nullable=True),
        sa.Column("cancel_cause", sa.String(32), nullable=True),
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
        sa.ForeignKeyConstraint(
            ["previous_ride_id"], ["rides.id"], name=op.f("fk_rides_previous_ride_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
    )
    op.create_index(
        "ix_rides_active",
        "rides",
        ["requested_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('requested', 'matched', 'arriving', 'arrived', 'in_trip')"
        ),
    )
    op.create_index(
        "ix_rides_cancelled_driver",
        "rides",
        ["driver_id", "requested_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('cancelled')"),
    )
    op.create_index(
        "ix_rides_cancelled_passenger",
        "rides",
        ["passenger_id", "requested_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('cancelled')"),
    )
    op.create_index(
        "ix_rides_collecting",
        "rides",
        ["collection_due_at"],
        unique=False,
        postgresql_where=sa.text("collection_due_at IS NOT NULL"),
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
    op.create_index(
        op.f("ix_vehicles_plate"),
        "vehicles",
        ["plate"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"plate": "gin_trgm_ops"},
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("preset", sa.String(32), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_chat_messages_ride_id")),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "ride_id", "sequence_number", name=op.f("uq_chat_messages_ride_id_sequence_number")
        ),
    )
    op.create_index(op.f("ix_chat_messages_at"), "chat_messages", ["at"], unique=False)
    op.create_table(
        "earnings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_earnings_driver_id")),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_earnings_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_earnings")),
    )
    op.create_index(
        op.f("ix_earnings_driver_id_at_id"), "earnings", ["driver_id", "at", "id"], unique=False
    )
    op.create_table(
        "incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("incident_type", sa.String(32), nullable=False),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column(
            "rank",
            sa.Integer(),
            sa.Computed(
                "CASE WHEN status = 'resolved' THEN 0 ELSE 3 - priority END", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("held_driver_id", sa.Uuid(), nullable=True),
        sa.Column("reporter_position", postgresql.JSONB(), nullable=True),
        sa.Column("place_label", sa.Text(), nullable=False),
        sa.Column("contact_alert_status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("escalate_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("marked_safe_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["held_driver_id"], ["users.id"], name=op.f("fk_incidents_held_driver_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_incidents_owner_id")),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_incidents_reporter_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_incidents_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
    )
    op.create_index(op.f("ix_incidents_escalate_at"), "incidents", ["escalate_at"], unique=False)
    op.create_index(
        op.f("ix_incidents_held_driver_id"), "incidents", ["held_driver_id"], unique=False
    )
    op.create_index(
        op.f("ix_incidents_rank_created_at_id"),
        "incidents",
        ["rank", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_incidents_reporter_id"), "incidents", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_incidents_ride_id"), "incidents", ["ride_id"], unique=False)
    op.create_index(
        "uq_incidents_open_automatic",
        "incidents",
        ["ride_id"],
        unique=True,
        postgresql_where=sa.text(
            "resolved_at IS NULL AND incident_type IN ('route_deviation', 'early_ending', 'trip_cancelled', 'long_stop', 'reached_safely', 'signal_lost')"
        ),
    )
    op.create_index(
        "uq_incidents_open_sos",
        "incidents",
        ["ride_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL AND incident_type IN ('sos')"),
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
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_payments_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_ride_id"), "payments", ["ride_id"], unique=False)
    op.create_index(
        "uq_payments_current", "payments", ["ride_id"], unique=True, postgresql_where="is_current"
    )
    op.create_index(
        "uq_payments_pending",
        "payments",
        ["ride_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending')"),
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("passenger_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("pickup", postgresql.JSONB(), nullable=False),
        sa.Column("drop", postgresql.JSONB(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("follows_streets", sa.Boolean(), nullable=False),
        sa.Column("tariffs", postgresql.JSONB(), nullable=False),
        sa.Column("fee_ids", postgresql.JSONB(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_booked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["passenger_id"], ["users.id"], name=op.f("fk_quotes_passenger_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_quotes_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(op.f("ix_quotes_expires_at"), "quotes", ["expires_at"], unique=False)
    op.create_index(op.f("ix_quotes_passenger_id"), "quotes", ["passenger_id"], unique=False)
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
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_reports_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_created_at_id"), "reports", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_ride_id"), "reports", ["ride_id"], unique=False)
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "safety_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("passenger_id", sa.Uuid(), nullable=False),
        sa.Column("trigger", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_step_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["passenger_id"], ["users.id"], name=op.f("fk_safety_checks_passenger_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_safety_checks_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_checks")),
    )
    op.create_index(
        op.f("ix_safety_checks_next_step_at"), "safety_checks", ["next_step_at"], unique=False
    )
    op.create_index(
        op.f("ix_safety_checks_passenger_id"), "safety_checks", ["passenger_id"], unique=False
    )
    op.create_index(op.f("ix_safety_checks_ride_id"), "safety_checks", ["ride_id"], unique=False)
    op.create_table(
        "share_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("sharer_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_share_links_ride_id")),
        sa.ForeignKeyConstraint(["sharer_id"], ["users.id"], name=op.f("fk_share_links_sharer_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_share_links")),
    )
    op.create_index(op.f("ix_share_links_ride_id"), "share_links", ["ride_id"], unique=False)
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_preview", sa.Text(), nullable=False),
        sa.Column("is_awaiting_support", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_tickets_ride_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
    )
    op.create_index(
        op.f("ix_tickets_status_updated_at_id"),
        "tickets",
        ["status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_tickets_updated_at_id"), "tickets", ["updated_at", "id"], unique=False)
    op.create_index(
        op.f("ix_tickets_user_id_updated_at_id"),
        "tickets",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "trip_monitors",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("state", postgresql.JSONB(), nullable=False),
        sa.Column("last_ping_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_signal_lost", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_trip_monitors_ride_id")),
        sa.PrimaryKeyConstraint("ride_id", name=op.f("pk_trip_monitors")),
    )
    op.create_table(
        "incident_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_incident_notes_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_incident_notes_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incident_notes")),
    )
    op.create_index(
        op.f("ix_incident_notes_incident_id"), "incident_notes", ["incident_id"], unique=False
    )
    op.create_table(
        "pending_fees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("passenger_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("rests_on_distant_arrival", sa.Boolean(), nullable=False),
        sa.Column("reserved_by_ride_id", sa.Uuid(), nullable=True),
        sa.Column("settled_on_ride_id", sa.Uuid(), nullable=True),
        sa.Column("dispute_ticket_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["dispute_ticket_id"], ["tickets.id"], name=op.f("fk_pending_fees_dispute_ticket_id")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_pending_fees_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["passenger_id"], ["users.id"], name=op.f("fk_pending_fees_passenger_id")
        ),
        sa.ForeignKeyConstraint(
            ["reserved_by_ride_id"], ["rides.id"], name=op.f("fk_pending_fees_reserved_by_ride_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_pending_fees_ride_id")),
        sa.ForeignKeyConstraint(
            ["settled_on_ride_id"], ["rides.id"], name=op.f("fk_pending_fees_settled_on_ride_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_fees")),
        sa.UniqueConstraint("ride_id", name=op.f("uq_pending_fees_ride_id")),
    )
    op.create_index(
        op.f("ix_pending_fees_passenger_id_created_at_id"),
        "pending_fees",
        ["passenger_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pending_fees_reserved_by_ride_id"),
        "pending_fees",
        ["reserved_by_ride_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pending_fees_settled_on_ride_id"),
        "pending_fees",
        ["settled_on_ride_id"],
        unique=False,
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("passenger_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["passenger_id"], ["users.id"], name=op.f("fk_refunds_passenger_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_refunds_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_refunds_payment_id")),
    )
    op.create_index(op.f("ix_refunds_created_at_id"), "refunds", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_refunds_due",
        "refunds",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("refunded_at IS NULL"),
    )
    op.create_table(
        "ticket_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_support", sa.Boolean(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_ticket_messages_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_messages_ticket_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_messages")),
        sa.UniqueConstraint(
            "ticket_id",
            "sequence_number",
            name=op.f("uq_ticket_messages_ticket_id_sequence_number"),
        ),
    )
    op.bulk_insert(
        fare_rules, [dict(zip(FARE_RULE_COLUMNS, rule, strict=True)) for rule in FARE_RULES]
    )
