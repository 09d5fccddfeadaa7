"""Every error that the API returns. The app maps `code` to the text that users read."""


class VahiniError(Exception):
    status_code: int
    code: str

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class InvalidMapFileError(VahiniError):
    """Raised by `vahini import-map`, not by the API."""


class UnauthenticatedError(VahiniError):
    status_code = 401
    code = "unauthenticated"


class SignedInElsewhereError(UnauthenticatedError):
    code = "signed_in_elsewhere"


class ForbiddenError(VahiniError):
    status_code = 403
    code = "forbidden"


class RegistrationRequiredError(ForbiddenError):
    code = "registration_required"


class DriverNotApprovedError(ForbiddenError):
    code = "driver_not_approved"


class AccountSuspendedError(ForbiddenError):
    """details: `reason`."""

    code = "account_suspended"


class DriverUnderReviewError(ForbiddenError):
    code = "driver_under_review"


class DocumentExpiredError(ForbiddenError):
    """details: `document`."""

    code = "document_expired"


class SelfieRequiredError(ForbiddenError):
    code = "selfie_required"


class NotFoundError(VahiniError):
    status_code = 404
    code = "not_found"


class WrongStateError(VahiniError):
    status_code = 409
    code = "wrong_state"


class AlreadyRegisteredError(WrongStateError):
    code = "already_registered"


class QuoteExpiredError(WrongStateError):
    code = "quote_expired"


class QuoteSpentError(WrongStateError):
    code = "quote_spent"


class ActiveRideExistsError(WrongStateError):
    code = "active_ride_exists"


class OfferUnavailableError(WrongStateError):
    code = "offer_unavailable"


class FeeChangedError(WrongStateError):
    """details: `fee`, what cancelling costs now."""

    code = "fee_changed"


class DistantArrivalError(WrongStateError):
    """details: `distanceM`."""

    code = "distant_arrival"


class NoShowTooEarlyError(WrongStateError):
    """details: `retryAt`."""

    code = "no_show_too_early"


class SosUnavailableError(WrongStateError):
    code = "sos_unavailable"


class IncidentChangedError(WrongStateError):
    code = "incident_changed"


class SafetyCheckUnansweredError(WrongStateError):
    code = "safety_check_unanswered"


class DestinationChangedError(WrongStateError):
    code = "destination_changed"


class UnpaidTripsError(WrongStateError):
    """details: `amount`, `count`."""

    code = "unpaid_trips"


class FeeReservedError(WrongStateError):
    code = "fee_reserved"


class CollectionClosedError(WrongStateError):
    """The ride is paid, or its total has become a fee."""

    code = "collection_closed"


class DeletionBlockedError(WrongStateError):
    """details: `blockers`."""

    code = "deletion_blocked"


class ApplicationChangedError(WrongStateError):
    code = "application_changed"


class PlateInUseError(WrongStateError):
    code = "plate_in_use"


class SeriesLimitReachedError(WrongStateError):
    code = "series_limit_reached"


class ReservationTakenError(WrongStateError):
    code = "reservation_taken"


class ReservationOverlapError(WrongStateError):
    code = "reservation_overlap"


class SmsLimitReachedError(WrongStateError):
    code = "sms_limit_reached"


class LimitReachedError(WrongStateError):
    """details: `limit`."""

    code = "limit_reached"


class TooLargeError(VahiniError):
    """details: `maximumBytes`, and `part` for one photo."""

    status_code = 413
    code = "too_large"


class InvalidInputError(VahiniError):
    """details: `fields`, a message for each invalid field, when the request failed validation."""

    status_code = 422
    code = "invalid_input"


class InvalidImageError(InvalidInputError):
    """details: `part`."""

    code = "invalid_image"


class DocumentsMissingError(InvalidInputError):
    """details: `parts`."""

    code = "documents_missing"


class OwnPhoneAsContactError(InvalidInputError):
    code = "own_phone_as_contact"


class NotMobileNumberError(InvalidInputError):
    code = "not_mobile_number"


class LinkInNameError(InvalidInputError):
    code = "link_in_name"


class WrongSignInCodeError(InvalidInputError):
    """details: `attemptsLeft`."""

    code = "wrong_sign_in_code"


class SignInCodeExpiredError(InvalidInputError):
    code = "sign_in_code_expired"


class WrongRideCodeError(InvalidInputError):
    """details: `attemptsLeft`."""

    code = "wrong_ride_code"


class TripTooShortError(InvalidInputError):
    """details: `minimumDistanceM`."""

    code = "trip_too_short"


class TripTooLongError(InvalidInputError):
    """details: `maximumDistanceM`."""

    code = "trip_too_long"


class PickupTimeOutOfRangeError(InvalidInputError):
    code = "pickup_time_out_of_range"


class OwnPhoneAsGuestError(InvalidInputError):
    code = "own_phone_as_guest"


class DuplicateContactError(InvalidInputError):
    code = "duplicate_contact"


class OutsideServiceAreaError(InvalidInputError):
    code = "outside_service_area"


class WomanTravellerRequiredError(InvalidInputError):
    code = "woman_traveller_required"


class PaymentMethodUnavailableError(InvalidInputError):
    code = "payment_method_unavailable"


class RateLimitedError(VahiniError):
    """details, in every subclass too: `retryAt`."""

    status_code = 429
    code = "rate_limited"


class ResendTooSoonError(RateLimitedError):
    code = "resend_too_soon"


class SignInLockedError(RateLimitedError):
    code = "sign_in_locked"


class RideCodeLockedError(RateLimitedError):
    code = "ride_code_locked"


class BookingPausedError(RateLimitedError):
    code = "booking_paused"


class ServiceUnavailableError(VahiniError):
    status_code = 503
    code = "service_unavailable"


class SmsUnavailableError(ServiceUnavailableError):
    code = "sms_unavailable"
