import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from vahini.errors import SmsUnavailableError
from vahini.settings import SmtpSettings

# Below the app's 10 s request timeout, so that the app gets the real reason.
SMTP_TIMEOUT_S = 8


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None:
        """Raise SmsUnavailableError when the message was not accepted for delivery."""


class SmtpSmsSender:
    """Sends each SMS as an email to an email-to-SMS gateway."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    async def send_sms(self, phone: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = f"{phone.removeprefix('+')}@{self._settings.sms_gateway_domain}"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.sms_gateway_domain)
        message.set_content(text, cte="quoted-printable")
        try:
            await asyncio.to_thread(self._send_email, message)
        except OSError as error:
            # The error's own text can hold the recipient's number.
            raise SmsUnavailableError(f"SMTP delivery failed: {type(error).__name__}") from None

    def _send_email(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=self._tls_context)
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_S, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_S)
