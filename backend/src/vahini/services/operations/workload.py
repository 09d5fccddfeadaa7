from datetime import timedelta

from sqlalchemy import func, select

from vahini.domain.enums import ReportStatus, TicketStatus, Verification
from vahini.domain.incident import Priority
from vahini.models.account import USER_AWAITS_SUSPENSION_REVIEW, USER_IS_NOT_DELETED
from vahini.models.driver import DriverProfile
from vahini.models.payment import Refund
from vahini.models.safety import INCIDENT_IS_RANKED, INCIDENT_IS_UNACKNOWLEDGED, Incident
from vahini.models.scheduling import SCHEDULED_RIDE_IS_OPEN, ScheduledRide
from vahini.models.support import Report, Ticket
from vahini.schemas.operations import WorkloadView
from vahini.services.accounts.documents import PENDING_RENEWAL_COUNT_QUERY
from vahini.services.common.context import Context
from vahini.services.operations.check_in_review import PENDING_CHECK_INS

UNRESERVED_ALERT_LEAD = timedelta(hours=2)


async def get_workload(context: Context) -> WorkloadView:
    counts = {
        "pending_driver_count": select(func.count())
        .select_from(DriverProfile)
        .join(DriverProfile.user)
        .where(DriverProfile.verification == Verification.PENDING, USER_IS_NOT_DELETED),
        "pending_check_in_count": PENDING_CHECK_INS.with_only_columns(func.count()),
        "pending_renewal_count": PENDING_RENEWAL_COUNT_QUERY,
        "suspension_review_count": select(func.count()).where(USER_AWAITS_SUSPENSION_REVIEW),
        "open_ticket_count": select(func.count()).where(
            Ticket.status == TicketStatus.OPEN, Ticket.is_awaiting_support
        ),
        "open_report_count": select(func.count()).where(Report.status == ReportStatus.OPEN),
        "due_refund_count": select(func.count()).where(Refund.refunded_at.is_(None)),
        "unreserved_soon_count": select(func.count()).where(
            SCHEDULED_RIDE_IS_OPEN,
            ScheduledRide.pickup_at <= context.get_now() + UNRESERVED_ALERT_LEAD,
        ),
        "unresolved_incident_count": select(func.count()).where(INCIDENT_IS_RANKED),
        "untaken_urgent_incident_count": select(func.count()).where(
            INCIDENT_IS_UNACKNOWLEDGED, Incident.priority < Priority.LOW
        ),
    }
    query = select(*(count.scalar_subquery().label(name) for name, count in counts.items()))
    async with context.open_autocommit_session() as session:
        return WorkloadView.model_validate((await session.execute(query)).one())
