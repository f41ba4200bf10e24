from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.pagination import MAX_PAGE_SIZE, Page, PagedQuery, PageRequest
from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.events.models import Event
from hereabouts.events.public_values import PUBLIC_START_AT, PUBLIC_TIME_ZONE, PUBLIC_TITLE
from hereabouts.media.user_summary import build_user_summary
from hereabouts.reviews.eligibility import build_is_reviewable
from hereabouts.reviews.models import Review
from hereabouts.reviews.schemas import OwnReviews, ReviewableEvent, ReviewResponse
from hereabouts.users.models import Block, User

Organizer = aliased(User)
SELECT_REVIEWS = (
    select(Review, User, PUBLIC_TITLE)
    .join_from(Review, User, User.id == Review.author_id)
    .join(Event, Event.id == Review.event_id)
)
PUBLIC_REVIEWS_QUERY = PagedQuery(
    SELECT_REVIEWS.join(Organizer, Organizer.id == Review.organizer_id).where(
        Review.organizer_id == bindparam("organizer_id"),
        ~Review.hidden,
        Organizer.deletion_requested_at.is_(None),
        ~exists().where(
            Block.blocker_id == bindparam("viewer_id"), Block.blocked_id == Review.author_id
        ),
    ),
    (Review.created_at, Review.id),
    descending=True,
)


def build_review_response(review: Review, author: User, event_title: str) -> ReviewResponse:
    return ReviewResponse(
        id=review.id,
        organizer_id=review.organizer_id,
        event_id=review.event_id,
        event_title=event_title,
        author=None if author.deletion_requested_at else build_user_summary(author),
        rating=review.rating,
        text=review.text,
        hidden=review.hidden,
        is_edited=review.updated_at > review.created_at,
        created_at=review.created_at,
    )


async def get_review(session: AsyncSession, review_id: UUID) -> ReviewResponse:
    result = await session.execute(SELECT_REVIEWS.where(Review.id == review_id))
    return build_review_response(*result.one())


async def list_reviews(
    session: AsyncSession, organizer_id: UUID, viewer: User | None, page: PageRequest
) -> Page[ReviewResponse]:
    result = await PUBLIC_REVIEWS_QUERY.fetch_page(
        session, page, organizer_id=organizer_id, viewer_id=viewer.id if viewer else None
    )
    items = [build_review_response(*row) for row in result.rows]
    return Page(items=items, next_cursor=result.next_cursor)


async def get_own_reviews(session: AsyncSession, user: User, organizer_id: UUID) -> OwnReviews:
    review_rows = await session.execute(
        SELECT_REVIEWS.where(Review.author_id == user.id, Review.organizer_id == organizer_id)
        .order_by(Review.created_at.desc())
        .limit(MAX_PAGE_SIZE)
    )
    event_rows = await session.execute(
        select(Event.id, PUBLIC_TITLE, PUBLIC_START_AT, PUBLIC_TIME_ZONE)
        .where(Event.organizer_id == organizer_id, build_is_reviewable(user.id, get_current_time()))
        .order_by(PUBLIC_START_AT.desc())
        .limit(MAX_PAGE_SIZE)
    )
    return OwnReviews(
        reviews=[build_review_response(*row) for row in review_rows],
        reviewable_events=[
            ReviewableEvent(
                id=event_id,
                title=title,
                start_at=convert_to_zone(start_at, time_zone),
                time_zone=time_zone,
            )
            for event_id, title, start_at, time_zone in event_rows
        ],
    )
