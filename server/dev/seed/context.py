from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random

from hereabouts.core.models import Base
from hereabouts.users.models import User

ACTIVITY_PERIOD = timedelta(days=14)


@dataclass
class SeedContext:
    """The rows built so far, and the users that later rows refer to."""

    now: datetime
    participant: User
    moderator: User
    # The users without a test login, who account for most joins, views and reviews.
    members: list[User]
    random: Random = field(default_factory=lambda: Random(0))
    rows: list[Base] = field(default_factory=list)

    def add_rows(self, *rows: Base) -> None:
        self.rows.extend(rows)

    def pick_members(self, count: int) -> list[User]:
        return self.random.sample(self.members, min(count, len(self.members)))

    def pick_time_before(self, latest_time: datetime) -> datetime:
        """Pick a time in the preceding ACTIVITY_PERIOD, more often a late one."""
        return min(latest_time, self.now) - ACTIVITY_PERIOD * self.random.random() ** 1.4
