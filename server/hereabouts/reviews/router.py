from fastapi import APIRouter

from hereabouts.auth.dependencies import CurrentUser, OptionalUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.events.errors import EventNotFoundError, OwnEventError
from hereabouts.reviews import queries, service
from hereabouts.reviews.errors import AlreadyReviewedError, NotAttendedError, ReviewNotFoundError
from hereabouts.reviews.schemas import OwnReviews, ReviewInput, ReviewResponse, ReviewUpdate

router = APIRouter(tags=["Reviews"])


@router.get("/organizers/{id}/reviews")
async def list_reviews(
    organizer_id: PathId, session: DatabaseSession, viewer: OptionalUser, page: PageQuery
) -> Page[ReviewResponse]:
    """Newest first, without hidden reviews and those by people whom the viewer blocked."""
    return await queries.list_reviews(session, organizer_id, viewer, page)


@router.get("/organizers/{id}/own-reviews")
async def get_own_reviews(
    organizer_id: PathId, session: DatabaseSession, user: CurrentUser
) -> OwnReviews:
    """The user's reviews of this organizer, hidden ones included, and what is left to review."""
    return await queries.get_own_reviews(session, user, organizer_id)


@router.post(
    "/events/{id}/reviews",
    status_code=201,
    responses=declare_errors(
        EventNotFoundError, OwnEventError, NotAttendedError, AlreadyReviewedError
    ),
)
async def create_review(
    event_id: PathId, body: ReviewInput, session: DatabaseSession, user: CurrentUser
) -> ReviewResponse:
    review = await service.create_review(session, user, event_id, body)
    response = await queries.get_review(session, review.id)
    await session.commit()
    return response


@router.patch("/reviews/{id}", responses=declare_errors(ReviewNotFoundError))
async def update_review(
    review_id: PathId, body: ReviewUpdate, session: DatabaseSession, user: CurrentUser
) -> ReviewResponse:
    await service.update_review(session, user, review_id, body)
    response = await queries.get_review(session, review_id)
    await session.commit()
    return response


@router.delete(
    "/reviews/{id}",
    status_code=204,
    responses=declare_errors(ReviewNotFoundError),
)
async def delete_review(review_id: PathId, session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_review(session, user, review_id)
    await session.commit()
