from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentPassenger
from vahini.schemas.safety_checks import InVehicleAnswer, OkayAnswer
from vahini.services.ride_flow import check_answers

router = APIRouter(tags=["safety"])


@router.post("/rides/{ride_id}/safety-checks/okay", status_code=204)
async def answer_checks(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID, body: OkayAnswer | None = None
) -> None:
    """Answer "Are you okay?" or "Reached safely?". To ask for help instead, raise SOS."""
    await check_answers.answer_okay(context, passenger, ride_id, body.check_id if body else None)


@router.post("/rides/{ride_id}/safety-checks/in-vehicle", status_code=204)
async def answer_in_vehicle(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID, body: InVehicleAnswer
) -> None:
    """Answer the `left_pickup` check. True opens an urgent incident; false starts the search for
    a replacement driver, if a cancellation deferred it."""
    await check_answers.answer_in_vehicle(
        context, passenger, ride_id, is_in_vehicle=body.is_in_vehicle
    )
