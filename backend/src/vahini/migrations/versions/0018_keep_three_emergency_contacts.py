"""Keep three emergency contacts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0018"
down_revision = "0017"

# The contact can have changed since the press, so the number that was texted takes precedence.
COPY_OPEN_ALERTS = """
    WITH alerts AS (
        SELECT incidents.id, coalesce(
            (SELECT phone FROM outbox_messages
                WHERE subject_key = 'sos_to_contact' AND subject_id = incidents.id
                ORDER BY created_at DESC LIMIT 1),
            (SELECT phone FROM sms_recipients WHERE sos_incident_id = incidents.id
                ORDER BY sos_sent_at DESC LIMIT 1),
            CASE WHEN is_raised_by_guest THEN users.phone ELSE emergency_contact_phone END
        ) AS phone
        FROM incidents JOIN users ON users.id = reporter_id
        WHERE resolved_at IS NULL AND contact_alert_status != 'no_contact'
    )
    UPDATE incidents SET contact_alerts = jsonb_build_array(jsonb_build_object(
        'name', CASE alerts.phone
            WHEN emergency_contact_phone THEN emergency_contact_name
            WHEN users.phone THEN users.name END,
        'phone', alerts.phone,
        'status', contact_alert_status
    ))
    FROM alerts, users
    WHERE alerts.id = incidents.id AND users.id = reporter_id AND alerts.phone IS NOT NULL
"""
# Covers the night trips whose "Reached safely?" is still to be answered.
COPY_NIGHT_RECIPIENTS = """
    INSERT INTO sms_recipients (sender_phone, phone, last_attempt_at, night_ride_id)
    SELECT DISTINCT ON (users.phone) users.phone, emergency_contact_phone, in_trip_at, rides.id
    FROM rides JOIN users ON users.id = passenger_id
    WHERE is_night_shared AND emergency_contact_phone IS NOT NULL AND (
        rides.status = 'in_trip'
        OR rides.id IN (SELECT ride_id FROM safety_checks WHERE answered_at IS NULL)
    )
    ORDER BY users.phone, in_trip_at DESC
    ON CONFLICT (sender_phone, phone) DO UPDATE SET night_ride_id = excluded.night_ride_id
"""
MOVE_CONTACTS = """
    UPDATE users SET emergency_contact_name = NULL,
        emergency_contacts = jsonb_build_array(jsonb_build_object(
            'name', emergency_contact_name,
            'phone', emergency_contact_phone,
            'shares_night_trips', shares_night_trips
        ))
    WHERE emergency_contact_phone IS NOT NULL
"""


def upgrade() -> None:
    for table, column in (("users", "emergency_contacts"), ("incidents", "contact_alerts")):
        op.add_column(
            table, sa.Column(column, postgresql.JSONB(), server_default="[]", nullable=False)
        )
    op.add_column("sms_recipients", sa.Column("night_ride_id", sa.Uuid(), nullable=True))
    op.execute(COPY_OPEN_ALERTS)
    op.execute(COPY_NIGHT_RECIPIENTS)
    op.execute(MOVE_CONTACTS)
    op.alter_column("users", "emergency_contact_name", new_column_name="pending_contact_name")
    op.drop_column("users", "emergency_contact_phone")
    op.drop_column("users", "shares_night_trips")
