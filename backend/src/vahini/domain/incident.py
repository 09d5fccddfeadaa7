from enum import IntEnum, StrEnum


class IncidentType(StrEnum):
    SOS = "sos"
    DRIVER_FELT_UNSAFE = "driver_felt_unsafe"
    DIFFERENT_DRIVER = "different_driver"
    # A different_driver report over the passenger's limit. Operations reviews the passenger.
    REPEATED_REPORTS = "repeated_reports"
    # An operator found that a daily selfie shows someone else. The driver is the reporter.
    SELFIE_MISMATCH = "selfie_mismatch"
    # The driver signed in during a ride, and is the reporter.
    DRIVER_PHONE_CHANGED = "driver_phone_changed"
    # The rest are automatic. All but SIGNAL_LOST begin as a safety check of the same name.
    ROUTE_DEVIATION = "route_deviation"
    LEFT_PICKUP = "left_pickup"
    EARLY_ENDING = "early_ending"
    TRIP_CANCELLED = "trip_cancelled"
    LONG_STOP = "long_stop"
    REACHED_SAFELY = "reached_safely"
    SIGNAL_LOST = "signal_lost"


class IncidentStatus(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class IncidentEventKind(StrEnum):
    # The first three are alarms.
    RAISED = "raised"
    CHECK_UNANSWERED = "check_unanswered"
    SIGNAL_LOST = "signal_lost"
    SIGNAL_RESTORED = "signal_restored"
    MARKED_SAFE = "marked_safe"
    TAKEN = "taken"
    NOTE = "note"
    RESOLVED = "resolved"


class Priority(IntEnum):
    SOS = 0
    URGENT = 1
    LOW = 2


class ContactAlertStatus(StrEnum):
    NO_CONTACT = "no_contact"
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


REPORTED_TYPES = (
    IncidentType.SOS,
    IncidentType.DRIVER_FELT_UNSAFE,
    IncidentType.DIFFERENT_DRIVER,
    IncidentType.REPEATED_REPORTS,
    IncidentType.SELFIE_MISMATCH,
    IncidentType.DRIVER_PHONE_CHANGED,
)
AUTOMATIC_TYPES = tuple(kind for kind in IncidentType if kind not in REPORTED_TYPES)
LOW_PRIORITY_TYPES = (IncidentType.LONG_STOP, IncidentType.REACHED_SAFELY, IncidentType.SIGNAL_LOST)


def get_priority(incident_type: IncidentType, *, has_ride: bool = True) -> Priority:
    if incident_type is IncidentType.SOS:
        return Priority.SOS
    return Priority.URGENT if has_ride and incident_type not in LOW_PRIORITY_TYPES else Priority.LOW


def should_replace_type(
    status: IncidentStatus, current_type: IncidentType, new_type: IncidentType
) -> bool:
    """The newest alarm sets the incident's type, unless an unacknowledged alarm has a higher
    priority.

    SIGNAL_LOST, which can resolve automatically, never replaces an unacknowledged alarm.
    """
    if status is not IncidentStatus.OPEN:
        return True
    has_lower_priority = get_priority(new_type) > get_priority(current_type)
    return not has_lower_priority and new_type is not IncidentType.SIGNAL_LOST
