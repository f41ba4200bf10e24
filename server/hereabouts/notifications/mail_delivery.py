from datetime import timedelta

import structlog
from fastapi_mail import ConnectionConfig, FastMail
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.settings import Settings
from hereabouts.core.time import get_current_time
from hereabouts.notifications.mail_rendering import render_mail
from hereabouts.notifications.models import OutboxMail

SMTP_TIMEOUT_SECONDS = 10
FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles, so the last attempt comes about 34 hours after the first.
MAX_ATTEMPT_COUNT = 12

logger = structlog.stdlib.get_logger()


def create_mailer(settings: Settings) -> FastMail:
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_STARTTLS=settings.smtp_starttls and not settings.smtp_ssl,
            MAIL_SSL_TLS=settings.smtp_ssl,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Hereabouts",
            USE_CREDENTIALS=bool(settings.smtp_username),
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )


async def lock_next_due_mail(session: AsyncSession) -> OutboxMail | None:
    return await session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= get_current_time())
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


async def send_mail(session: AsyncSession, settings: Settings, mail: OutboxMail) -> bool:
    """Send `mail` and delete its row, or schedule a retry. Return whether it was sent."""
    try:
        await create_mailer(settings).send_message(render_mail(mail, settings))
    except Exception:
        # Any failure counts as an attempt, so that one bad row cannot block the outbox.
        logger.exception("mail_attempt_failed", mail_id=str(mail.id))
        await schedule_retry(session, mail)
        return False
    await session.delete(mail)
    return True


async def schedule_retry(session: AsyncSession, mail: OutboxMail) -> None:
    mail.next_attempt_at = get_current_time() + FIRST_RETRY_DELAY * 2**mail.attempt_count
    mail.attempt_count += 1
    if mail.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("mail_discarded", mail_id=str(mail.id), template_name=mail.template_name)
        await session.delete(mail)
