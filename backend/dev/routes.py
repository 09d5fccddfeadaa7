"""Routes for tests and the preview. They bypass sign-in, so only this machine may call them."""

from ipaddress import ip_address
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from dev.accounts import create_account, waive_selfie
from dev.clock_jump import find_next_scheduled_ride, jump_to_dispatch
from dev.schemas import (
    AccountRequest,
    ClockAdvanceRequest,
    ClockJumpView,
    ClockView,
    FixedRouteRequest,
    PaymentOutcomeRequest,
    PhoneRequest,
    RideCodeView,
    SeedAccountView,
    SmsView,
)
from dev.seed import TEST_ACCOUNTS
from dev.simulation.passengers import book_ride_near_driver, schedule_ride_near_driver
from vahini.errors import ForbiddenError, NotFoundError
from vahini.models.ride import Ride
from vahini.routers.dependencies import AppContext, CurrentDriver, CurrentUser
from vahini.schemas.accounts import SessionView
from vahini.services.accounts.profiles import find_user_by_phone
from vahini.services.accounts.sessions import create_session


async def require_loopback(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("/dev routes answer loopback callers only")


router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback)], include_in_schema=False)


@router.post("/accounts")
async def create_dev_account(context: AppContext, body: AccountRequest) -> SessionView:
    return await create_account(
        context, body.role, name=body.name, ride_type=body.ride_type, verification=body.verification
    )


@router.get("/test-accounts")
async def list_test_accounts() -> list[SeedAccountView]:
    return [SeedAccountView.model_validate(account) for account in TEST_ACCOUNTS]


@router.post("/sessions")
async def create_dev_session(context: AppContext, body: PhoneRequest) -> SessionView:
    async with context.begin_transaction() as session:
        user = await find_user_by_phone(session, body.phone)
        token = create_session(context, session, body.phone)
    if user is not None and any(account.phone == user.phone for account in TEST_ACCOUNTS):
        await waive_selfie(context, user.id)
    return SessionView(token=token, user=user)


@router.get("/sms")
async def list_sms(context: AppContext, query: Annotated[PhoneRequest, Query()]) -> list[SmsView]:
    texts = context.adapters.sms_sender.texts_by_phone[query.phone]
    return [SmsView(text=text) for text in reversed(texts)]


@router.post("/clock/advance")
async def advance_clock(
    context: AppContext, request: Request, body: ClockAdvanceRequest
) -> ClockView:
    context.adapters.clock.advance_time(body.seconds)
    await request.app.state.job_runner.run_all_jobs()
    return ClockView(now=context.get_now())


@router.get("/clock/jump")
async def get_clock_jump(context: AppContext, user: CurrentUser) -> ClockJumpView:
    return ClockJumpView(is_available=await find_next_scheduled_ride(context, user) is not None)


@router.post("/clock/jump")
async def jump_clock(context: AppContext, request: Request, user: CurrentUser) -> ClockView:
    await jump_to_dispatch(context, request.app.state.job_runner, user)
    return ClockView(now=context.get_now())


@router.put("/payment-outcome", status_code=204)
async def set_payment_outcome(context: AppContext, body: PaymentOutcomeRequest) -> None:
    await context.adapters.payment_gateway.set_outcome(body.outcome)


@router.put("/fixed-route", status_code=204)
async def fix_route(context: AppContext, body: FixedRouteRequest) -> None:
    context.adapters.route_planner.fix_route(
        body.pickup.point, body.drop.point, body.distance_m, body.duration_s
    )


@router.post("/ride-requests")
async def request_ride(context: AppContext, driver: CurrentDriver) -> RideCodeView:
    ride = await book_ride_near_driver(context, driver)
    return RideCodeView(ride_id=ride.id, code=ride.code)


@router.post("/scheduled-ride-requests", status_code=204)
async def request_scheduled_ride(context: AppContext, driver: CurrentDriver) -> None:
    await schedule_ride_near_driver(context, driver)


@router.get("/rides/{ride_id}/code")
async def get_ride_code(context: AppContext, ride_id: UUID) -> RideCodeView:
    async with context.begin_transaction() as session:
        ride = await session.get(Ride, ride_id)
    if ride is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return RideCodeView(ride_id=ride.id, code=ride.code)
