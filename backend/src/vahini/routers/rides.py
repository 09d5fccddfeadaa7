from uuid import UUID

from fastapi import APIRouter

from vahini.domain.ride_status import RideStatus
from vahini.routers.dependencies import (
    AppContext,
    CurrentDriver,
    CurrentParticipant,
    CurrentPassenger,
    CurrentUser,
    Cursor,
)
from vahini.routers.responses import PrivateImageResponse
from vahini.schemas.history import HistoryPage
from vahini.schemas.pings import Ping
from vahini.schemas.rides import (
    ArrivalRequest,
    BookingRequest,
    CancellationRequest,
    DestinationChangeRequest,
    DestinationQuoteRequest,
    DestinationQuoteView,
    RatingRequest,
    RideView,
    TripCompletionRequest,
    TripStartRequest,
)
from vahini.schemas.support import ReportRequest, ReportView
from vahini.services.ride_flow import booking, cancellation, destination, trip_steps
from vahini.services.rides import details, history, ratings
from vahini.services.support import reports

router = APIRouter(prefix="/rides", tags=["rides"])


@router.post("")
async def book_ride(
    context: AppContext, passenger: CurrentPassenger, body: BookingRequest
) -> RideView:
    return await booking.book_ride(context, passenger, body)


@router.get("")
async def list_rides(
    context: AppContext,
    user: CurrentParticipant,
    status: RideStatus | None = None,
    cursor: Cursor = None,
    *,
    summary: bool = False,
) -> HistoryPage:
    """Items are RideView, unless `summary` is true and the ride is not under collection."""
    if summary:
        return await history.list_ride_summaries(context, user, status, cursor)
    return HistoryPage.model_validate(await history.list_rides(context, user, status, cursor))


@router.get("/current")
async def find_current_ride(context: AppContext, user: CurrentUser) -> RideView | None:
    return await details.find_current_ride(context, user)


@router.get("/{ride_id}")
async def get_ride(context: AppContext, user: CurrentUser, ride_id: UUID) -> RideView:
    return await details.get_ride(context, user, ride_id)


@router.get("/{ride_id}/driver-photo", response_class=PrivateImageResponse)
async def get_driver_photo(
    context: AppContext, user: CurrentUser, ride_id: UUID
) -> PrivateImageResponse:
    return PrivateImageResponse(await details.read_driver_photo(context, user, ride_id))


@router.post("/{ride_id}/arrive")
async def mark_arrived(
    context: AppContext, driver: CurrentDriver, ride_id: UUID, body: ArrivalRequest | None = None
) -> RideView:
    return await trip_steps.mark_arrived(context, driver, ride_id, body or ArrivalRequest())


@router.post("/{ride_id}/start")
async def start_trip(
    context: AppContext, driver: CurrentDriver, ride_id: UUID, body: TripStartRequest
) -> RideView:
    return await trip_steps.start_trip(context, driver, ride_id, body.code)


@router.post("/{ride_id}/complete")
async def complete_trip(
    context: AppContext,
    driver: CurrentDriver,
    ride_id: UUID,
    body: TripCompletionRequest | None = None,
) -> RideView:
    return await trip_steps.complete_trip(context, driver, ride_id, body or TripCompletionRequest())


@router.put("/{ride_id}/passenger-position", status_code=204)
async def report_passenger_position(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID, body: Ping
) -> None:
    """Used only for prices while the driver's phone is silent. No response contains it."""
    await trip_steps.report_passenger_position(context, passenger, ride_id, body)


@router.post("/{ride_id}/cancel")
async def cancel_ride(
    context: AppContext, user: CurrentUser, ride_id: UUID, body: CancellationRequest | None = None
) -> RideView:
    """The passenger, the driver and operations all cancel here."""
    return await cancellation.cancel_on_request(
        context, user, ride_id, body or CancellationRequest()
    )


@router.post("/{ride_id}/destination-quotes")
async def quote_destination(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID, body: DestinationQuoteRequest
) -> DestinationQuoteView:
    return await destination.quote_destination(context, passenger, ride_id, body)


@router.put("/{ride_id}/destination")
async def change_destination(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID, body: DestinationChangeRequest
) -> RideView:
    return await destination.change_destination(context, passenger, ride_id, body.quote_id)


@router.put("/{ride_id}/rating")
async def rate_ride(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID, body: RatingRequest
) -> RideView:
    return await ratings.rate_ride(context, passenger, ride_id, body)


@router.post("/{ride_id}/reports")
async def file_report(
    context: AppContext, user: CurrentParticipant, ride_id: UUID, body: ReportRequest
) -> ReportView:
    return await reports.file_report(context, user, ride_id, body)
