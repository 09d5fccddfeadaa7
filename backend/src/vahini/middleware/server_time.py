from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vahini.adapters.clock import Clock


class ServerTimeMiddleware:
    """Adds a `Server-Time` header, from which the app corrects a wrong phone clock."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                server_time = self._clock.get_now().isoformat(timespec="milliseconds")
                message["headers"] = [*message["headers"], (b"server-time", server_time.encode())]
            await send(message)

        await self._app(scope, receive, send_with_time if scope["type"] == "http" else send)
