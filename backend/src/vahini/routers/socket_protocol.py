from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol


class AbortingWebSocketProtocol(WebSocketsSansIOProtocol):
    """Drops the connection of a client that has stopped reading.

    Such a client misses a keepalive ping, and uvicorn then calls `transport.close()`. That waits
    for the write buffer to drain, so the handler and the user's presence would never end.
    """

    def keepalive_timeout(self) -> None:
        super().keepalive_timeout()
        self.transport.abort()
