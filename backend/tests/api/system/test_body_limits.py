import asyncio

from tests.support.actor import get_error


async def test_oversized_upload_is_refused_before_it_is_sent(client):
    reader, writer = await asyncio.open_connection(client.base_url.host, client.base_url.port)

    writer.write(b"POST /driver/documents HTTP/1.1\r\nHost: x\r\nContent-Length: 99000000\r\n\r\n")

    assert (await reader.readline()).startswith(b"HTTP/1.1 413")
    writer.close()


async def test_anonymous_upload_is_refused_before_it_is_sent(client):
    reader, writer = await asyncio.open_connection(client.base_url.host, client.base_url.port)

    writer.write(b"POST /driver/documents HTTP/1.1\r\nHost: x\r\nContent-Length: 9000000\r\n\r\n")

    assert (await reader.readline()).startswith(b"HTTP/1.1 401")
    writer.close()


async def test_oversized_json_is_refused(passenger):
    assert get_error(await passenger.patch("/me", {"name": "A" * 300_000})) == (413, "too_large")


async def test_oversized_body_of_undeclared_length_is_refused(passenger):
    async def generate_chunks():
        yield b" " * 300_000

    response = await passenger.patch("/me", content=generate_chunks())

    assert get_error(response) == (413, "too_large")


async def test_deeply_nested_json_is_refused(client, passenger):
    headers = passenger.headers | {"Content-Type": "application/json"}

    response = await client.patch("/me", content="[" * 100_000 + "]" * 100_000, headers=headers)

    assert get_error(response) == (400, "invalid_input")
