"""Record disputes and refund references"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

MARK_FIRST_ATTEMPTS = """
UPDATE payments SET is_first_attempt = true WHERE id IN (
    SELECT DISTINCT ON (payments.ride_id) payments.id
    FROM payments JOIN rides ON rides.id = payments.ride_id
    WHERE rides.collection_due_at IS NOT NULL
    ORDER BY payments.ride_id, payments.created_at, payments.is_current
)
"""
WAIVE_FEES_INSIDE_WAIVED_TOTALS = """
WITH RECURSIVE waived AS (
    SELECT id, ride_id FROM pending_fees WHERE status = 'waived'
    UNION
    SELECT fee.id, fee.ride_id
    FROM pending_fees fee JOIN waived ON fee.settled_on_ride_id = waived.ride_id
)
UPDATE pending_fees SET status = 'waived' WHERE status <> 'waived' AND id IN (SELECT id FROM waived)
"""
HOLD_DISPUTED_FEES = """
UPDATE pending_fees SET is_held = true
WHERE status <> 'waived' AND dispute_ticket_id IN (SELECT id FROM tickets WHERE status = 'open')
"""
# A waived or held fee leaves every unpaid total that includes it, at any depth.
LOWER_UNPAID_TOTALS = (
    """
    CREATE TEMPORARY TABLE detached_fees AS
    SELECT id, amount, coalesce(settled_on_ride_id, reserved_by_ride_id) AS carrying_ride_id
    FROM pending_fees fee
    WHERE (status = 'waived' OR is_held) AND paid_at IS NULL
        AND coalesce(settled_on_ride_id, reserved_by_ride_id) IS NOT NULL
        AND NOT EXISTS (
            SELECT FROM pending_fees total
            WHERE total.ride_id = fee.settled_on_ride_id AND total.status = 'waived'
        )
    """,
    """
    UPDATE pending_fees
    SET settled_on_ride_id = NULL, reserved_by_ride_id = NULL,
        status = CASE WHEN is_held THEN 'open' ELSE status END
    WHERE id IN (SELECT id FROM detached_fees)
    """,
    """
    CREATE TEMPORARY TABLE reductions AS
    WITH RECURSIVE parts AS (
        SELECT carrying_ride_id AS ride_id, amount FROM detached_fees
        UNION ALL
        SELECT coalesce(fee.settled_on_ride_id, fee.reserved_by_ride_id), parts.amount
        FROM parts JOIN pending_fees fee ON fee.ride_id = parts.ride_id
    )
    SELECT ride_id, sum(amount) AS amount FROM parts GROUP BY ride_id
    """,
    """
    UPDATE rides
    SET carried_fee = carried_fee - reductions.amount, version = version + 1,
        carried_fee_since = (
            SELECT min(created_at) FROM pending_fees
            WHERE settled_on_ride_id = rides.id OR reserved_by_ride_id = rides.id
        )
    FROM reductions WHERE reductions.ride_id = rides.id
    """,
    """
    UPDATE pending_fees SET amount = pending_fees.amount - reductions.amount
    FROM reductions WHERE reductions.ride_id = pending_fees.ride_id
    """,
    """
    UPDATE payments SET status = 'failed'
    WHERE status = 'pending' AND expires_at IS NOT NULL
        AND ride_id IN (SELECT ride_id FROM reductions)
    """,
    """
    UPDATE payments SET amount = payments.amount - reductions.amount
    FROM reductions WHERE reductions.ride_id = payments.ride_id AND status = 'pending'
    """,
    "DROP TABLE detached_fees, reductions",
)
RECLASSIFY_LATE_FARES = """
UPDATE earnings SET kind = 'late_fare'
WHERE kind = 'fee_credited'
    AND ride_id IN (SELECT ride_id FROM pending_fees WHERE kind = 'unpaid_ride')
"""
RECLASSIFY_LATE_FARE_NOTICES = """
UPDATE notices SET kind = 'fare_credited'
WHERE kind = 'fee_credited'
    AND ride_id IN (SELECT ride_id FROM pending_fees WHERE kind = 'unpaid_ride')
"""
# Of the rides that carried a fee in turn, only the last has a paid current payment.
LINK_REFUNDS_TO_PAYMENTS = """
WITH RECURSIVE carriers AS (
    SELECT id AS refund_id, ride_id FROM refunds WHERE payment_id IS NULL
    UNION ALL
    SELECT carriers.refund_id, fee.settled_on_ride_id
    FROM carriers JOIN pending_fees fee ON fee.ride_id = carriers.ride_id
)
UPDATE refunds SET payment_id = payments.id, provider_ref = payments.provider_ref
FROM carriers JOIN payments ON payments.ride_id = carriers.ride_id
WHERE carriers.refund_id = refunds.id AND payments.is_current AND payments.paid_at IS NOT NULL
"""
MARK_REFUNDED_PAYMENTS = """
UPDATE payments SET status = 'refunded'
FROM (
    SELECT payment_id, sum(amount) AS amount FROM refunds
    WHERE refunded_at IS NOT NULL GROUP BY payment_id
) sent
WHERE sent.payment_id = payments.id AND sent.amount >= payments.amount
"""


def upgrade() -> None:
    for table_name, column_name in (("payments", "is_first_attempt"), ("pending_fees", "is_held")):
        op.add_column(
            table_name, sa.Column(column_name, sa.Boolean(), nullable=False, server_default="false")
        )
    op.add_column("payments", sa.Column("checkout_id", sa.Uuid(), sa.ForeignKey("payments.id")))
    op.add_column("refunds", sa.Column("bank_reference", sa.Text()))
    op.drop_constraint("uq_refunds_payment_id", "refunds")
    op.create_index("ix_refunds_payment_id", "refunds", ["payment_id"])
    op.create_index("ix_refunds_ride_id", "refunds", ["ride_id"])

    for statement in (
        MARK_FIRST_ATTEMPTS,
        WAIVE_FEES_INSIDE_WAIVED_TOTALS,
        HOLD_DISPUTED_FEES,
        *LOWER_UNPAID_TOTALS,
        RECLASSIFY_LATE_FARES,
        RECLASSIFY_LATE_FARE_NOTICES,
        LINK_REFUNDS_TO_PAYMENTS,
        MARK_REFUNDED_PAYMENTS,
    ):
        op.execute(statement)
