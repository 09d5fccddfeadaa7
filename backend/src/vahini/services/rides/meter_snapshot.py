"""The SQL column that loads a trip's meter in the statement that loads its ride."""

from dataclasses import dataclass
from itertools import chain
from typing import Any

from sqlalchemy import ColumnElement, DateTime, func, select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from vahini.domain.driven_distance import Fix
from vahini.domain.trip_progress import Track
from vahini.models.base import TypedJson
from vahini.models.ride import LocationPing, Ride, TripMeter


@dataclass(frozen=True, slots=True)
class MeterSnapshot:
    track: Track | None
    passenger_fixes: list[Fix]
    # The driver's fixes from `track` on, in time order. None if there are none.
    new_fixes: list[Fix] | None


def _build_json_object(**columns: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.json_build_object(*chain.from_iterable(columns.items()))


rides = Ride.__table__
meters = TripMeter.__table__
pings = LocationPing.__table__

CHECKPOINT_AT = type_coerce(meters.c.track, JSONB)["newest_fix"]["at"].astext.cast(
    DateTime(timezone=True)
)
FIX_JSON = _build_json_object(
    point=_build_json_object(lat=pings.c.lat, lng=pings.c.lng),
    at=pings.c.at,
    accuracy_m=pings.c.accuracy_m,
)
NEW_FIXES_JSON = (
    select(func.json_agg(aggregate_order_by(FIX_JSON, pings.c.at)))
    .where(
        pings.c.ride_id == meters.c.ride_id,
        pings.c.at >= func.coalesce(CHECKPOINT_AT, rides.c.in_trip_at),
    )
    .correlate_except(pings)
    .scalar_subquery()
)
SNAPSHOT_JSON = _build_json_object(
    track=meters.c.track, passenger_fixes=meters.c.passenger_fixes, new_fixes=NEW_FIXES_JSON
)
# Over `rides`. Null unless the trip is under way.
METER_SNAPSHOT_COLUMN = type_coerce(
    select(SNAPSHOT_JSON).where(meters.c.ride_id == rides.c.id).scalar_subquery(),
    TypedJson(MeterSnapshot),
)
