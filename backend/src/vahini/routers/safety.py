from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentParticipant, CurrentPassenger
from vahini.schemas.pings import Ping
from vahini.schemas.safety import (
    BatteryHandoverView,
    SafeAnswerRequest,
    SafetyStateView,
    ShareLinkView,
    ShareStateView,
)
from vahini.services.safety import low_battery, share_links, sos

router = APIRouter(tags=["safety"])


@router.get("/safety")
async def get_safety_state(context: AppContext, user: CurrentParticipant) -> SafetyStateView:
    return await sos.get_safety_state(context, user)


@router.post("/safety/sos/safe", status_code=204)
async def mark_sos_safe(
    context: AppContext, user: CurrentParticipant, body: SafeAnswerRequest | None = None
) -> None:
    await sos.mark_safe(context, user, body.marked_at if body else None)


@router.post("/rides/{ride_id}/sos/safe", status_code=204)
async def mark_safe(context: AppContext, user: CurrentParticipant, ride_id: UUID) -> None:
    """The same as POST /safety/sos/safe: the SOS can be of another ride."""
    await sos.mark_safe_on_ride(context, user, ride_id)


@router.put("/safety/sos/position", status_code=204)
async def update_sos_position(context: AppContext, user: CurrentParticipant, body: Ping) -> None:
    """The position of the caller's own phone. It is stored only while the caller's SOS is open."""
    await sos.update_position(context, user, body)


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
    """Revoke the caller's links to the ride. The link of an open SOS stays."""
    await share_links.revoke_links(context, user, ride_id)


@router.post("/rides/{ride_id}/battery-handover", name="hand_over_ride")
async def send_low_battery_sms(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID
) -> BatteryHandoverView:
    """Text the passenger the code and plate, and the contact the live link, once per ride."""
    return await low_battery.send_low_battery_sms(context, passenger, ride_id)
