"""Every action in every state of an event."""

from datetime import timedelta

import pytest

from hereabouts.core.errors import ApiError
from hereabouts.core.time import get_current_time

REFUSED = "invalid_transition"
CANCELLED = "event_cancelled"
ENDED = "event_ended"

ACTIONS = ("edit", "revise", "submit", "withdraw", "approve", "reject", "cancel", "delete")
# The status after each of ACTIONS, or the error code. "re-" marks an event that was published.
OUTCOMES = {
    "draft": ("draft", "draft", "submitted", REFUSED, REFUSED, REFUSED, REFUSED, "deleted"),
    "submitted": (
        *("submitted", "submitted", REFUSED, "draft"),
        *("published", "rejected", REFUSED, "deleted"),
    ),
    "rejected": ("draft", "draft", REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, "deleted"),
    "published": (
        *("published", "submitted", REFUSED, REFUSED),
        *(REFUSED, REFUSED, "cancelled", REFUSED),
    ),
    "re-draft": ("draft", "draft", "submitted", REFUSED, REFUSED, REFUSED, "cancelled", REFUSED),
    "re-submitted": (
        *("submitted", "submitted", REFUSED, "draft"),
        *("published", "rejected", "cancelled", REFUSED),
    ),
    "re-rejected": ("draft", "draft", REFUSED, REFUSED, REFUSED, REFUSED, "cancelled", REFUSED),
    "cancelled": (CANCELLED,) * 8,
    "ended": (ENDED, ENDED, ENDED, ENDED, ENDED, REFUSED, ENDED, ENDED),
}
CASES = [
    (state, action, outcome)
    for state, outcomes in OUTCOMES.items()
    for action, outcome in zip(ACTIONS, outcomes, strict=True)
]


@pytest.fixture
def create_event_in_state(organizer, create_event, patch_event, post_event_action, decide_event):
    async def create(state):
        if state == "ended":
            return await create_event(organizer, start_at=get_current_time() - timedelta(days=1))
        if not state.startswith("re-"):
            return await create_event(organizer, status=state)
        event = await create_event(organizer)
        await patch_event(event.id, venueName="Another hall")
        if state == "re-draft":
            await post_event_action(event.id, "withdraw")
        if state == "re-rejected":
            await decide_event(event.id, "Wrong venue.")
        return event

    return create


@pytest.fixture
def perform_action(client, authorize, organizer, patch_event, post_event_action, decide_event):
    """Perform an action and return its error code, or None."""

    async def perform(event_id, action):
        match action:
            case "approve" | "reject":
                try:
                    return await decide_event(event_id, "Unclear." if action == "reject" else None)
                except ApiError as error:
                    return error.code
            case "edit":
                response = await patch_event(event_id, description="Bring a chair.")
            case "revise":
                response = await patch_event(event_id, title="Another title")
            case "delete":
                response = await client.delete(f"/events/{event_id}", headers=authorize(organizer))
            case _:
                response = await post_event_action(event_id, action)
        return response.json()["code"] if response.is_error else None

    return perform


@pytest.mark.parametrize(("state", "action", "expected_outcome"), CASES)
async def test_transition(
    create_event_in_state, perform_action, get_managed_event, state, action, expected_outcome
):
    event = await create_event_in_state(state)
    event_before = await get_managed_event(event.id)

    error_code = await perform_action(event.id, action)

    event_after = await get_managed_event(event.id)
    assert (error_code or event_after.get("status", "deleted")) == expected_outcome
    assert (event_after == event_before) == (error_code is not None)


@pytest.mark.parametrize("state", OUTCOMES)
async def test_allowed_actions_match_the_transitions(
    create_event_in_state, get_managed_event, state
):
    event = await create_event_in_state(state)

    allowed_actions = (await get_managed_event(event.id))["allowedActions"]

    outcomes = dict(zip(ACTIONS, OUTCOMES[state], strict=True))
    for action in ("edit", "submit", "withdraw", "cancel", "delete"):
        assert (action in allowed_actions) == (outcomes[action] not in (REFUSED, CANCELLED, ENDED))
