import asyncio
import json
from functools import partialmethod

EVENT_TIMEOUT_S = 10


class Actor:
    """A signed-in user of the API. `get`, `post` and the like return the raw response."""

    def __init__(self, client, token, user):
        self.client = client
        self.token = token
        self.id = str(user.id) if user else None
        self.phone = user.phone if user else None
        self.headers = {"Authorization": f"Bearer {token}"}

    async def send_request(self, method, path, body=None, **options):
        return await self.client.request(method, path, json=body, headers=self.headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    async def fetch_json(self, path):
        return read_json(await self.get(path))


class EventSocket:
    def __init__(self, connection):
        self.connection = connection

    async def send_message(self, message):
        await self.connection.send(json.dumps(message))

    async def receive_event(self, event_type):
        """Return the next event of `event_type`, skipping others."""
        async with asyncio.timeout(EVENT_TIMEOUT_S):
            while (event := json.loads(await self.connection.recv()))["type"] != event_type:
                pass
        return event

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), EVENT_TIMEOUT_S)
        return self.connection.close_code


def assert_success(response):
    """Check a set-up call, so that a test cannot pass because its set-up failed."""
    assert response.is_success, f"status_code={response.status_code}: {response.text}"


async def send_concurrently(requests):
    """Await `requests` together. Each must succeed."""
    for response in await asyncio.gather(*requests):
        assert_success(response)


def read_json(response):
    """Return the body of a call that must succeed."""
    assert_success(response)
    return response.json() if response.content else None


def get_error(response):
    return response.status_code, response.json().get("code")
