"""Store incidents as timelines"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

# Who took and resolved an incident is only in the audit log. `step` orders simultaneous events.
INSERT_EVENTS = """
    WITH audited AS (
        SELECT incidents.id AS incident_id, action, operator_id AS actor_id, at
        FROM audit_entries JOIN incidents ON detail = 'incident_id=' || incidents.id
    ), events AS (
        SELECT gen_random_uuid() AS id, id AS incident_id, 1 AS step, created_at AS at,
            CASE WHEN incident_type IN ('sos', 'driver_felt_unsafe', 'different_driver') THEN 'raised'
                WHEN incident_type = 'signal_lost' THEN 'signal_lost'
                ELSE 'check_unanswered' END AS kind,
            CASE WHEN incident_type IN ('sos', 'driver_felt_unsafe', 'different_driver')
                THEN reporter_id END AS actor_id,
            NULL::uuid AS request_id, NULL AS text
        FROM incidents
        UNION ALL
        SELECT gen_random_uuid(), incident_id, 2, at, 'taken', actor_id, NULL, NULL
        FROM audited WHERE action = 'take_incident'
        UNION ALL
        SELECT id, incident_id, 3, at, 'note', author_id, request_id, text FROM incident_notes
        UNION ALL
        SELECT gen_random_uuid(), id, 4, marked_safe_at, 'marked_safe', reporter_id, NULL, NULL
        FROM incidents WHERE marked_safe_at IS NOT NULL
        UNION ALL
        SELECT gen_random_uuid(), incidents.id, 5, resolved_at, 'resolved', actor_id, NULL, NULL
        FROM incidents
        LEFT JOIN audited ON incident_id = incidents.id AND action = 'resolve_incident'
        WHERE resolved_at IS NOT NULL
    )
    INSERT INTO incident_events (
        id, incident_id, version, kind, at, actor_id, request_id, text,
        incident_type, ride_id, place_label, position
    )
    SELECT events.id, incident_id,
        row_number() OVER (PARTITION BY incident_id ORDER BY step > 1, at, step),
        kind, at, actor_id, request_id, text, incident_type, ride_id, place_label, reporter_position
    FROM events LEFT JOIN incidents ON incidents.id = incident_id AND step = 1
"""
FILL_INCIDENTS = """
    UPDATE incidents SET
        version = (SELECT max(version) FROM incident_events WHERE incident_id = incidents.id),
        alarm_version = 1,
        raised_at = created_at,
        received_at = created_at,
        reporter_position_at = CASE WHEN reporter_position IS NOT NULL THEN created_at END,
        was_raised_in_trip = EXISTS (
            SELECT FROM rides
            WHERE rides.id = ride_id AND in_trip_at <= incidents.created_at
                AND (safety_ends_at IS NULL OR incidents.created_at < safety_ends_at - interval '30 minutes')
        )
"""
FILL_SHARE_LINKS = """
    UPDATE share_links SET incident_id = (
        SELECT id FROM incidents
        WHERE ride_id = share_links.ride_id AND reporter_id = sharer_id AND incident_type = 'sos'
        ORDER BY created_at DESC LIMIT 1
    )
    WHERE purpose = 'sos'
"""


def upgrade() -> None:
    create_incident_events()
    required_columns: list[sa.Column[Any]] = [
        sa.Column("version", sa.Integer()),
        sa.Column("alarm_version", sa.Integer()),
        sa.Column("raised_at", sa.DateTime(timezone=True)),
        sa.Column("received_at", sa.DateTime(timezone=True)),
        sa.Column("was_raised_in_trip", sa.Boolean()),
    ]
    for column in required_columns:
        op.add_column("incidents", column)
    op.add_column("incidents", sa.Column("reporter_position_at", sa.DateTime(timezone=True)))
    op.add_column("share_links", sa.Column("incident_id", sa.Uuid(), sa.ForeignKey("incidents.id")))
    op.add_column("driver_profiles", sa.Column("went_offline_at", sa.DateTime(timezone=True)))

    op.execute(INSERT_EVENTS)
    op.execute(FILL_INCIDENTS)
    op.execute(FILL_SHARE_LINKS)

    for column in required_columns:
        op.alter_column("incidents", column.name, nullable=False)
    op.alter_column("incidents", "ride_id", nullable=True)
    op.alter_column("share_links", "ride_id", nullable=True)
    op.drop_table("incident_notes")


def create_incident_events() -> None:
    op.create_table(
        "incident_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("incident_id", sa.Uuid(), sa.ForeignKey("incidents.id"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("incident_type", sa.String(32)),
        sa.Column("ride_id", sa.Uuid(), sa.ForeignKey("rides.id")),
        sa.Column("place_label", sa.Text()),
        sa.Column("pressed_at", sa.DateTime(timezone=True)),
        sa.Column("position", postgresql.JSONB()),
        sa.Column("request_id", sa.Uuid()),
        sa.Column("text", sa.Text()),
        sa.UniqueConstraint("incident_id", "version"),
    )
    op.create_index("ix_incident_events_ride_id", "incident_events", ["ride_id"])
    op.create_index(
        "ix_incident_events_actor_id_pressed_at", "incident_events", ["actor_id", "pressed_at"]
    )
