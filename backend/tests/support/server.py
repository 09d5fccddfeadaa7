import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from vahini.main import UVICORN_OPTIONS


@asynccontextmanager
async def serve_on_loopback(app, **options):
    """Serve `app` in this event loop, without its lifespan, and yield its URL."""
    config = uvicorn.Config(
        app, lifespan="off", log_config=None, timeout_keep_alive=3600, **UVICORN_OPTIONS | options
    )
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
