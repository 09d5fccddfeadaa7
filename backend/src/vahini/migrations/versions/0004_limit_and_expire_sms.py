"""Limit and expire SMS"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "sms_recipients",
        sa.Column("sender_phone", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sos_incident_id", sa.Uuid()),
        sa.Column("sos_sent_at", sa.DateTime(timezone=True)),
        sa.Column("sos_update_key", sa.Text()),
        sa.Column("leased_until", sa.DateTime(timezone=True)),
        sa.PrimaryKeyConstraint("sender_phone", "phone", name=op.f("pk_sms_recipients")),
    )
    op.alter_column("outbox_messages", "incident_id", new_column_name="subject_id")
    op.add_column("outbox_messages", sa.Column("subject_key", sa.Text()))
    op.add_column("outbox_messages", sa.Column("sender_phone", sa.Text()))
    op.execute(
        "UPDATE outbox_messages SET subject_key = 'sos_to_contact' WHERE subject_id IS NOT NULL"
    )
    # Only texts to contacts hold a link, and the page has moved.
    op.execute("""
        UPDATE outbox_messages AS message
        SET sender_phone = users.phone, text = replace(message.text, '/trip/', '/trip?t=')
        FROM users
        WHERE users.id = message.user_id AND users.phone <> message.phone
    """)
    # An expired text used to leave its SOS "queued".
    op.execute("""
        UPDATE incidents SET contact_alert_status = 'failed'
        WHERE contact_alert_status = 'queued'
          AND NOT EXISTS (SELECT FROM outbox_messages WHERE subject_id = incidents.id)
    """)
    op.execute(
        "UPDATE users SET shares_night_trips = false"
        " WHERE shares_night_trips AND emergency_contact_phone IS NULL"
    )
