from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vahini.domain.enums import CancelCause
from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.accounts import UserView
from vahini.schemas.base import Page
from vahini.schemas.fields import SearchQuery
from vahini.schemas.operations import (
    AccountFilter,
    AccountSummaryView,
    AccountView,
    SignInUnlockRequest,
    SuspensionRequest,
)
from vahini.schemas.rides import RideView
from vahini.services.accounts import sign_in
from vahini.services.operations import account_lookup, suspension
from vahini.services.rides import history

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/users")
async def search_accounts(
    context: AppContext,
    _operator: CurrentOperator,
    q: SearchQuery = "",
    account_filter: Annotated[AccountFilter, Query(alias="filter")] = "all",
    cursor: Cursor = None,
) -> Page[AccountSummaryView]:
    """`q` is part of a current or verified name, a phone number or a plate."""
    return await account_lookup.search_accounts(context, q, account_filter, cursor)


@router.get("/users/{user_id}")
async def get_account(
    context: AppContext, _operator: CurrentOperator, user_id: UUID
) -> AccountView:
    return await account_lookup.get_account(context, user_id)


@router.get("/users/{user_id}/rides")
async def list_account_rides(
    context: AppContext,
    operator: CurrentOperator,
    user_id: UUID,
    cancel_cause: Annotated[CancelCause | None, Query(alias="cancelCause")] = None,
    cursor: Cursor = None,
) -> Page[RideView]:
    return await history.list_account_rides(context, operator, user_id, cancel_cause, cursor)


@router.post("/users/{user_id}/suspension")
async def suspend_account(
    context: AppContext, operator: CurrentOperator, user_id: UUID, body: SuspensionRequest
) -> UserView:
    """Also upholds an automatic suspension, which ends its review."""
    return await suspension.suspend_account(context, operator, user_id, body.reason)


@router.delete("/users/{user_id}/suspension")
async def lift_suspension(
    context: AppContext,
    operator: CurrentOperator,
    user_id: UUID,
    body: SuspensionRequest | None = None,
) -> UserView:
    reason = body.reason if body else None
    return await suspension.unsuspend_account(context, operator, user_id, reason)


@router.post("/sign-in-unlocks", status_code=204)
async def unlock_sign_in(
    context: AppContext, operator: CurrentOperator, body: SignInUnlockRequest
) -> None:
    await sign_in.unlock_sign_in(context, operator, body.phone)
