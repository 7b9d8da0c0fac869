import asyncio
from email.message import EmailMessage

import aiosmtplib
from aiosmtpd.smtp import SMTP

from dev.simulator.mail import MailHandler
from dev.simulator.models import SimulatorState


async def test_mail_is_stored_decoded():
    state = SimulatorState()
    message = EmailMessage()
    message["Subject"] = "Grüße"
    message.set_content("Één link")
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailHandler(state), hostname="localhost"), "127.0.0.1", 0
    )

    async with server:
        await aiosmtplib.send(
            message,
            sender="crewline@example.com",
            recipients=["anna@example.com"],
            hostname="127.0.0.1",
            port=server.sockets[0].getsockname()[1],
            local_hostname="localhost",
        )

    assert [(mail.subject, mail.text.strip()) for mail in state.mail] == [("Grüße", "Één link")]
