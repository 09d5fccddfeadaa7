"""A queued SMS is sent only while the condition that it reports still holds."""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.document_expiry import FIRST_REMINDER_LEAD
from vahini.domain.enums import UserStatus, Verification
from vahini.domain.incident import IncidentStatus, IncidentType
from vahini.domain.ride_status import ACTIVE_STATUSES, RideStatus
from vahini.domain.sms import GUEST_FALLBACK_KEY, GUEST_MATCH_KEY, NIGHT_KEY, SOS_KEY
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.message import OutboxMessage
from vahini.models.monitoring import SafetyCheck
from vahini.models.ride import Ride
from vahini.models.safety import INCIDENT_IS_OPEN_SOS, INCIDENT_IS_UNRESOLVED, Incident
from vahini.models.scheduling import SCHEDULED_RIDE_IS_PENDING, ScheduledRide

Condition = ColumnElement[bool]

TRIGGERS_WITH_OWN_SMS = (IncidentType.REACHED_SAFELY, IncidentType.LEFT_PICKUP)
RECIPIENT_HOLDS_RESERVATION = ScheduledRide.driver_id == OutboxMessage.user_id
HAS_NO_OPEN_SOS = ~exists().where(
    Incident.reporter_id == OutboxMessage.user_id, INCIDENT_IS_OPEN_SOS
)


def _build_ride_condition(*statuses: RideStatus) -> Condition:
    return exists().where(Ride.id == OutboxMessage.subject_id, Ride.status.in_(statuses))


def _build_schedule_condition(condition: Condition) -> Condition:
    """`condition` must hold for a scheduled ride that is pending, or whose search is running."""
    is_searching = (Ride.id == ScheduledRide.ride_id) & (Ride.status == RideStatus.REQUESTED)
    return exists().where(
        ScheduledRide.id == OutboxMessage.subject_id,
        SCHEDULED_RIDE_IS_PENDING | exists().where(is_searching),
        condition,
    )


def _build_check_condition(has_trigger: Condition) -> Condition:
    is_unanswered = SafetyCheck.answered_at.is_(None)
    return exists().where(
        SafetyCheck.ride_id == OutboxMessage.subject_id, is_unanswered, has_trigger
    )


def _build_incident_condition(*conditions: Condition) -> Condition:
    return exists().where(
        Incident.id == OutboxMessage.subject_id, INCIDENT_IS_UNRESOLVED, *conditions
    )


def _build_account_condition(status: UserStatus) -> Condition:
    return exists().where(User.id == OutboxMessage.subject_id, User.status == status)


def _build_verification_condition(verification: Verification) -> Condition:
    return exists().where(
        DriverProfile.user_id == OutboxMessage.subject_id,
        DriverProfile.verification == verification,
    )


def _build_expiry_condition(lead: timedelta) -> Condition:
    """A document still expires within `lead` of the message's creation."""
    return exists().where(
        DriverProfile.user_id == OutboxMessage.subject_id,
        DriverProfile.documents_expire_at <= OutboxMessage.created_at + lead,
    )


# By `OutboxMessage.subject_key`.
VALIDITY_CONDITIONS: dict[str, Condition] = {
    "ride_matched": _build_ride_condition(RideStatus.MATCHED, RideStatus.ARRIVING),
    # Also during the trip: it holds the guest's only link to SOS.
    GUEST_MATCH_KEY: _build_ride_condition(*ACTIVE_STATUSES),
    GUEST_FALLBACK_KEY: _build_ride_condition(
        RideStatus.MATCHED, RideStatus.ARRIVING, RideStatus.ARRIVED
    ),
    "driver_arrived": _build_ride_condition(RideStatus.ARRIVED),
    # After the next match, the passenger would take it to mean that ride.
    "ride_cancelled": ~exists().where(
        Ride.passenger_id == OutboxMessage.user_id,
        Ride.id != OutboxMessage.subject_id,
        Ride.matched_at >= OutboxMessage.created_at,
    ),
    "low_battery": _build_ride_condition(*ACTIVE_STATUSES),
    "low_battery_to_contact": _build_ride_condition(*ACTIVE_STATUSES),
    NIGHT_KEY: _build_ride_condition(RideStatus.IN_TRIP),
    "safety_check": _build_check_condition(SafetyCheck.trigger.not_in(TRIGGERS_WITH_OWN_SMS)),
    "reached_safely": _build_check_condition(SafetyCheck.trigger == IncidentType.REACHED_SAFELY),
    "left_pickup": _build_check_condition(SafetyCheck.trigger == IncidentType.LEFT_PICKUP),
    "reached_safely_to_contact": HAS_NO_OPEN_SOS,
    # Never stale: the message states its time, and marking safe may have been coerced.
    SOS_KEY: true(),
    "sos_marked_safe": _build_incident_condition(Incident.marked_safe_at.is_not(None)),
    "sos_resolved": HAS_NO_OPEN_SOS,
    "sos_untaken": _build_incident_condition(Incident.status == IncidentStatus.OPEN),
    "incident_untaken": _build_incident_condition(Incident.status == IncidentStatus.OPEN),
    "account_suspended": _build_account_condition(UserStatus.SUSPENDED),
    "account_restored": _build_account_condition(UserStatus.ACTIVE),
    "verification_approved": _build_verification_condition(Verification.APPROVED),
    "verification_rejected": _build_verification_condition(Verification.REJECTED),
    "approval_withdrawn": _build_verification_condition(Verification.REJECTED),
    "document_expiring": _build_expiry_condition(FIRST_REMINDER_LEAD + timedelta(days=1)),
    "document_expired": _build_expiry_condition(timedelta()),
    # Never stale: each states a decision about one photo.
    "renewal_approved": true(),
    "renewal_rejected": true(),
    "schedule_reserved": _build_schedule_condition(ScheduledRide.driver_id.is_not(None)),
    "schedule_reminder": _build_schedule_condition(ScheduledRide.driver_id.is_not(None)),
    "schedule_withdrawn": _build_schedule_condition(ScheduledRide.driver_id.is_(None)),
    "schedule_unreserved": _build_schedule_condition(ScheduledRide.driver_id.is_(None)),
    "reservation_assigned": _build_schedule_condition(RECIPIENT_HOLDS_RESERVATION),
    "reservation_reminder": _build_schedule_condition(RECIPIENT_HOLDS_RESERVATION),
    "reservation_cancelled": ~_build_schedule_condition(RECIPIENT_HOLDS_RESERVATION),
    # Never stale: neither can be undone.
    "schedule_expired": true(),
    "series_ended": true(),
}


async def is_stale(session: AsyncSession, message: OutboxMessage) -> bool:
    """A message that was superseded after it was claimed has no row, and is stale too."""
    query = select(OutboxMessage.id).where(OutboxMessage.id == message.id)
    if message.subject_key is not None:
        query = query.where(VALIDITY_CONDITIONS[message.subject_key])
    return await session.scalar(query) is None
