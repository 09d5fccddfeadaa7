"""WebSocket messages."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from vahini.domain.ride_status import RideStatus
from vahini.schemas.base import ErrorView, Schema
from vahini.schemas.chat import ChatMessageView
from vahini.schemas.drivers import OfferAnswer, OfferView
from vahini.schemas.pings import Ping, PositionView


class RideUpdateEvent(Schema):
    type: Literal["ride.update"] = "ride.update"
    ride_id: UUID
    status: RideStatus
    version: int


class DriverPingEvent(PositionView):
    type: Literal["driver.ping"] = "driver.ping"
    ride_id: UUID


class OfferEvent(OfferView):
    type: Literal["offer"] = "offer"


class OfferWithdrawnEvent(Schema):
    type: Literal["offer.withdrawn"] = "offer.withdrawn"
    ride_id: UUID


class ChatMessageEvent(ChatMessageView):
    type: Literal["chat.message"] = "chat.message"
    ride_id: UUID


class Topic(StrEnum):
    ACCOUNT = "account"
    DRIVER = "driver"
    SAFETY = "safety"
    FEES = "fees"
    NOTICES = "notices"
    TICKETS = "tickets"
    SCHEDULING = "scheduling"
    # Everything under /ops.
    OPERATIONS = "operations"


class DataChangedEvent(Schema):
    """The client fetches its data of `topic` again."""

    type: Literal["data.changed"] = "data.changed"
    topic: Topic


class HeartbeatEvent(Schema):
    type: Literal["heartbeat"] = "heartbeat"
    server_time: datetime


class ErrorEvent(ErrorView):
    type: Literal["error"] = "error"


ServerEvent = (
    RideUpdateEvent
    | DriverPingEvent
    | OfferEvent
    | OfferWithdrawnEvent
    | ChatMessageEvent
    | DataChangedEvent
    | HeartbeatEvent
    | ErrorEvent
)


class PingMessage(Ping):
    type: Literal["driver.ping"]


class OfferAnswerMessage(OfferAnswer):
    type: Literal["offer.response"]


class HeartbeatMessage(Schema):
    type: Literal["heartbeat"]


ClientMessage = Annotated[
    PingMessage | OfferAnswerMessage | HeartbeatMessage, Field(discriminator="type")
]
