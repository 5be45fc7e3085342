import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from dayleaf.auth.mailer import SmtpMailer
from dayleaf.errors import UnavailableError
from dayleaf.settings import SmtpSettings
from tests.support.inbox import Inbox


@pytest.fixture
async def inbox():
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        inbox.port = server.sockets[0].getsockname()[1]
        yield inbox


async def send_message(inbox, security="none"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=inbox.port,
        smtp_security=security,
        smtp_sender="Dayleaf <hello@example.com>",
    )
    await SmtpMailer(settings).send_message("ada@example.com", "Your code", "It is 123456")


async def test_the_message_reaches_its_recipient(inbox):
    await send_message(inbox)

    [envelope] = inbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("hello@example.com", ["ada@example.com"])
    assert (message["Subject"], message.get_content().strip()) == ("Your code", "It is 123456")


async def test_a_refused_message_is_reported_as_unavailable(inbox):
    inbox.reply = "451 Try again later"

    with pytest.raises(UnavailableError):
        await send_message(inbox)


async def test_nothing_is_sent_in_plain_text_when_starttls_is_required(inbox):
    with pytest.raises(UnavailableError):
        await send_message(inbox, security="starttls")

    assert inbox.envelopes == []
