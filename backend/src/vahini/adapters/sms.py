import asyncio
import smtplib
import ssl
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from vahini.errors import SmsUnavailableError
from vahini.settings import SmtpSettings

# Below the app's 10 s request timeout, so that the app receives the SMS error.
SMTP_TIMEOUT_S = 8
OUTBOX_THREAD_COUNT = 8
SIGN_IN_THREAD_COUNT = 32
PERMANENT_FAILURE_CODES = range(500, 600)


class SmsRefusedError(SmsUnavailableError):
    """The gateway refused the message permanently, so a retry would fail too."""


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None:
        """Raise SmsUnavailableError when the message was not accepted for delivery."""

    async def send_sign_in_code(self, phone: str, text: str) -> None:
        """Like `send_sms`, with separate capacity: anonymous callers must not delay an SOS."""


class SmtpSmsSender:
    """Sends each SMS as an email to an email-to-SMS gateway."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()
        self._outbox_executor = ThreadPoolExecutor(OUTBOX_THREAD_COUNT, "smtp-outbox")
        self._sign_in_executor = ThreadPoolExecutor(SIGN_IN_THREAD_COUNT, "smtp-sign-in")
        self._sign_in_slots = threading.Semaphore(SIGN_IN_THREAD_COUNT)

    async def send_sms(self, phone: str, text: str) -> None:
        await asyncio.wrap_future(self._outbox_executor.submit(self._send_email, phone, text))

    async def send_sign_in_code(self, phone: str, text: str) -> None:
        if not self._sign_in_slots.acquire(blocking=False):
            raise SmsUnavailableError(f"all {SIGN_IN_THREAD_COUNT} sign-in SMTP threads are busy")
        future = self._sign_in_executor.submit(self._send_email, phone, text)
        # Released by the thread, which outlives a cancelled request.
        future.add_done_callback(lambda _: self._sign_in_slots.release())
        await asyncio.wrap_future(future)

    def _send_email(self, phone: str, text: str) -> None:
        settings = self._settings
        try:
            with closing(self._open_connection()) as smtp:
                if settings.smtp_security == "starttls":
                    smtp.starttls(context=self._tls_context)
                if settings.smtp_username:
                    smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                smtp.send_message(self._build_email(phone, text))
                # The message is accepted by now, and a retry would send it twice.
                with suppress(OSError):
                    smtp.quit()
        except OSError as error:
            raise _convert_smtp_error(error) from None

    def _build_email(self, phone: str, text: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = f"{phone.removeprefix('+')}@{self._settings.sms_gateway_domain}"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.sms_gateway_domain)
        message.set_content(text, cte="quoted-printable")
        return message

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_S, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_S)


def _convert_smtp_error(error: OSError) -> SmsUnavailableError:
    """Omit the text of `error`, which can hold the recipient's number."""
    smtp_code = _get_smtp_code(error)
    error_type = SmsRefusedError if smtp_code in PERMANENT_FAILURE_CODES else SmsUnavailableError
    return error_type(f"SMTP delivery failed: {type(error).__name__}, smtp_code={smtp_code}")


def _get_smtp_code(error: OSError) -> int | None:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(smtp_code, _)] = error.recipients.values()
        return smtp_code
    return error.smtp_code if isinstance(error, smtplib.SMTPResponseException) else None
