"""The three challenges of each weekday."""

from dataclasses import dataclass
from datetime import date

from hereabouts.challenges.models import ChallengeAction


@dataclass(frozen=True)
class ChallengeTemplate:
    title: str
    action: ChallengeAction
    target: int
    reward: int


OPEN_APP = ChallengeTemplate("Open Hereabouts", ChallengeAction.OPEN_APP, target=1, reward=5)
VIEW_THREE = ChallengeTemplate("View 3 events", ChallengeAction.VIEW_EVENTS, target=3, reward=8)
VIEW_FIVE = ChallengeTemplate("View 5 events", ChallengeAction.VIEW_EVENTS, target=5, reward=10)
SAVE_ONE = ChallengeTemplate("Save an event", ChallengeAction.FAVORITE, target=1, reward=10)
SAVE_THREE = ChallengeTemplate("Save 3 events", ChallengeAction.FAVORITE, target=3, reward=15)
JOIN_ONE = ChallengeTemplate("Join an event", ChallengeAction.JOIN, target=1, reward=20)
SHARE_ONE = ChallengeTemplate("Share an event", ChallengeAction.SHARE_EVENT, target=1, reward=15)

# Indexed by `date.weekday()`, so Monday is first. A day has each action at most once.
TEMPLATES_BY_WEEKDAY = (
    (OPEN_APP, VIEW_THREE, SAVE_ONE),
    (VIEW_FIVE, SAVE_THREE, SHARE_ONE),
    (OPEN_APP, VIEW_THREE, JOIN_ONE),
    (OPEN_APP, SAVE_THREE, SHARE_ONE),
    (VIEW_FIVE, SAVE_THREE, JOIN_ONE),
    (OPEN_APP, JOIN_ONE, SHARE_ONE),
    (OPEN_APP, VIEW_FIVE, SAVE_ONE),
)


def get_templates(active_date: date) -> tuple[ChallengeTemplate, ...]:
    return TEMPLATES_BY_WEEKDAY[active_date.weekday()]
