from hereabouts.core.schemas import Schema
from hereabouts.media.user_summary import UserSummary


class FollowState(Schema):
    is_following: bool
    follower_count: int


class OrganizerSummary(UserSummary):
    rating: float | None
    review_count: int
