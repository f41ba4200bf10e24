"""The notifications and mail that report a draw's outcome."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.draws.models import Draw, DrawCancelReason, DrawEntry
from hereabouts.events.models import Event
from hereabouts.events.public_values import get_public_values
from hereabouts.notifications.mail import MailTemplate, queue_mail
from hereabouts.notifications.models import NotificationTarget, NotificationType
from hereabouts.notifications.service import NotificationContent, create_notifications
from hereabouts.users.models import User

CANCEL_EXPLANATIONS = {
    DrawCancelReason.EVENT_CANCELLED: "the event was cancelled",
    DrawCancelReason.EVENT_NOT_PUBLISHED: "the event wasn't published when the draw closed",
    DrawCancelReason.NO_ENTRIES: "it had no valid entries",
    DrawCancelReason.MODERATION: "a moderator removed it",
}
# The organizer caused the other cancellations, or is told of them by the moderator's decision.
ORGANIZER_NOTICE_REASONS = (DrawCancelReason.EVENT_NOT_PUBLISHED, DrawCancelReason.NO_ENTRIES)


async def notify_result(session: AsyncSession, draw: Draw, event: Event, winner: User) -> None:
    event_title = get_public_values(event).title
    await create_notifications(
        session,
        [winner.id],
        build_content(draw, "You won!", f"You won “{draw.prize}”. Your prize code is ready."),
    )
    await create_notifications(
        session,
        select_entrant_ids(draw).where(DrawEntry.user_id != winner.id),
        build_content(
            draw, "Not this time", f"Entry {draw.winning_number} won the draw for “{draw.prize}”."
        ),
    )
    await create_notifications(
        session,
        [event.organizer_id],
        build_content(
            draw,
            "Your draw has a winner",
            f"Entry {draw.winning_number} won “{draw.prize}” at {event_title}.",
            NotificationTarget.EVENT_MANAGE,
        ),
    )
    mail_context = {
        "event_title": event_title,
        "prize": draw.prize,
        "redemption_code": str(draw.redemption_code),
        "redemption_instructions": draw.redemption_instructions,
    }
    await queue_mail(session, winner, MailTemplate.DRAW_WON, mail_context)


async def notify_cancellation(session: AsyncSession, draw: Draw, reason: DrawCancelReason) -> None:
    body = f"The draw for “{draw.prize}” is off because {CANCEL_EXPLANATIONS[reason]}."
    await create_notifications(
        session, select_entrant_ids(draw), build_content(draw, "Your coins are back", body)
    )
    if reason in ORGANIZER_NOTICE_REASONS:
        await create_notifications(
            session,
            select(Event.organizer_id).where(Event.id == draw.event_id),
            build_content(draw, "Your draw was cancelled", body, NotificationTarget.EVENT_MANAGE),
        )


def select_entrant_ids(draw: Draw) -> Select[UUID]:
    return select(DrawEntry.user_id).where(DrawEntry.draw_id == draw.id)


def build_content(
    draw: Draw, title: str, body: str, target: NotificationTarget = NotificationTarget.MY_ENTRIES
) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.DRAW_RESULT,
        target=target,
        ref_id=draw.event_id,
        title=title,
        body=body,
    )
