"""Record notice subjects and completions by operations"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

# A released notice shares only its time with its application or report. It gets no subject if
# that time is ambiguous, or if a later submission has replaced it.
SET_NOTICE_SUBJECTS = """
    UPDATE notices SET subject_user_id = subjects.user_ids[1]
    FROM (
        SELECT 'driver_applied' AS kind, submitted_at AS at, array_agg(user_id) AS user_ids
        FROM driver_profiles GROUP BY submitted_at
        UNION ALL
        SELECT 'report_filed', created_at, array_agg(DISTINCT reported_user_id)
        FROM reports GROUP BY created_at
    ) AS subjects
    WHERE notices.kind::text = subjects.kind AND notices.created_at = subjects.at
        AND cardinality(subjects.user_ids) = 1
"""


def upgrade() -> None:
    op.add_column("notices", sa.Column("subject_user_id", sa.Uuid(), nullable=True))
    op.execute(SET_NOTICE_SUBJECTS)
    op.add_column(
        "rides",
        sa.Column(
            "is_completed_by_operations", sa.Boolean(), server_default="false", nullable=False
        ),
    )
