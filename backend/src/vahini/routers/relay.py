from typing import Annotated

from fastapi import APIRouter, Depends, Header
from fastapi.responses import PlainTextResponse

from vahini.routers.dependencies import AppContext
from vahini.schemas.relay import RelayLookupRequest
from vahini.services.rides import relay


async def _require_relay_secret(
    context: AppContext, x_relay_secret: Annotated[str, Header()] = ""
) -> None:
    relay.verify_secret(context, x_relay_secret)


router = APIRouter(prefix="/relay", tags=["relay"], dependencies=[Depends(_require_relay_secret)])


@router.post("/lookup", response_class=PlainTextResponse)
async def look_up_callee(context: AppContext, body: RelayLookupRequest) -> str:
    """For the operator's SIP proxy: the E.164 number of the other party of the caller's ride.

    A POST keeps the caller's number out of access logs.
    """
    return await relay.find_callee_phone(context, body.caller)
