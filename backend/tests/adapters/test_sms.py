import asyncio
import threading

import pytest

from tests.support.server import find_free_port
from tests.support.smtp import (
    ContentRefusingInbox,
    QuitFailingInbox,
    RefusingInbox,
    build_sender,
    run_smtp_server,
)
from vahini.adapters.sms import SIGN_IN_THREAD_COUNT, SmsRefusedError
from vahini.errors import SmsUnavailableError

PHONE = "+919876501234"


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def inbox(port):
    with run_smtp_server(port) as messages:
        yield messages


async def test_send_sms_addresses_gateway(port, inbox):
    await build_sender(port).send_sms(PHONE, "Hello")

    assert inbox[0]["To"] == "919876501234@gateway.test"


@pytest.mark.parametrize("text", ["ನಿಮ್ಮ ಕೋಡ್ 123456", "Hi\r\n.\r\nBcc: other@gateway.test"])
async def test_send_sms_keeps_text_as_body(port, inbox, text):
    await build_sender(port).send_sms(PHONE, text)

    assert inbox[0].get_content().rstrip() == text


async def test_send_sms_fails_when_server_is_down(port):
    with pytest.raises(SmsUnavailableError):
        await build_sender(port).send_sms(PHONE, "Hello")


@pytest.mark.usefixtures("inbox")
async def test_starttls_never_falls_back_to_clear_text(port):
    with pytest.raises(SmsUnavailableError):
        await build_sender(port, "starttls").send_sms(PHONE, "Hello")


@pytest.mark.parametrize(
    ("refusing_inbox", "expected_type", "expected_text"),
    [
        (RefusingInbox(550), SmsRefusedError, "SMTPRecipientsRefused, smtp_code=550"),
        (RefusingInbox(451), SmsUnavailableError, "SMTPRecipientsRefused, smtp_code=451"),
        (ContentRefusingInbox(), SmsRefusedError, "SMTPDataError, smtp_code=554"),
    ],
)
async def test_delivery_error_has_smtp_code_and_no_phone(
    port, refusing_inbox, expected_type, expected_text
):
    with run_smtp_server(port, refusing_inbox), pytest.raises(SmsUnavailableError) as raised:
        await build_sender(port).send_sms(PHONE, "Hello")

    assert (raised.type, str(raised.value)) == (
        expected_type,
        f"SMTP delivery failed: {expected_text}",
    )


async def test_error_at_quit_is_not_a_failure(port):
    with run_smtp_server(port, QuitFailingInbox()) as messages:
        await build_sender(port).send_sms(PHONE, "Hello")

    assert len(messages) == 1


@pytest.fixture
async def saturated_sender(port, inbox, monkeypatch):
    """A sender whose sign-in threads all wait for a connection."""
    sender = build_sender(port)
    open_connection = sender._open_connection
    release = threading.Event()

    def open_delayed_connection():
        if threading.current_thread().name.startswith("smtp-sign-in"):
            release.wait()
        return open_connection()

    monkeypatch.setattr(sender, "_open_connection", open_delayed_connection)
    sends = asyncio.gather(
        *(sender.send_sign_in_code(PHONE, "Code") for _ in range(SIGN_IN_THREAD_COUNT))
    )
    # Yields once, which starts the sends.
    await asyncio.sleep(0)
    yield sender
    release.set()
    await sends


async def test_sign_in_code_fails_immediately_when_thread_pool_is_full(saturated_sender):
    with pytest.raises(SmsUnavailableError, match="threads are busy"):
        await saturated_sender.send_sign_in_code(PHONE, "Code")


async def test_busy_sign_in_threads_do_not_delay_other_sms(saturated_sender, inbox):
    await saturated_sender.send_sms(PHONE, "SOS")

    assert [message.get_content().rstrip() for message in inbox] == ["SOS"]


async def test_failed_sign_in_code_frees_its_thread(port):
    sender = build_sender(port)
    sends = [sender.send_sign_in_code(PHONE, "Code") for _ in range(SIGN_IN_THREAD_COUNT)]
    await asyncio.gather(*sends, return_exceptions=True)

    with run_smtp_server(port) as messages:
        await sender.send_sign_in_code(PHONE, "Code")

    assert len(messages) == 1
