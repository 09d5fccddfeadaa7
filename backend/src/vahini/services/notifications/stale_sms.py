"""A queued SMS is sent only while the condition that it reports still holds."""

from sqlalchemy import ColumnElement, exists, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import UserStatus, Verification
from vahini.domain.incident import IncidentStatus, IncidentType
from vahini.domain.ride_status import ACTIVE_STATUSES, RideStatus
from vahini.domain.sms import SOS_KEY
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.message import OutboxMessage
from vahini.models.monitoring import SafetyCheck
from vahini.models.ride import Ride
from vahini.models.safety import INCIDENT_IS_OPEN_SOS, INCIDENT_IS_UNRESOLVED, Incident

Condition = ColumnElement[bool]

TRIGGERS_WITH_OWN_SMS = (IncidentType.REACHED_SAFELY, IncidentType.LEFT_PICKUP)
HAS_NO_OPEN_SOS = ~exists().where(
    Incident.reporter_id == OutboxMessage.user_id, INCIDENT_IS_OPEN_SOS
)


def _build_ride_condition(*statuses: RideStatus) -> Condition:
    return exists().where(Ride.id == OutboxMessage.subject_id, Ride.status.in_(statuses))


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


# By `OutboxMessage.subject_key`.
VALIDITY_CONDITIONS: dict[str, Condition] = {
    "ride_matched": _build_ride_condition(RideStatus.MATCHED, RideStatus.ARRIVING),
    "driver_arrived": _build_ride_condition(RideStatus.ARRIVED),
    # After the next match, the passenger would take it to mean that ride.
    "ride_cancelled": ~exists().where(
        Ride.passenger_id == OutboxMessage.user_id,
        Ride.id != OutboxMessage.subject_id,
        Ride.matched_at >= OutboxMessage.created_at,
    ),
    "low_battery": _build_ride_condition(*ACTIVE_STATUSES),
    "low_battery_to_contact": _build_ride_condition(*ACTIVE_STATUSES),
    "night_to_contact": _build_ride_condition(RideStatus.IN_TRIP),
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
}


async def is_stale(session: AsyncSession, message: OutboxMessage) -> bool:
    """A message that was superseded after it was claimed has no row, and is stale too."""
    query = select(OutboxMessage.id).where(OutboxMessage.id == message.id)
    if message.subject_key is not None:
        query = query.where(VALIDITY_CONDITIONS[message.subject_key])
    return await session.scalar(query) is None
