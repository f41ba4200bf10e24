from hereabouts.core.schemas import Schema


class ParticipationState(Schema):
    is_joined: bool
    waitlist_position: int | None
    join_count: int
    waitlist_count: int
