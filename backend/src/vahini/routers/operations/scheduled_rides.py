from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.reservations import (
    DriverAssignmentRequest,
    DriverCandidateView,
    OperationsScheduledRideView,
)
from vahini.services.scheduling import assignment

router = APIRouter(prefix="/ops/scheduled-rides", tags=["operations"])


@router.get("")
async def list_pending_rides(
    context: AppContext, _operator: CurrentOperator, cursor: Cursor = None
) -> Page[OperationsScheduledRideView]:
    """Unreserved rides come first, then the soonest."""
    return await assignment.list_pending_rides(context, cursor)


@router.get("/{scheduled_ride_id}/candidates")
async def list_driver_candidates(
    context: AppContext, _operator: CurrentOperator, scheduled_ride_id: UUID
) -> list[DriverCandidateView]:
    """The eligible drivers without an overlapping reservation, online ones first."""
    return await assignment.list_driver_candidates(context, scheduled_ride_id)


@router.put("/{scheduled_ride_id}/driver")
async def assign_driver(
    context: AppContext,
    operator: CurrentOperator,
    scheduled_ride_id: UUID,
    body: DriverAssignmentRequest,
) -> OperationsScheduledRideView:
    return await assignment.assign_driver(context, operator, scheduled_ride_id, body.driver_id)
