from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.routers.responses import PrivateImageResponse
from vahini.schemas.base import Page
from vahini.schemas.documents import (
    ExpiringDocumentView,
    RenewalApprovalRequest,
    RenewalRejectionRequest,
)
from vahini.services.operations import document_expiry, renewals

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/expiring-documents")
async def list_expiring_documents(
    context: AppContext, _operator: CurrentOperator, cursor: Cursor = None
) -> Page[ExpiringDocumentView]:
    """Pending renewals come first, then the earliest date, up to 30 days ahead."""
    return await document_expiry.list_expiring_documents(context, cursor)


@router.get("/renewals/{renewal_id}/photo", response_class=PrivateImageResponse)
async def get_renewal_photo(
    context: AppContext, operator: CurrentOperator, renewal_id: UUID
) -> PrivateImageResponse:
    return PrivateImageResponse(await renewals.read_renewal_photo(context, operator, renewal_id))


@router.post("/renewals/{renewal_id}/approval", status_code=204)
async def approve_renewal(
    context: AppContext, operator: CurrentOperator, renewal_id: UUID, body: RenewalApprovalRequest
) -> None:
    await renewals.approve_renewal(context, operator, renewal_id, body.valid_until)


@router.post("/renewals/{renewal_id}/rejection", status_code=204)
async def reject_renewal(
    context: AppContext, operator: CurrentOperator, renewal_id: UUID, body: RenewalRejectionRequest
) -> None:
    await renewals.reject_renewal(context, operator, renewal_id, body.reason)
