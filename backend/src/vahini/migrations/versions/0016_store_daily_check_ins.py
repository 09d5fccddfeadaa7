"""Store daily check-ins"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "driver_id",
            sa.Uuid(),
            sa.ForeignKey("driver_profiles.user_id"),
            nullable=False,
            index=True,
        ),
        sa.Column("photo_path", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("is_match", sa.Boolean()),
        sa.Column("incident_id", sa.Uuid(), sa.ForeignKey("incidents.id")),
    )
    op.create_index(
        "ix_check_ins_pending", "check_ins", ["taken_at"], postgresql_where="is_match IS NULL"
    )
    op.create_table(
        "replaced_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
    )
