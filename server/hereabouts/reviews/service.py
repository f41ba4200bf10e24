"""Review writes. Each holds the organizer's row lock, which keeps the rating totals exact."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.events.errors import OwnEventError
from hereabouts.events.models import Event
from hereabouts.events.service import get_visible_event
from hereabouts.participations.models import Participation
from hereabouts.reviews.eligibility import build_has_reviewed, build_is_reviewable
from hereabouts.reviews.errors import AlreadyReviewedError, NotAttendedError, ReviewNotFoundError
from hereabouts.reviews.models import Review
from hereabouts.reviews.schemas import ReviewInput, ReviewUpdate
from hereabouts.users.models import User
from hereabouts.users.service import lock_user


def add_to_totals(organizer: User, review: Review) -> None:
    if not review.hidden:
        organizer.review_count += 1
        organizer.rating_sum += review.rating


def subtract_from_totals(organizer: User, review: Review) -> None:
    if not review.hidden:
        organizer.review_count -= 1
        organizer.rating_sum -= review.rating


async def lock_review(session: AsyncSession, review_id: UUID) -> tuple[Review, User]:
    """Lock the review's organizer, and return the current review and organizer."""
    organizer_id = await session.scalar(select(Review.organizer_id).where(Review.id == review_id))
    if organizer_id is None:
        raise ReviewNotFoundError
    organizer = await lock_user(session, organizer_id)
    review = await session.get(Review, review_id, populate_existing=True)
    if review is None:
        raise ReviewNotFoundError
    return review, organizer


async def lock_own_review(
    session: AsyncSession, author: User, review_id: UUID
) -> tuple[Review, User]:
    review, organizer = await lock_review(session, review_id)
    if review.author_id != author.id:
        raise ReviewNotFoundError
    return review, organizer


async def create_review(
    session: AsyncSession, author: User, event_id: UUID, values: ReviewInput
) -> Review:
    event = await get_visible_event(session, event_id, author)
    if event.organizer_id == author.id:
        raise OwnEventError
    organizer = await lock_user(session, event.organizer_id)
    now = get_current_time()
    result = await session.execute(
        select(build_has_reviewed(author.id), build_is_reviewable(author.id, now)).where(
            Event.id == event_id
        )
    )
    has_reviewed, is_reviewable = result.one()
    if has_reviewed:
        raise AlreadyReviewedError
    if not is_reviewable:
        raise NotAttendedError

    review = Review(
        author_id=author.id,
        organizer_id=organizer.id,
        event_id=event_id,
        rating=values.rating,
        text=values.text,
        created_at=now,
        updated_at=now,
    )
    session.add(review)
    add_to_totals(organizer, review)
    await session.flush()
    return review


async def update_review(
    session: AsyncSession, author: User, review_id: UUID, values: ReviewUpdate
) -> None:
    review, organizer = await lock_own_review(session, author, review_id)
    subtract_from_totals(organizer, review)
    if values.rating is not None:
        review.rating = values.rating
    if values.text is not None:
        review.text = values.text
    add_to_totals(organizer, review)
    if session.is_modified(review):
        review.updated_at = get_current_time()


async def delete_review(session: AsyncSession, author: User, review_id: UUID) -> None:
    review, organizer = await lock_own_review(session, author, review_id)
    subtract_from_totals(organizer, review)
    await session.delete(review)
    if review.hidden:
        participation = await session.get_one(Participation, (author.id, review.event_id))
        participation.has_deleted_hidden_review = True


async def set_review_hidden(session: AsyncSession, review_id: UUID, hidden: bool) -> bool:
    """Hide or show a review. Return False if it was already in that state."""
    review, organizer = await lock_review(session, review_id)
    if review.hidden == hidden:
        return False
    subtract_from_totals(organizer, review)
    review.hidden = hidden
    add_to_totals(organizer, review)
    return True
