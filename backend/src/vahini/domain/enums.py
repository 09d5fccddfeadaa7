from enum import StrEnum


class Role(StrEnum):
    PASSENGER = "passenger"
    DRIVER = "driver"
    OPS = "ops"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class Verification(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class RideType(StrEnum):
    AUTO = "auto"
    MINI = "mini"
    SEDAN = "sedan"


class OfferStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    # The accepted ride no longer occupies the driver: it was cancelled, or collection has ended.
    FINISHED = "finished"
    DECLINED = "declined"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"


class CancelledBy(StrEnum):
    PASSENGER = "passenger"
    DRIVER = "driver"
    SYSTEM = "system"


class CancelReason(StrEnum):
    LATE_PASSENGER = "late_passenger"
    NO_WOMAN_TRAVELLER = "no_woman_traveller"
    NO_DRIVER = "no_driver"
    OTHER = "other"


class PaymentMethod(StrEnum):
    CASH = "cash"
    DIGITAL = "digital"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


class DocumentPart(StrEnum):
    LICENCE = "licence"
    ID = "id"
    SELFIE = "selfie"
    REGISTRATION = "registration"


class SavedPlaceKind(StrEnum):
    HOME = "home"
    WORK = "work"
    OTHER = "other"


class DeletionBlocker(StrEnum):
    ACTIVE_RIDE = "active_ride"
    UNPAID_RIDE = "unpaid_ride"
    OPEN_FEE = "open_fee"


class TicketCategory(StrEnum):
    TRIP = "trip"
    PAYMENT = "payment"
    SAFETY = "safety"
    OTHER = "other"


class TicketStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    ABUSE = "abuse"
    DAMAGE = "damage"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class NoticeKind(StrEnum):
    RIDE_MATCHED = "ride_matched"
    DRIVER_ARRIVED = "driver_arrived"
    RIDE_COMPLETED = "ride_completed"
    RIDE_CANCELLED = "ride_cancelled"
    VERIFICATION_APPROVED = "verification_approved"
    VERIFICATION_REJECTED = "verification_rejected"
    APPROVAL_WITHDRAWN = "approval_withdrawn"
    DOCUMENT_EXPIRING = "document_expiring"
    DOCUMENT_EXPIRED = "document_expired"
    RENEWAL_APPROVED = "renewal_approved"
    RENEWAL_REJECTED = "renewal_rejected"
    SELFIE_MISMATCH = "selfie_mismatch"
    FEE_CHARGED = "fee_charged"
    FEE_WAIVED = "fee_waived"
    FEE_CREDITED = "fee_credited"
    FEE_UPHELD = "fee_upheld"
    # A fee or an unpaid fare that was not yet credited to the driver has been waived.
    FEE_DROPPED = "fee_dropped"
    FARE_CREDITED = "fare_credited"
    CREDIT_REVERSED = "credit_reversed"
    PAYMENT_FAILED = "payment_failed"
    PAYMENT_RECORDED = "payment_recorded"
    REFUND_DUE = "refund_due"
    REFUND_SENT = "refund_sent"
    FARE_REDUCED = "fare_reduced"
    SETTLEMENT_RECORDED = "settlement_recorded"
    OFFERS_MISSED = "offers_missed"
    SCHEDULE_RESERVED = "schedule_reserved"
    SCHEDULE_WITHDRAWN = "schedule_withdrawn"
    SCHEDULE_REMINDER = "schedule_reminder"
    SCHEDULE_UNRESERVED = "schedule_unreserved"
    SCHEDULE_EXPIRED = "schedule_expired"
    SERIES_ENDED = "series_ended"
    RESERVATION_ASSIGNED = "reservation_assigned"
    RESERVATION_REMINDER = "reservation_reminder"
    RESERVATION_CANCELLED = "reservation_cancelled"
    TICKET_REPLIED = "ticket_replied"
    TICKET_CLOSED = "ticket_closed"
    REPORT_REVIEWED = "report_reviewed"
    ACCOUNT_SUSPENDED = "account_suspended"
    ACCOUNT_RESTORED = "account_restored"
    # The recipient of these three is operations.
    DRIVER_APPLIED = "driver_applied"
    TICKET_OPENED = "ticket_opened"
    REPORT_FILED = "report_filed"


class CancelCause(StrEnum):
    """Why a ride was cancelled, in more detail than CancelReason."""

    CHANGED_PLANS = "changed_plans"
    LONG_WAIT = "long_wait"
    WRONG_PICKUP = "wrong_pickup"
    DIFFERENT_DRIVER = "different_driver"
    FELT_UNSAFE = "felt_unsafe"
    VEHICLE_PROBLEM = "vehicle_problem"
    PICKUP_UNREACHABLE = "pickup_unreachable"
    NO_SHOW = "no_show"
    NO_WOMAN_TRAVELLER = "no_woman_traveller"
    NO_DRIVER = "no_driver"
    DRIVER_UNRESPONSIVE = "driver_unresponsive"
    OPERATIONS = "operations"
    OTHER = "other"


class FeeKind(StrEnum):
    LATE_CANCELLATION = "late_cancellation"
    NO_WOMAN_TRAVELLER = "no_woman_traveller"
    TRIP_CANCELLATION = "trip_cancellation"
    UNPAID_RIDE = "unpaid_ride"


class FeeStatus(StrEnum):
    OPEN = "open"
    SETTLED = "settled"
    WAIVED = "waived"


class EarningKind(StrEnum):
    CASH_FARE = "cash_fare"
    DIGITAL_FARE = "digital_fare"
    # A fare that was reported as not paid, and was paid later.
    LATE_FARE = "late_fare"
    # Negative when a fee is waived after it was credited.
    FEE_CREDITED = "fee_credited"
    # A carried fee that the driver collected in cash. It is owed to the operator, and is not
    # income.
    FEE_COLLECTED = "fee_collected"
    COMMISSION = "commission"
    FARE_REDUCTION = "fare_reduction"
    SETTLEMENT = "settlement"


class RefundReason(StrEnum):
    DUPLICATE_PAYMENT = "duplicate_payment"
    WRONG_AMOUNT = "wrong_amount"
    WAIVED_FEE = "waived_fee"
    FARE_REDUCTION = "fare_reduction"


class ChatPreset(StrEnum):
    ON_MY_WAY = "on_my_way"
    AT_PICKUP = "at_pickup"
    WHERE_ARE_YOU = "where_are_you"
    PLEASE_WAIT = "please_wait"
    STUCK_IN_TRAFFIC = "stuck_in_traffic"
    CANNOT_FIND_YOU = "cannot_find_you"
    OKAY = "okay"


class LinkPurpose(StrEnum):
    """All but MANUAL are texted by the server to the sharer's emergency contact."""

    MANUAL = "manual"
    SOS = "sos"
    NIGHT = "night"
    LOW_BATTERY = "low_battery"
    GUEST = "guest"


class Language(StrEnum):
    ENGLISH = "en"
    HINDI = "hi"
    KANNADA = "kn"


class ExpiringDocument(StrEnum):
    LICENCE = "licence"
    INSURANCE = "insurance"
    POLICE_CHECK = "police_check"


class VehicleColour(StrEnum):
    WHITE = "white"
    SILVER = "silver"
    GREY = "grey"
    BLACK = "black"
    RED = "red"
    BLUE = "blue"
    GREEN = "green"
    YELLOW = "yellow"
    BROWN = "brown"
    OTHER = "other"
