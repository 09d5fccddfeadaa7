from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vahini.domain.enums import ReportStatus, RideType
from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.operations import FareRuleRequest, FareRuleView, WorkloadView
from vahini.schemas.support import ReportDecisionRequest, ReportDetailView, ReportView
from vahini.services.operations import workload
from vahini.services.payments import fare_rules
from vahini.services.support import reports

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/workload")
async def get_workload(context: AppContext, _operator: CurrentOperator) -> WorkloadView:
    return await workload.get_workload(context)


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


@router.get("/fare-rules")
async def list_fare_rules(context: AppContext, _operator: CurrentOperator) -> list[FareRuleView]:
    return await fare_rules.list_fare_rules(context)


@router.put("/fare-rules/{ride_type}")
async def update_fare_rule(
    context: AppContext, operator: CurrentOperator, ride_type: RideType, body: FareRuleRequest
) -> FareRuleView:
    return await fare_rules.update_fare_rule(context, operator, ride_type, body)
