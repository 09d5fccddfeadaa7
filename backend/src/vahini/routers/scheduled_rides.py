from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentPassenger, Cursor
from vahini.schemas.base import Page
from vahini.schemas.scheduling import (
    RegularDriverRequest,
    RegularDriverView,
    ScheduledRideRequest,
    ScheduledRideView,
)
from vahini.services.scheduling import booking, cancellation, regular_drivers, views

router = APIRouter(tags=["scheduled rides"])


@router.post("/scheduled-rides")
async def schedule_ride(
    context: AppContext, passenger: CurrentPassenger, body: ScheduledRideRequest
) -> ScheduledRideView:
    return await booking.schedule_ride(context, passenger, body)


@router.get("/scheduled-rides")
async def list_upcoming_rides(
    context: AppContext, passenger: CurrentPassenger, cursor: Cursor = None
) -> Page[ScheduledRideView]:
    return await views.list_upcoming_rides(context, passenger, cursor)


@router.get("/scheduled-rides/{scheduled_ride_id}")
async def get_scheduled_ride(
    context: AppContext, passenger: CurrentPassenger, scheduled_ride_id: UUID
) -> ScheduledRideView:
    return await views.get_scheduled_ride(context, passenger, scheduled_ride_id)


@router.delete("/scheduled-rides/{scheduled_ride_id}")
async def cancel_scheduled_ride(
    context: AppContext, passenger: CurrentPassenger, scheduled_ride_id: UUID
) -> ScheduledRideView:
    return await cancellation.cancel_scheduled_ride(context, passenger, scheduled_ride_id)


@router.delete("/ride-series/{series_id}", status_code=204)
async def end_ride_series(
    context: AppContext, passenger: CurrentPassenger, series_id: UUID
) -> None:
    await cancellation.end_own_series(context, passenger, series_id)


@router.get("/me/regular-drivers")
async def list_regular_drivers(
    context: AppContext, passenger: CurrentPassenger
) -> list[RegularDriverView]:
    return await regular_drivers.list_regular_drivers(context, passenger)


@router.post("/me/regular-drivers")
async def add_regular_driver(
    context: AppContext, passenger: CurrentPassenger, body: RegularDriverRequest
) -> RegularDriverView:
    return await regular_drivers.add_regular_driver(context, passenger, body.ride_id)


@router.delete("/me/regular-drivers/{driver_id}", status_code=204)
async def remove_regular_driver(
    context: AppContext, passenger: CurrentPassenger, driver_id: UUID
) -> None:
    await regular_drivers.remove_regular_driver(context, passenger, driver_id)
