from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentDriver, Cursor
from vahini.schemas.base import Page
from vahini.schemas.reservations import DriverScheduledRideView
from vahini.services.scheduling import reservations

router = APIRouter(prefix="/driver/scheduled-rides", tags=["driver"])


@router.get("")
async def list_driver_scheduled_rides(
    context: AppContext, driver: CurrentDriver, reserved: bool | None = None, cursor: Cursor = None
) -> Page[DriverScheduledRideView]:
    """The open rides and the driver's reservations, soonest first. `reserved` selects one kind."""
    return await reservations.list_driver_rides(context, driver, cursor, is_reserved=reserved)


@router.put("/{scheduled_ride_id}/reservation")
async def reserve_ride(
    context: AppContext, driver: CurrentDriver, scheduled_ride_id: UUID
) -> DriverScheduledRideView:
    return await reservations.reserve_ride(context, driver, scheduled_ride_id)


@router.delete("/{scheduled_ride_id}/reservation", status_code=204)
async def withdraw_reservation(
    context: AppContext, driver: CurrentDriver, scheduled_ride_id: UUID
) -> None:
    await reservations.withdraw_reservation(context, driver, scheduled_ride_id)
