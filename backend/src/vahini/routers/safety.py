from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentParticipant, CurrentPassenger
from vahini.schemas.safety import (
    BatteryHandoverView,
    SafetyStateView,
    ShareLinkView,
    ShareStateView,
    SosRequest,
    SosView,
)
from vahini.services import battery_handover, safety_checks, share_links, sos

router = APIRouter(tags=["safety"])


@router.get("/safety")
async def get_safety_state(context: AppContext, user: CurrentParticipant) -> SafetyStateView:
    return await sos.get_safety_state(context, user)


@router.post("/rides/{ride_id}/sos")
async def raise_sos(
    context: AppContext, user: CurrentParticipant, ride_id: UUID, body: SosRequest | None = None
) -> SosView:
    """While her SOS is unresolved, this returns the same incident."""
    return await sos.raise_sos(context, user, ride_id, body or SosRequest())


@router.post("/rides/{ride_id}/sos/safe", status_code=204)
async def mark_safe(context: AppContext, user: CurrentParticipant, ride_id: UUID) -> None:
    await sos.mark_safe(context, user, ride_id)


@router.post("/rides/{ride_id}/safety-checks/okay", status_code=204)
async def answer_checks(context: AppContext, passenger: CurrentPassenger, ride_id: UUID) -> None:
    """Answer every unanswered check of the ride. To ask for help instead, raise SOS."""
    await safety_checks.answer_checks(context, passenger, ride_id)


@router.post("/rides/{ride_id}/share-links")
async def share_ride(context: AppContext, user: CurrentParticipant, ride_id: UUID) -> ShareLinkView:
    return await share_links.share_ride(context, user, ride_id)


@router.get("/rides/{ride_id}/share-links")
async def count_links(
    context: AppContext, user: CurrentParticipant, ride_id: UUID
) -> ShareStateView:
    return await share_links.count_links(context, user, ride_id)


@router.delete("/rides/{ride_id}/share-links", status_code=204)
async def revoke_links(context: AppContext, user: CurrentParticipant, ride_id: UUID) -> None:
    """Revoke her links to the ride. While her SOS is open, her contact's link stays."""
    await share_links.revoke_links(context, user, ride_id)


@router.post("/rides/{ride_id}/battery-handover")
async def hand_over_ride(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID
) -> BatteryHandoverView:
    """Text her the code and plate, and her contact the live link. Sends once per ride."""
    return await battery_handover.hand_over_ride(context, passenger, ride_id)
