import asyncio
from collections import Counter
from contextlib import asynccontextmanager

import pytest

from tests.support.actor import assert_success, get_error
from tests.support.smtp import build_sender
from vahini.adapters import sms as sms_adapter
from vahini.errors import SignInCodeExpiredError, SignInLockedError, VahiniError
from vahini.services.accounts import sign_in

PHONE = "+919876501234"
# The most threads that asyncio's default pool has on any machine.
HUNG_REQUEST_COUNT = 32
CONNECTION_TIMEOUT_S = 30


async def request_code(client, phone=PHONE):
    return await client.post("/auth/otp/request", json={"phone": phone})


async def submit_wrong_codes(context, count):
    guesses = [sign_in.verify_code(context, PHONE, "wrong") for _ in range(count)]
    errors = await asyncio.gather(*guesses, return_exceptions=True)
    assert all(isinstance(error, VahiniError) for error in errors), errors


@pytest.fixture
async def code(client, sms):
    assert_success(await request_code(client))
    return sms.texts_by_phone[PHONE][-1][:6]


@pytest.fixture
def hang_sign_in_requests(client, sms, monkeypatch):
    """Within the block, sign-in requests wait for an SMTP server that never responds."""
    monkeypatch.setattr(sms_adapter, "SMTP_TIMEOUT_S", 60)

    @asynccontextmanager
    async def hang_requests():
        connections = asyncio.Queue()
        server = await asyncio.start_server(
            lambda _reader, writer: connections.put_nowait(writer), "127.0.0.1"
        )
        sender = build_sender(server.sockets[0].getsockname()[1])
        monkeypatch.setattr(sms, "send_sign_in_code", sender.send_sign_in_code)
        phones = [f"+9198765100{index:02d}" for index in range(HUNG_REQUEST_COUNT)]
        requests = asyncio.gather(*(request_code(client, phone) for phone in phones))
        async with asyncio.timeout(CONNECTION_TIMEOUT_S):
            writers = [await connections.get() for _ in phones]
        try:
            yield requests
        finally:
            for writer in writers:
                writer.close()
            server.close()
            await requests

    return hang_requests


@pytest.fixture
def connection_counts(context, monkeypatch):
    """The number of connections in use each time that a code is hashed."""
    counts = []
    hasher = sign_in.pbkdf2_sha256

    class RecordingHasher:
        def __getattr__(self, name):
            counts.append(context.engine.pool.checkedout())
            return getattr(hasher, name)

    monkeypatch.setattr(sign_in, "pbkdf2_sha256", RecordingHasher())
    return counts


async def test_unresponsive_smtp_server_does_not_block_api(passenger, hang_sign_in_requests):
    async with hang_sign_in_requests() as requests:
        response = await passenger.get("/me")

        assert (response.status_code, requests.done()) == (200, False)


async def test_unresponsive_smtp_server_does_not_block_verification(
    client, code, hang_sign_in_requests
):
    async with hang_sign_in_requests() as requests:
        response = await client.post("/auth/otp/verify", json={"phone": PHONE, "code": code})

        assert (response.status_code, requests.done()) == (200, False)


async def test_unresponsive_smtp_server_fails_code_requests(hang_sign_in_requests):
    async with hang_sign_in_requests() as requests:
        pass

    assert Counter(map(get_error, await requests)) == {(503, "sms_unavailable"): 32}


async def test_request_hashes_without_connection(client, connection_counts):
    assert_success(await request_code(client))

    assert connection_counts == [0]


async def test_verification_hashes_without_connection(context, code, connection_counts):
    await sign_in.verify_code(context, PHONE, code)

    assert connection_counts == [0]


async def test_guesses_past_limit_are_not_hashed(context, code, connection_counts):
    await submit_wrong_codes(context, 12)

    assert len(connection_counts) == 5


@pytest.fixture
def run_during_next_hash(monkeypatch):
    """Run a coroutine after the next code is hashed and before its result is stored."""
    run_in_thread = asyncio.to_thread

    def schedule_coroutine(coroutine):
        async def hash_and_run(*arguments):
            monkeypatch.setattr(asyncio, "to_thread", run_in_thread)
            result = await run_in_thread(*arguments)
            await coroutine
            return result

        monkeypatch.setattr(asyncio, "to_thread", hash_and_run)

    return schedule_coroutine


@pytest.fixture
def other_worker(app):
    """A context that shares the database with `context`, but no in-memory lock."""
    return app.state.background_context


async def test_correct_code_is_refused_if_other_worker_locks_phone_meanwhile(
    context, other_worker, code, run_during_next_hash
):
    run_during_next_hash(submit_wrong_codes(other_worker, 5))

    with pytest.raises(SignInLockedError):
        await sign_in.verify_code(context, PHONE, code)


async def test_correct_code_is_refused_if_other_worker_uses_it_meanwhile(
    context, other_worker, code, run_during_next_hash
):
    run_during_next_hash(sign_in.verify_code(other_worker, PHONE, code))

    with pytest.raises(SignInCodeExpiredError):
        await sign_in.verify_code(context, PHONE, code)
