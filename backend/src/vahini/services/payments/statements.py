"""A driver's ledger lines, newest first, each with the balance after it."""

from decimal import Decimal
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Select, Text, bindparam, func, literal, select, tuple_

from vahini.models.account import User
from vahini.models.payment import BALANCE_CHANGE, Earning
from vahini.models.ride import Ride
from vahini.schemas.base import Page
from vahini.schemas.earnings import StatementLineView
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.payments.ledger_totals import BALANCE, BALANCE_QUERY

SORT_COLUMNS = (Earning.at, Earning.line_number)
IS_OWN_LINE = Earning.driver_id == bindparam("driver_id")
CURRENT_BALANCE = (
    BALANCE_QUERY.with_only_columns(BALANCE)
    .where(User.id == bindparam("driver_id"))
    .scalar_subquery()
)


async def list_statement_lines(
    context: Context, driver_id: UUID, cursor: str | None
) -> Page[StatementLineView]:
    async with context.open_autocommit_session() as session:
        rows = (await session.execute(_select_page(cursor), {"driver_id": driver_id})).all()
    return build_page(rows, SORT_COLUMNS, StatementLineView.model_validate)


@lru_cache(maxsize=8)
def _select_page(cursor: str | None) -> Select[*tuple[Any, ...]]:
    """One statement, so that the lines and their balances come from one snapshot."""
    lines = select(Earning, BALANCE_CHANGE.label("balance_change")).where(IS_OWN_LINE)
    page = limit_to_page(lines, SORT_COLUMNS, cursor, oldest_first=False).cte()
    return (
        select(
            page,
            _build_balance_expression(page).label("balance"),
            Ride.pickup.op("->>", return_type=Text)(literal("area")).label("pickup_area"),
            Ride.drop.op("->>", return_type=Text)(literal("area")).label("drop_area"),
        )
        .outerjoin_from(page, Ride, Ride.id == page.c.ride_id)
        .order_by(page.c.at.desc(), page.c.line_number.desc())
    )


def _build_balance_expression(page: CTE) -> ColumnElement[Decimal]:
    """The current balance less every newer line, on the preceding pages and on `page`."""
    newest_first = (page.c.at.desc(), page.c.line_number.desc())
    first_key = select(page.c.at, page.c.line_number).order_by(*newest_first).limit(1)
    preceding_pages_sum = select(func.coalesce(func.sum(BALANCE_CHANGE), 0)).where(
        IS_OWN_LINE, tuple_(*SORT_COLUMNS) > first_key.correlate(None).scalar_subquery()
    )
    sum_through_line = func.sum(page.c.balance_change).over(order_by=newest_first)
    newer_sum = preceding_pages_sum.scalar_subquery() + sum_through_line - page.c.balance_change
    return CURRENT_BALANCE - newer_sum
