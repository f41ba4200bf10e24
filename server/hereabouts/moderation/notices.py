"""Tells an author about a decision. `publishing` announces approvals and rejections."""

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.moderation.models import ModerationAction, ModerationDecision
from hereabouts.moderation.schemas import TargetContent
from hereabouts.notifications.mail import MailTemplate, queue_mail
from hereabouts.notifications.models import NotificationTarget, NotificationType
from hereabouts.notifications.service import NotificationContent, create_notifications
from hereabouts.users.models import User

NOTICE_TEMPLATES = {
    ModerationAction.DISMISS_REPORT: (
        "A report was dismissed",
        "A moderator checked a report about your {target_type} and took no action.",
    ),
    ModerationAction.HIDE_REVIEW: (
        "Your review was hidden",
        "A moderator hid your review of “{title}”. Reason: {reason}",
    ),
    ModerationAction.UNHIDE_REVIEW: (
        "Your review is visible again",
        "A moderator restored your review of “{title}”. Reason: {reason}",
    ),
    ModerationAction.CANCEL_EVENT: (
        "Your event was cancelled",
        "A moderator cancelled “{title}”. Reason: {reason}",
    ),
    ModerationAction.CANCEL_DRAW: (
        "Your draw was cancelled",
        "A moderator cancelled the draw for “{title}” and refunded its entries. Reason: {reason}",
    ),
    ModerationAction.SUSPEND_USER: (
        "Your account is suspended",
        "A moderator suspended your Hereabouts account. Reason: {reason}",
    ),
    ModerationAction.REINSTATE_USER: (
        "Your account is active again",
        "A moderator lifted your suspension, and you can sign in again. Reason: {reason}",
    ),
}


async def notify_author(
    session: AsyncSession, decision: ModerationDecision, target: TargetContent | None
) -> None:
    title, body_template = NOTICE_TEMPLATES[decision.action]
    body = body_template.format(
        target_type=decision.target_type,
        title=target.title if target else "",
        reason=decision.reason,
    )
    content = NotificationContent(
        type=NotificationType.MODERATION,
        target=NotificationTarget.NOTIFICATIONS,
        title=title,
        body=body,
        # Lets the purge of the event's organizer find this notice, which quotes the event.
        ref_id=target.event_id if target else None,
    )
    await create_notifications(session, [decision.target_user_id], content)
    if decision.action != ModerationAction.DISMISS_REPORT:
        author = await session.get_one(User, decision.target_user_id)
        context = {"title": title, "body": body}
        await queue_mail(session, author, MailTemplate.MODERATION_DECISION, context)
