"""A loopback SMTP server that keeps mail in memory and lists it at GET /dev/mail."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter
from pydantic import BaseModel


class ReceivedMail(BaseModel):
    to: list[str]
    subject: str
    text: str


class SmtpSink:
    def __init__(self) -> None:
        self.messages: list[ReceivedMail] = []
        self.router = APIRouter(include_in_schema=False)
        self.router.add_api_route("/dev/mail", self.list_messages)

    async def list_messages(self) -> list[ReceivedMail]:
        return self.messages[::-1]

    # aiosmtpd looks the hook up by this name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        text = message.get_body(("plain", "html")).get_content()
        self.messages.append(
            ReceivedMail(to=envelope.rcpt_tos, subject=message["Subject"], text=text)
        )
        return "250 OK"

    @contextmanager
    def listen(self, port: int) -> Iterator[None]:
        controller = Controller(self, hostname="127.0.0.1", port=port)
        controller.start()
        try:
            yield
        finally:
            controller.stop()
