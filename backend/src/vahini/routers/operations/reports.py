from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vahini.domain.enums import ReportStatus
from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.support import ReportDecisionRequest, ReportDetailView, ReportView
from vahini.services.support import reports

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/reports")
async def list_reports(
    context: AppContext,
    _operator: CurrentOperator,
    status: ReportStatus | None = None,
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
    cursor: Cursor = None,
) -> Page[ReportDetailView]:
    """`userId` selects the reports by or about one user."""
    return await reports.list_reports(context, status, user_id, cursor)


@router.put("/reports/{report_id}/status")
async def decide_report(
    context: AppContext, operator: CurrentOperator, report_id: UUID, body: ReportDecisionRequest
) -> ReportView:
    """409 if the report has neither `status` nor `expectedStatus`, which defaults to open."""
    return await reports.decide_report(context, operator, report_id, body)
