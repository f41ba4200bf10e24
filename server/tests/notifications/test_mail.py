import asyncio
import email
import email.policy
from datetime import timedelta

import pytest
import time_machine
from aiosmtpd.smtp import SMTP

from hereabouts.core import jobs
from hereabouts.core.time import get_current_time
from hereabouts.notifications.mail import MailTemplate, queue_mail
from hereabouts.notifications.mail_delivery import MAX_ATTEMPT_COUNT
from hereabouts.notifications.tasks import send_due_mail

CONTEXT = {
    "event_title": "Café Öl",
    "reason": "Add the venue.",
    "prize": "Two passes",
    "redemption_code": "ABCD-2345",
    "redemption_instructions": "Ask at the door.",
    "title": "Your review was hidden",
    "body": "Reason: spam",
}


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not self.is_available:
            return "451 Try again later"
        content = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(content)
        return "250 OK"


@pytest.fixture
def smtp_handler():
    return RecordingHandler()


@pytest.fixture
async def run_mail_job(settings, smtp_handler):
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(smtp_handler, hostname="localhost"), "127.0.0.1")
    smtp_settings = settings.model_copy(
        update={"smtp_port": server.sockets[0].getsockname()[1], "smtp_starttls": False}
    )
    async with server:
        yield lambda: jobs.run_job(send_due_mail, smtp_settings)


@pytest.fixture
def create_mail(session, create_user):
    async def create(template=MailTemplate.EVENT_REJECTED, address="zoe@example.com", **context):
        await queue_mail(session, await create_user(email=address), template, CONTEXT | context)
        await session.commit()

    return create


def get_content(message, subtype):
    return next(
        part for part in message.walk() if part.get_content_subtype() == subtype
    ).get_content()


@pytest.mark.parametrize(
    ("template", "expected_text"),
    [
        (MailTemplate.EVENT_APPROVED, "Café Öl"),
        (MailTemplate.EVENT_REJECTED, "Add the venue."),
        (MailTemplate.DRAW_WON, "ABCD-2345"),
        (MailTemplate.DELETION_REQUESTED, "within 30 days"),
        (MailTemplate.MODERATION_DECISION, "support@example.com"),
    ],
)
async def test_mail_has_a_text_and_an_html_part(
    create_mail, run_mail_job, smtp_handler, template, expected_text
):
    await create_mail(template)

    await run_mail_job()

    [message] = smtp_handler.messages
    assert message["To"].addresses[0].addr_spec == "zoe@example.com"
    assert expected_text in get_content(message, "plain")
    assert expected_text in get_content(message, "html")


async def test_markup_in_user_text_stays_text(create_mail, run_mail_job, smtp_handler):
    await create_mail(reason="<b>R&B</b> {{ 1 }}")

    await run_mail_job()

    [message] = smtp_handler.messages
    assert "<b>R&B</b> {{ 1 }}" in get_content(message, "plain")
    assert "&lt;b&gt;R&amp;B&lt;/b&gt; {{ 1 }}" in get_content(message, "html")


async def test_line_break_in_a_title_stays_in_the_subject(create_mail, run_mail_job, smtp_handler):
    await create_mail(event_title="Jazz\r\nBcc: other@example.com")

    await run_mail_job()

    [message] = smtp_handler.messages
    assert message["Subject"] == "“Jazz Bcc: other@example.com” needs changes"


async def test_user_without_an_address_gets_no_mail(create_mail, list_outbox_mails):
    await create_mail(address=None)

    assert await list_outbox_mails() == []


async def test_concurrent_jobs_send_a_mail_once(create_mail, run_mail_job, smtp_handler):
    await create_mail()

    await asyncio.gather(run_mail_job(), run_mail_job())
    await run_mail_job()

    assert len(smtp_handler.messages) == 1


async def test_failed_mail_is_retried_after_a_delay(create_mail, run_mail_job, smtp_handler):
    await create_mail()
    smtp_handler.is_available = False
    await run_mail_job()
    smtp_handler.is_available = True

    await run_mail_job()
    assert smtp_handler.messages == []

    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        await run_mail_job()
    assert len(smtp_handler.messages) == 1


async def test_invalid_address_does_not_block_later_mail(create_mail, run_mail_job, smtp_handler):
    await create_mail(address="not an address")
    await create_mail()

    await run_mail_job()
    await run_mail_job()

    assert len(smtp_handler.messages) == 1


async def test_mail_is_discarded_after_the_last_attempt(
    create_mail, run_mail_job, smtp_handler, list_outbox_mails
):
    await create_mail()
    smtp_handler.is_available = False

    for attempt_index in range(MAX_ATTEMPT_COUNT):
        with time_machine.travel(get_current_time() + timedelta(days=2 * attempt_index)):
            await run_mail_job()

    assert await list_outbox_mails() == []
