from sqlalchemy import select

from vahini.domain.safety_triggers import NIGHT_END_HOUR, NIGHT_START_HOUR
from vahini.domain.scheduled_ride import MAX_LEAD, MIN_LEAD
from vahini.errors import ServiceUnavailableError
from vahini.realtime.listener import EventListener
from vahini.schemas.config import ConfigView, HealthView
from vahini.schemas.places import Coordinates
from vahini.services.common.context import Context
from vahini.services.maps.map_loading import is_map_imported
from vahini.services.payments.collection import list_payment_methods
from vahini.services.ride_flow.nearby_drivers import SEARCH_RADIUS_M
from vahini.services.rides.pings import (
    IDLE_PING_INTERVAL_S,
    RIDE_PING_INTERVAL_S,
    STALE_POSITION_AGE_S,
)
from vahini.services.safety.low_battery import LOW_BATTERY_PERCENT


async def check_health(context: Context, listener: EventListener) -> HealthView:
    if not listener.is_listening.is_set():
        raise ServiceUnavailableError("event listener is reconnecting")
    async with context.begin_transaction() as session:
        await session.execute(select(1))
    return HealthView(status="ok")


async def get_config(context: Context) -> ConfigView:
    settings = context.settings
    async with context.begin_transaction() as session:
        uses_open_street_map = await is_map_imported(session)
    return ConfigView(
        city_name=settings.city_name,
        city_center=Coordinates(lat=settings.city_lat, lng=settings.city_lng),
        uses_open_street_map=uses_open_street_map,
        emergency_number=settings.emergency_number,
        relay_number=settings.relay_number,
        low_battery_percent=LOW_BATTERY_PERCENT,
        night_start_hour=NIGHT_START_HOUR,
        night_end_hour=NIGHT_END_HOUR,
        payment_methods=list_payment_methods(context),
        search_radius_m=SEARCH_RADIUS_M,
        idle_ping_interval_s=IDLE_PING_INTERVAL_S,
        ride_ping_interval_s=RIDE_PING_INTERVAL_S,
        stale_position_age_s=STALE_POSITION_AGE_S,
        min_app_version=settings.min_app_version,
        time_zone=str(settings.time_zone),
        min_schedule_lead_s=MIN_LEAD.total_seconds(),
        max_schedule_lead_s=MAX_LEAD.total_seconds(),
    )
