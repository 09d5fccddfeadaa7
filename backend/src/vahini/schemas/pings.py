from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from vahini.schemas.base import Schema
from vahini.schemas.places import Coordinates

MAX_PINGS_PER_REQUEST = 1000
MIN_PING_TIME = datetime(2000, 1, 1, tzinfo=UTC)

DeviceTime = Annotated[AwareDatetime, Field(gt=MIN_PING_TIME)]


class Ping(Coordinates):
    # iOS reports -1 when the heading is unknown.
    heading: Annotated[float, Field(ge=-1, le=360)] | None = None
    accuracy_m: Annotated[float, Field(ge=0, le=1e7)] | None = None
    at: DeviceTime


PingBatch = Annotated[list[Ping], Field(max_length=MAX_PINGS_PER_REQUEST)]


class PositionView(Schema):
    lat: float
    lng: float
    heading: float | None
    at: datetime
