from uuid import UUID

from fastapi import APIRouter

from vahini.domain.enums import DocumentPart, Verification
from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.routers.responses import PrivateImageResponse
from vahini.schemas.base import Page
from vahini.schemas.verification import ApprovalRequest, DriverApplicationView, RejectionRequest
from vahini.services.operations import driver_review

router = APIRouter(prefix="/ops/drivers", tags=["operations"])


@router.get("")
async def list_applications(
    context: AppContext,
    _operator: CurrentOperator,
    verification: Verification = Verification.PENDING,
    cursor: Cursor = None,
) -> Page[DriverApplicationView]:
    """The longest-waiting application comes first."""
    return await driver_review.list_applications(context, verification, cursor)


@router.get("/{driver_id}")
async def get_application(
    context: AppContext, _operator: CurrentOperator, driver_id: UUID
) -> DriverApplicationView:
    return await driver_review.get_application(context, driver_id)


@router.get("/{driver_id}/documents/{part}", response_class=PrivateImageResponse)
async def get_document(
    context: AppContext, operator: CurrentOperator, driver_id: UUID, part: DocumentPart
) -> PrivateImageResponse:
    return PrivateImageResponse(
        await driver_review.read_document(context, operator, driver_id, part)
    )


@router.post("/{driver_id}/approval")
async def approve_driver(
    context: AppContext, operator: CurrentOperator, driver_id: UUID, body: ApprovalRequest
) -> DriverApplicationView:
    return await driver_review.approve_driver(context, operator, driver_id, body)


@router.post("/{driver_id}/rejection")
async def reject_driver(
    context: AppContext, operator: CurrentOperator, driver_id: UUID, body: RejectionRequest
) -> DriverApplicationView:
    return await driver_review.reject_driver(context, operator, driver_id, body)
