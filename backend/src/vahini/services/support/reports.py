from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from vahini.domain.enums import NoticeKind, ReportStatus, Role
from vahini.errors import NotFoundError, WrongStateError
from vahini.models.account import User
from vahini.models.message import Notice
from vahini.models.support import Report
from vahini.schemas.base import Page
from vahini.schemas.support import (
    ReportDecisionRequest,
    ReportDetailView,
    ReportRequest,
    ReportView,
)
from vahini.services.accounts.blocked_pairs import block_pair
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page
from vahini.services.notifications.notices import add_notice, notify_operators
from vahini.services.rides.locking import lock_own_ride


async def file_report(
    context: Context, reporter: User, ride_id: UUID, request: ReportRequest
) -> ReportView:
    """Report the ride's other participant. Repeating a report returns the first one."""
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, reporter, ride_id)
        if ride.driver_id is None:
            raise WrongStateError(f"ride_id={ride_id} has no driver to report")
        fields = {"ride_id": ride_id, "reporter_id": reporter.id, **dict(request)}
        report = await session.scalar(select(Report).filter_by(**fields))
        if report is None:
            is_by_driver = reporter.role is Role.DRIVER
            report = Report(
                **fields,
                reported_user_id=ride.passenger_id if is_by_driver else ride.driver_id,
                status=ReportStatus.OPEN,
                created_at=context.get_now(),
            )
            session.add(report)
            await block_pair(session, ride)
            await notify_operators(
                session,
                NoticeKind.REPORT_FILED,
                report.created_at,
                subject_user_id=report.reported_user_id,
            )
        return ReportView.model_validate(report)


async def list_reports(
    context: Context, status: ReportStatus | None, user_id: UUID | None, cursor: str | None
) -> Page[ReportDetailView]:
    query = select(Report).options(joinedload(Report.reporter), joinedload(Report.reported_user))
    if status is not None:
        query = query.where(Report.status == status)
    if user_id is not None:
        query = query.where(build_report_party_condition(user_id))
    async with context.open_autocommit_session() as session:
        return await fetch_page(
            session, query, (Report.created_at, Report.id), cursor, ReportDetailView.model_validate
        )


async def decide_report(
    context: Context, operator: User, report_id: UUID, request: ReportDecisionRequest
) -> ReportView:
    """Idempotent: the current decision is not stored again."""
    async with context.begin_transaction() as session:
        report = await session.get(Report, report_id, with_for_update=True)
        if report is None:
            raise NotFoundError(f"report_id={report_id} was not found")
        if report.status is request.status:
            return ReportView.model_validate(report)
        if report.status is not request.expected_status:
            raise WrongStateError(
                f"report_id={report_id} has status={report.status}, "
                f"not expected_status={request.expected_status}"
            )
        if report.status is ReportStatus.OPEN:
            notice = Notice(
                user_id=report.reporter_id,
                kind=NoticeKind.REPORT_REVIEWED,
                ride_id=report.ride_id,
                created_at=context.get_now(),
            )
            add_notice(session, notice)
        report.status = request.status
        record_operator_action(
            context,
            session,
            operator,
            f"report_{request.status}",
            report.reported_user_id,
            f"report_id={report_id}",
        )
        return ReportView.model_validate(report)


def build_report_party_condition(
    user_id: UUID | InstrumentedAttribute[UUID],
) -> ColumnElement[bool]:
    return (Report.reporter_id == user_id) | (Report.reported_user_id == user_id)
