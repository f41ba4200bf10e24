"""The mail outbox. A row is written in the transaction that causes it, and sent by a job."""

from collections.abc import Mapping
from enum import StrEnum

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.notifications.models import OutboxMail
from hereabouts.users.models import User


class MailTemplate(StrEnum):
    """Each value names a `.txt` file in `templates/`."""

    EVENT_APPROVED = "event_approved"
    EVENT_REJECTED = "event_rejected"
    DRAW_WON = "draw_won"
    DELETION_REQUESTED = "deletion_requested"
    MODERATION_DECISION = "moderation_decision"


async def queue_mail(
    session: AsyncSession, user: User, template: MailTemplate, context: Mapping[str, str]
) -> None:
    """Queue `template` for the user's current address. A user without one gets no mail."""
    if user.email is None:
        return
    session.add(
        OutboxMail(
            user_id=user.id, recipient=user.email, template_name=template, context=dict(context)
        )
    )
    await session.flush()
