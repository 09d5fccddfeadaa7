from datetime import datetime
from uuid import UUID

from vahini.domain.enums import PaymentMethod, RideType
from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Schema
from vahini.schemas.scheduling import ScheduledRideView


class DriverScheduledRideView(Schema):
    id: UUID
    pickup_at: datetime
    ride_type: RideType
    pickup_area: str
    drop_area: str
    distance_m: int
    duration_s: int
    estimated_fare: float
    # estimated_fare less the commission.
    driver_earning: float
    payment_method: PaymentMethod
    has_male_companion: bool
    # Reserved by the caller.
    is_reserved: bool
    # Only the passenger's regular drivers see the ride at present.
    is_for_regulars: bool


class OperationsScheduledRideView(ScheduledRideView):
    passenger: PersonView
    reserved_driver: PersonView | None


class DriverCandidateView(Schema):
    id: UUID
    name: str
    plate: str
    rating_avg: float | None
    online: bool


class DriverAssignmentRequest(Schema):
    driver_id: UUID
