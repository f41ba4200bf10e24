from hereabouts.follows.schemas import OrganizerSummary
from hereabouts.users.schemas import SocialLink


class OrganizerProfile(OrganizerSummary):
    bio: str | None
    social_links: list[SocialLink]
    share_url: str
    follower_count: int
    is_following: bool
    is_blocked: bool
