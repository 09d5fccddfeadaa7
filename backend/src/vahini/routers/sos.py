"""These routes use their own connection pool, and no rate limit applies to a session's calls."""

from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import SosContext, SosDriver, SosParticipant
from vahini.schemas.safety import SosRequest, SosView
from vahini.services.safety import sos

router = APIRouter(tags=["safety"])


@router.post("/rides/{ride_id}/sos")
async def raise_sos(
    context: SosContext, user: SosParticipant, ride_id: UUID, body: SosRequest | None = None
) -> SosView:
    """While the caller's SOS is unresolved, this returns the same incident. A repeated `raisedAt`
    is a retry; any other request alerts operations again."""
    return await sos.raise_sos(context, user, ride_id, body or SosRequest())


@router.post("/driver/sos")
async def raise_driver_sos(
    context: SosContext, driver: SosDriver, body: SosRequest | None = None
) -> SosView:
    """For a driver without a ride: while online, and for 30 minutes after."""
    return await sos.raise_driver_sos(context, driver, body or SosRequest())
