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
    # The accepted ride no longer occupies the driver: it was cancelled, or she has collected.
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
