"""Index rides and audit entries by time"""

from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.create_index(op.f("ix_rides_requested_at"), "rides", ["requested_at"])
    op.create_index(op.f("ix_audit_entries_at"), "audit_entries", ["at"])
