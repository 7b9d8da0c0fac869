"""An SMTP handler that stores mail in the simulator instead of relaying it."""

from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.simulator.models import Mail, SimulatorState


class MailHandler:
    def __init__(self, state: SimulatorState) -> None:
        self.state = state

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain", "html"))
        self.state.mail.append(
            Mail(
                sender=message.get("From", ""),
                recipients=envelope.rcpt_tos,
                subject=message.get("Subject", ""),
                text=body.get_content() if body else "",
            )
        )
        return "250 OK"
