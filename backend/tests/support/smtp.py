from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from vahini.adapters.sms import SmtpSmsSender
from vahini.settings import SmtpSettings


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


class RefusingInbox(Inbox):
    def __init__(self, smtp_code):
        super().__init__()
        self._smtp_code = smtp_code

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        return f"{self._smtp_code} <{address}> was refused"


class ContentRefusingInbox(Inbox):
    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        return "554 No template matches"


class QuitFailingInbox(Inbox):
    async def handle_QUIT(self, server, session, envelope):  # noqa: N802
        return "421 Shutting down"


@contextmanager
def run_smtp_server(port, inbox=None):
    """Yield the list that receives the server's messages."""
    controller = Controller(inbox or Inbox(), hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield controller.handler.messages
    finally:
        controller.stop()


def build_sender(port, security="none"):
    return SmtpSmsSender(
        SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=port,
            smtp_security=security,
            smtp_sender="sms@vahini.test",
            sms_gateway_domain="gateway.test",
        )
    )
