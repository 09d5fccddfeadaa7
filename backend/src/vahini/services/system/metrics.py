"""Every metric is queried from the database, so any worker reports for the whole deployment."""

from datetime import datetime, timedelta
from typing import Any

from prometheus_client import CollectorRegistry, Gauge
from sqlalchemy import Select, extract, func, select
from sqlalchemy.orm import InstrumentedAttribute

from vahini.models.message import OutboxMessage
from vahini.models.monitoring import ClientError
from vahini.models.ride import RIDE_IS_ACTIVE, RIDE_IS_SEARCHING, Ride
from vahini.models.safety import INCIDENT_IS_RANKED, INCIDENT_IS_UNACKNOWLEDGED
from vahini.services.common.context import Context
from vahini.services.notifications.presence import select_socket_count
from vahini.services.system.client_errors import CLIENT_ERROR_WINDOW

SEARCH_WINDOW = timedelta(minutes=5)


async def collect_metrics(context: Context) -> CollectorRegistry:
    registry = CollectorRegistry()
    async with context.open_autocommit_session() as session:
        for name, description, query in _list_gauges(context.get_now()):
            gauge = Gauge(name, description, namespace="vahini", registry=registry)
            gauge.set(await session.scalar(query) or 0)
    return registry


def _list_gauges(now: datetime) -> list[tuple[str, str, Select[Any]]]:
    return [
        (
            "search_median_seconds",
            "Median time from booking to match, of active rides matched recently",
            _select_search_percentile(0.5, now),
        ),
        (
            "search_p95_seconds",
            "95th percentile of the time from booking to match, of active rides matched recently",
            _select_search_percentile(0.95, now),
        ),
        (
            "searching_rides",
            "Rides that wait for a driver",
            select(func.count()).select_from(Ride).where(RIDE_IS_SEARCHING),
        ),
        (
            "open_incidents",
            "Incidents that are not resolved",
            select(func.count()).where(INCIDENT_IS_RANKED),
        ),
        (
            "untaken_incidents",
            "Incidents that no operator has taken",
            select(func.count()).where(INCIDENT_IS_UNACKNOWLEDGED),
        ),
        (
            "outbox_messages",
            "SMS messages that wait to be sent",
            select(func.count(OutboxMessage.id)),
        ),
        (
            "outbox_age_seconds",
            "Age of the oldest unsent SMS message",
            _select_maximum_age(OutboxMessage.created_at, now),
        ),
        ("open_sockets", "WebSockets on running workers", select_socket_count()),
        (
            "client_errors",
            "Crash reports from the app in the last hour",
            select(func.count()).where(ClientError.reported_at >= now - CLIENT_ERROR_WINDOW),
        ),
    ]


def _select_search_percentile(fraction: float, now: datetime) -> Select[Any]:
    duration_s = extract("epoch", Ride.matched_at - Ride.requested_at)
    return select(func.percentile_disc(fraction).within_group(duration_s)).where(
        RIDE_IS_ACTIVE, Ride.matched_at >= now - SEARCH_WINDOW
    )


def _select_maximum_age(column: InstrumentedAttribute[datetime], now: datetime) -> Select[Any]:
    return select(extract("epoch", now - func.min(column)))
