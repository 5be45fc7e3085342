import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from dayleaf.errors import UnavailableError
from dayleaf.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        """Send plain text. Raises UnavailableError if the message is not accepted."""


@dataclass(frozen=True)
class SmtpMailer:
    settings: SmtpSettings

    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=self.settings.smtp_password,
                use_tls=self.settings.smtp_security == "tls",
                start_tls=self.settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("SMTP delivery failed: %s", type(error).__name__)
            raise UnavailableError("The mail server did not accept the message.") from error
