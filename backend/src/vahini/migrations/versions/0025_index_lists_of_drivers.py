"""Index lists of drivers"""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.create_index(
        "ix_users_drivers",
        "users",
        ["created_at", "id"],
        postgresql_where=sa.text("role IN ('driver')"),
    )
    op.create_index(
        "ix_driver_profiles_online_first",
        "driver_profiles",
        [sa.text("online DESC"), "verified_name", "user_id"],
    )
    for column in ("licence_valid_until", "insurance_valid_until", "police_check_valid_until"):
        op.create_index(f"ix_driver_profiles_{column}", "driver_profiles", [column])
