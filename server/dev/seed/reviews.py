"""Reviews, and the reports that fill the moderation queue."""

from datetime import timedelta
from itertools import cycle
from uuid import UUID

from dev.seed.catalog import EventSpec, OrganizerSpec, ReportSpec, build_seed_id
from dev.seed.context import SeedContext
from hereabouts.events.models import Event
from hereabouts.moderation.models import Report, ReportReason, TargetType
from hereabouts.reviews.models import Review
from hereabouts.users.models import User

SPAM_REPORT = ReportSpec(reason="spam", note="This is an advertisement, not a review.")

PastEvent = tuple[EventSpec, Event, list[User]]


def add_reviews(
    context: SeedContext, spec: OrganizerSpec, organizer: User, past_events: list[PastEvent]
) -> None:
    for index, ((rating, text), past_event) in enumerate(zip(spec.reviews, cycle(past_events))):
        event_spec, event, joined_users = past_event
        is_by_participant = index == 0 and event_spec.is_reviewed_by_participant
        author = context.participant if is_by_participant else joined_users[index]
        created_at = event.end_at + timedelta(hours=context.random.uniform(1, 20))
        review = Review(
            id=build_seed_id("reviews", spec.subject, str(index)),
            author_id=author.id,
            organizer_id=organizer.id,
            event_id=event.id,
            rating=rating,
            text=text,
            created_at=created_at,
            updated_at=created_at,
        )
        context.add_rows(review)
        organizer.review_count += 1
        organizer.rating_sum += rating

    if spec.has_reported_review:
        add_report(context, SPAM_REPORT, TargetType.REVIEW, review.id, review.author_id)


def add_report(
    context: SeedContext,
    spec: ReportSpec,
    target_type: TargetType,
    target_id: UUID,
    target_user_id: UUID,
) -> None:
    reporter = next(user for user in context.pick_members(2) if user.id != target_user_id)
    context.add_rows(
        Report(
            reporter_id=reporter.id,
            target_type=target_type,
            target_id=target_id,
            target_user_id=target_user_id,
            reason=ReportReason(spec.reason),
            details=spec.note,
            created_at=context.now - timedelta(hours=context.random.uniform(1, 9)),
        )
    )
