from typing import Annotated, Literal

from pydantic import Field

from vahini.domain.enums import PaymentMethod
from vahini.schemas.base import Schema
from vahini.schemas.places import Coordinates
from vahini.settings import APP_VERSION_PATTERN


class HealthView(Schema):
    status: Literal["ok"]


class ConfigView(Schema):
    city_name: str
    city_center: Coordinates
    # True once OpenStreetMap data is imported, which the app must then credit.
    uses_open_street_map: bool
    emergency_number: str
    # Null when calls between passenger and driver are not set up.
    relay_number: str | None
    low_battery_percent: int
    night_start_hour: int
    night_end_hour: int
    payment_methods: list[PaymentMethod]
    search_radius_m: int
    idle_ping_interval_s: int
    ride_ping_interval_s: int
    stale_position_age_s: int
    min_app_version: str
    # An IANA name.
    time_zone: str
    min_schedule_lead_s: int
    max_schedule_lead_s: int


class ClientErrorReport(Schema):
    app_version: Annotated[str, Field(pattern=APP_VERSION_PATTERN)]
    platform: Literal["ios", "android", "web"]
    error_name: Annotated[str, Field(pattern=r"^[A-Za-z][A-Za-z_ ]{0,63}$")]
    stack: Annotated[str, Field(max_length=8000)]
