"""A driver's balance with the operator, which is the sum of the ledger, and its settlements."""

from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import EarningKind, NoticeKind
from vahini.errors import InvalidInputError, NotFoundError, WrongStateError
from vahini.models.account import User
from vahini.models.driver import USER_IS_DRIVER
from vahini.models.message import Notice
from vahini.models.payment import Earning
from vahini.realtime.publisher import publish_change
from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Page
from vahini.schemas.earnings import BalanceView, SettlementRequest
from vahini.schemas.events import Topic
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.notifications.notices import add_notice
from vahini.services.payments.ledger_totals import BALANCE, BALANCE_QUERY

BalanceRow = Row[*tuple[Any, ...]]

DRIVER_BALANCE_QUERY = BALANCE_QUERY.add_columns(
    User.id, User.name, User.role, User.status, User.created_at
).where(USER_IS_DRIVER)


async def list_balances(context: Context, cursor: str | None) -> Page[BalanceView]:
    sort_columns = (User.created_at, User.id)
    query = DRIVER_BALANCE_QUERY.where(BALANCE != 0)
    query = limit_to_page(query, sort_columns, cursor, oldest_first=True)
    async with context.open_autocommit_session() as session:
        return build_page((await session.execute(query)).all(), sort_columns, _build_balance_view)


async def get_balance(context: Context, driver_id: UUID) -> BalanceView:
    async with context.open_autocommit_session() as session:
        return _build_balance_view(await _load_balance_row(session, driver_id))


async def _load_balance_row(session: AsyncSession, driver_id: UUID) -> BalanceRow:
    query = DRIVER_BALANCE_QUERY.where(User.id == driver_id)
    row = (await session.execute(query)).one_or_none()
    if row is None:
        raise NotFoundError(f"driver_id={driver_id} was not found")
    return row


def _build_balance_view(row: BalanceRow) -> BalanceView:
    return BalanceView(
        driver=PersonView.model_validate(row),
        balance=row.balance,
        last_settled_at=row.last_settled_at,
    )


async def record_settlement(
    context: Context, operator: User, driver_id: UUID, request: SettlementRequest
) -> BalanceView:
    async with context.begin_transaction() as session:
        driver = await _lock_driver(session, driver_id)
        if not await _is_settlement_recorded(session, driver_id, request):
            if not request.allows_overpayment:
                row = await _load_balance_row(session, driver_id)
                _check_within_balance(request.amount, row.balance)
            _add_settlement(session, driver, request, context.get_now())
            detail = f"amount={request.amount}"
            record_operator_action(
                context, session, operator, "record_settlement", driver_id, detail
            )
        return _build_balance_view(await _load_balance_row(session, driver_id))


async def _lock_driver(session: AsyncSession, driver_id: UUID) -> User:
    query = select(User).where(User.id == driver_id, USER_IS_DRIVER)
    driver = await session.scalar(query.with_for_update(key_share=True))
    if driver is None:
        raise NotFoundError(f"driver_id={driver_id} was not found")
    return driver


async def _is_settlement_recorded(
    session: AsyncSession, driver_id: UUID, request: SettlementRequest
) -> bool:
    recorded_amount = await session.scalar(
        select(-Earning.amount).where(
            Earning.driver_id == driver_id, Earning.request_id == request.request_id
        )
    )
    if recorded_amount not in (None, request.amount):
        raise InvalidInputError(
            f"requestId={request.request_id} was recorded with amount={recorded_amount}"
        )
    return recorded_amount is not None


def _check_within_balance(amount: Decimal, balance: Decimal) -> None:
    if not (0 < amount <= balance or balance <= amount < 0):
        raise WrongStateError(
            f"amount={amount} is not between 0 and balance={balance}", balance=float(balance)
        )


def _add_settlement(
    session: AsyncSession, driver: User, request: SettlementRequest, now: datetime
) -> None:
    """An erased driver gets neither a stored reference nor a notice."""
    line = Earning(
        driver_id=driver.id,
        kind=EarningKind.SETTLEMENT,
        amount=-request.amount,
        request_id=request.request_id,
        at=now,
    )
    session.add(line)
    if driver.erased_at is None:
        line.reference = request.reference
        notice = Notice(
            user_id=driver.id,
            kind=NoticeKind.SETTLEMENT_RECORDED,
            amount=request.amount,
            reason=request.reference,
            created_at=now,
        )
        add_notice(session, notice)
        publish_change(session, driver.id, Topic.DRIVER)
