"""Sends mail through the operator's SMTP server."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib
import structlog

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")
MIN_PERMANENT_REPLY_CODE = 500
TIMEOUT_SECONDS = 20

logger = structlog.get_logger()


class SmtpMailer:
    """smtps:// connects with TLS. smtp:// requires STARTTLS, except on the loopback interface."""

    def __init__(self, smtp_url: str, *, sender: str) -> None:
        self._url = urlsplit(smtp_url)
        self._sender = sender
        self._sender_domain = parseaddr(sender)[1].rpartition("@")[2]

    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        """Raise if a retry can succeed. A permanent refusal of recipient is only logged."""
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message.set_content(text)
        try:
            await self._submit_message(message, recipient)
        except aiosmtplib.SMTPRecipientsRefused as error:
            if error.recipients[0].code < MIN_PERMANENT_REPLY_CODE:
                raise
            logger.warning("mail_recipient_refused", reply_code=error.recipients[0].code)

    async def _submit_message(self, message: EmailMessage, recipient: str) -> None:
        url = self._url
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=url.hostname,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            start_tls=url.scheme == "smtp" and url.hostname not in LOOPBACK_HOSTS,
            local_hostname=self._sender_domain,
            timeout=TIMEOUT_SECONDS,
        )
