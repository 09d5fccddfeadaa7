import pytest

from tests.support.server import find_free_port
from tests.support.smtp import build_sender, run_smtp_server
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
