"""Keeps a total of each driver's ledger, so that a balance does not read every line.

A balance is the total plus the lines that are not in it yet, read in one statement. It is exact
whenever the job last ran, and a payment neither writes nor locks the total.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import EarningKind
from vahini.models.account import User
from vahini.models.payment import BALANCE_CHANGE, EARNING_IS_NEW, Earning, LedgerTotal
from vahini.services.common.context import Context

# Per run. Shutdown waits for a running job, so a backlog is left to later runs.
BATCH_SIZE = 10_000

LINE_SUMS = (
    func.coalesce(func.sum(BALANCE_CHANGE), 0).label("balance"),
    func.max(Earning.at).filter(Earning.kind == EarningKind.SETTLEMENT).label("last_settled_at"),
)
NEW_LINE_SUMS = select(*LINE_SUMS).where(Earning.driver_id == User.id, EARNING_IS_NEW).lateral()

BALANCE = func.coalesce(LedgerTotal.balance, 0) + NEW_LINE_SUMS.c.balance
LAST_SETTLED_AT = func.greatest(LedgerTotal.last_settled_at, NEW_LINE_SUMS.c.last_settled_at)
# One row per user.
BALANCE_QUERY = (
    select(BALANCE.label("balance"), LAST_SETTLED_AT.label("last_settled_at"))
    .select_from(User)
    .outerjoin(LedgerTotal, LedgerTotal.driver_id == User.id)
    .join(NEW_LINE_SUMS, true())
)


async def total_new_lines(context: Context) -> None:
    async with context.begin_transaction() as session:
        if line_ids := await _claim_new_lines(session):
            await _add_to_totals(session, line_ids)


async def _claim_new_lines(session: AsyncSession) -> Sequence[UUID]:
    """Skips the lines that another worker has claimed, so that each is added once."""
    new_lines = (
        select(Earning.id)
        .where(EARNING_IS_NEW)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .cte()
    )
    statement = update(Earning).where(Earning.id == new_lines.c.id).values(is_in_total=True)
    connection = await session.connection()
    return (await connection.scalars(statement.returning(Earning.id))).all()


async def _add_to_totals(session: AsyncSession, line_ids: Sequence[UUID]) -> None:
    sums = (
        select(Earning.driver_id, *LINE_SUMS)
        .where(Earning.id.in_(line_ids))
        .group_by(Earning.driver_id)
        # Two workers then lock their totals in the same order.
        .order_by(Earning.driver_id)
    )
    statement = insert(LedgerTotal).from_select(sums.selected_columns.keys(), sums)
    added = statement.excluded
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[LedgerTotal.driver_id],
            set_={
                "balance": LedgerTotal.balance + added.balance,
                "last_settled_at": func.greatest(
                    LedgerTotal.last_settled_at, added.last_settled_at
                ),
            },
        )
    )
