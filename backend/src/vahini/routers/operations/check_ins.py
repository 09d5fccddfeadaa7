from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.routers.responses import PrivateImageResponse
from vahini.schemas.base import Page
from vahini.schemas.check_ins import CheckInDecisionRequest, CheckInView
from vahini.services.operations import check_in_review

router = APIRouter(prefix="/ops/check-ins", tags=["operations"])


@router.get("")
async def list_check_ins(
    context: AppContext, _operator: CurrentOperator, cursor: Cursor = None
) -> Page[CheckInView]:
    """The undecided selfies: drivers who are online or on a ride first, then the oldest."""
    return await check_in_review.list_check_ins(context, cursor)


@router.get("/{check_in_id}/selfie", response_class=PrivateImageResponse)
async def get_check_in_selfie(
    context: AppContext, operator: CurrentOperator, check_in_id: UUID
) -> PrivateImageResponse:
    return PrivateImageResponse(await check_in_review.read_selfie(context, operator, check_in_id))


@router.post("/{check_in_id}/decision", status_code=204)
async def decide_check_in(
    context: AppContext, operator: CurrentOperator, check_in_id: UUID, body: CheckInDecisionRequest
) -> None:
    """A mismatch can overrule a match. Only resolving its incident ends a mismatch."""
    await check_in_review.decide_check_in(context, operator, check_in_id, is_match=body.matches)
