import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import TypeAdapter, ValidationError

from vahini.domain.enums import Role
from vahini.domain.rate_limit import TokenBucket
from vahini.errors import (
    ForbiddenError,
    RegistrationRequiredError,
    UnauthenticatedError,
    VahiniError,
)
from vahini.models.account import User
from vahini.realtime.hub import CLOSE_CODE_LIMIT_EXCEEDED, SocketHub, Subscription
from vahini.realtime.publisher import OPERATORS
from vahini.routers.dependencies import get_user
from vahini.routers.error_handlers import build_error_view, build_invalid_input_error
from vahini.schemas.events import (
    ClientMessage,
    ErrorEvent,
    HeartbeatEvent,
    HeartbeatMessage,
    OfferAnswerMessage,
    PingMessage,
    ServerEvent,
)
from vahini.services.accounts.sessions import authenticate_session, decode_session_id
from vahini.services.common.context import Context
from vahini.services.common.rate_limits import SOCKET_MESSAGE_RATE
from vahini.services.notifications.presence import record_presence
from vahini.services.ride_flow.offers import answer_offer
from vahini.services.rides.ping_buffer import PingBuffer

# A browser cannot set headers, so it offers the subprotocols ["bearer", <token>] instead.
BEARER_SUBPROTOCOL = "bearer"
MAX_SOCKETS_PER_SESSION = 10
CLIENT_MESSAGE_ADAPTER: TypeAdapter[ClientMessage] = TypeAdapter(ClientMessage)

# Declaring the events as a webhook puts their models into the OpenAPI file.
event_declarations = APIRouter(tags=["socket"])


@event_declarations.post("socket-message")
async def declare_socket_messages(message: ClientMessage) -> ServerEvent:
    """The request lists what a client sends on `/ws`; the response, what the server sends."""
    raise NotImplementedError


async def serve_socket(websocket: WebSocket) -> None:
    context: Context = websocket.app.state.context
    hub: SocketHub = websocket.app.state.hub
    with hub.open_subscription() as subscription:
        try:
            session_id = decode_session_id(context, read_token(websocket))
            # Subscribe first, so that a revocation during authentication is not missed.
            hub.add_recipient(subscription, session_id)
            user = await get_user(await authenticate_session(context, session_id))
        except (UnauthenticatedError, RegistrationRequiredError):
            await websocket.close()
            return
        # The newest is kept: older ones are usually stale connections.
        hub.close_oldest_subscriptions(session_id, MAX_SOCKETS_PER_SESSION)
        hub.add_recipient(subscription, user.id)
        if user.role is Role.OPS:
            hub.add_recipient(subscription, OPERATORS)
        async with record_presence(context, user, hub.worker_key):
            await _exchange_messages(websocket, context, user, subscription)


async def _exchange_messages(
    websocket: WebSocket, context: Context, user: User, subscription: Subscription
) -> None:
    offers_bearer = BEARER_SUBPROTOCOL in websocket.scope["subprotocols"]
    await websocket.accept(BEARER_SUBPROTOCOL if offers_bearer else None)
    writer = asyncio.create_task(_write_messages(websocket, subscription))
    try:
        await _read_messages(websocket, context, user, subscription)
    finally:
        writer.cancel()


def read_token(connection: HTTPConnection) -> str:
    _scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
    subprotocols = connection.scope.get("subprotocols", [])
    return token or next((name for name in subprotocols if name != BEARER_SUBPROTOCOL), "")


async def _write_messages(websocket: WebSocket, subscription: Subscription) -> None:
    # The server raises RuntimeError for a write after it has closed the connection itself.
    with suppress(WebSocketDisconnect, RuntimeError):
        while subscription.close_code is None:
            for message in await subscription.take_messages():
                await websocket.send_text(message)
        await websocket.close(subscription.close_code, subscription.close_reason)


async def _read_messages(
    websocket: WebSocket, context: Context, user: User, subscription: Subscription
) -> None:
    ping_buffer: PingBuffer = websocket.app.state.ping_buffer
    message_bucket = TokenBucket(SOCKET_MESSAGE_RATE)
    # Read once: an ORM attribute is slow, and this loop runs for every ping.
    user_id, is_driver = user.id, user.role is Role.DRIVER
    while (frame := await websocket.receive())["type"] == "websocket.receive":
        if not message_bucket.take_token(context.get_now().timestamp()):
            subscription.request_close(CLOSE_CODE_LIMIT_EXCEEDED)
            continue
        try:
            match _parse_message(frame.get("text") or frame.get("bytes") or ""):
                case PingMessage() as ping if is_driver:
                    await ping_buffer.add_ping(user_id, ping)
                case OfferAnswerMessage() as answer if is_driver:
                    await answer_offer(context, user, answer)
                case HeartbeatMessage():
                    heartbeat = HeartbeatEvent(server_time=context.get_now())
                    subscription.queue_message(heartbeat.model_dump_json())
                case message:
                    raise ForbiddenError(f"type={message.type} requires role={Role.DRIVER}")
        except VahiniError as error:
            event = ErrorEvent.model_validate(build_error_view(error))
            subscription.queue_message(event.model_dump_json())


def _parse_message(data: str | bytes) -> ClientMessage:
    try:
        return CLIENT_MESSAGE_ADAPTER.validate_json(data)
    except ValidationError as error:
        raise build_invalid_input_error(error.errors()) from error
