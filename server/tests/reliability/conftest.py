from dataclasses import dataclass

import pytest

from hereabouts.moderation.models import ModerationAction, ModerationDecision, TargetType


@dataclass(frozen=True)
class Scenario:
    """A user of each role and a row of each kind, so that requests get past the 404s."""

    headers_by_role: dict[str, dict[str, str]]
    ids_by_path_segment: dict[str, object]

    def build_path_parameters(self, path_template):
        """Map each id in `path_template` to a row, by the segment that precedes it."""
        segments = path_template.split("/")
        parameters = {
            segment.strip("{}"): str(self.ids_by_path_segment[segments[index - 1]])
            for index, segment in enumerate(segments)
            if segment.startswith("{")
        }
        if path_template.endswith(("/approve", "/reject", "/withdraw")):
            parameters["id"] = str(self.ids_by_path_segment["submissions"])
        return parameters


@pytest.fixture
async def scenario(
    client,
    authorize,
    save_rows,
    organizer,
    create_moderator,
    create_event,
    create_draw,
    create_entrant,
    create_participation,
    create_review,
    create_report,
    create_notification,
):
    moderator = await create_moderator()
    event = await create_event(organizer, capacity=2)
    submitted_event = await create_event(organizer, "submitted")
    draw = await create_draw(event)
    participant = await create_entrant(draw)
    await create_participation(participant, event)
    review = await create_review(organizer, participant)
    report = await create_report("review", review["id"])
    decision = ModerationDecision(
        moderator_id=moderator.id,
        action=ModerationAction.HIDE_REVIEW,
        target_type=TargetType.REVIEW,
        target_id=report.target_id,
        target_user_id=participant.id,
    )
    await save_rows(decision)
    notification = await create_notification(participant)
    challenges = (await client.get("/challenges", headers=authorize(participant))).json()

    users = {
        "guest": None,
        "participant": participant,
        "organizer": organizer,
        "moderator": moderator,
    }
    return Scenario(
        headers_by_role={role: authorize(user) for role, user in users.items()},
        ids_by_path_segment={
            "auth": "google",
            "challenges": challenges["items"][0]["id"],
            "decisions": decision.id,
            "draws": draw.id,
            "events": event.id,
            "notifications": notification.id,
            "organizers": organizer.id,
            "participants": participant.id,
            "pushes": notification.id,
            "reports": report.id,
            "reviews": review["id"],
            "submissions": submitted_event.id,
            "users": organizer.id,
        },
    )
