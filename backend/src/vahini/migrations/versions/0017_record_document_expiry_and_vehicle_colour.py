"""Record document expiry and vehicle colour"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0017"
down_revision = "0016"

SET_APPROVAL_TIMES = """
    UPDATE driver_profiles SET approved_at = (
        SELECT max(at) FROM audit_entries
        WHERE action = 'approve_driver' AND audit_entries.user_id = driver_profiles.user_id
    )"""


def upgrade() -> None:
    for column in (
        sa.Column("approved_at", sa.DateTime(timezone=True)),
        sa.Column("checked_in_at", sa.DateTime(timezone=True)),
        sa.Column("is_check_in_confirmed", sa.Boolean(), nullable=False, server_default="false"),
        sa.Column("selfie_valid_until", sa.DateTime(timezone=True)),
        sa.Column("licence_valid_until", sa.Date()),
        sa.Column("insurance_valid_until", sa.Date()),
        sa.Column("police_check_valid_until", sa.Date()),
        sa.Column("documents_expire_at", sa.DateTime(timezone=True)),
        sa.Column("reminder_times", JSONB(), nullable=False, server_default="{}"),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True)),
    ):
        op.add_column("driver_profiles", column)
    op.execute(SET_APPROVAL_TIMES)
    op.create_index("ix_driver_profiles_next_reminder_at", "driver_profiles", ["next_reminder_at"])
    op.add_column("vehicles", sa.Column("colour", sa.String(32)))
    op.add_column("rides", sa.Column("vehicle_colour", sa.String(32)))
    op.create_table(
        "document_renewals",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("driver_id", sa.Uuid(), sa.ForeignKey("driver_profiles.user_id"), nullable=False),
        sa.Column("document", sa.String(32), nullable=False),
        sa.Column("photo_path", sa.Text(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reason", sa.Text()),
    )
    op.create_index("ix_document_renewals_driver_id", "document_renewals", ["driver_id"])
    op.create_index("ix_document_renewals_status", "document_renewals", ["status"])
