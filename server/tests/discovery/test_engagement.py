from datetime import timedelta

import pytest

from hereabouts.challenges.templates import get_templates
from hereabouts.core.time import get_current_time
from tests.support.discovery import get_json

ACTIONS_BY_PATH = {
    "views": "view_events",
    "shares": "share_event",
    "favorite": "favorite",
    "join": "join",
}


@pytest.mark.parametrize(("path", "action"), ACTIONS_BY_PATH.items())
@pytest.mark.parametrize(("is_own", "expected_count"), [(False, 1), (True, 0)])
async def test_action_advances_challenge_once_unless_event_is_own(
    client,
    create_event,
    create_organizer,
    authorize,
    time_machine,
    path,
    action,
    is_own,
    expected_count,
):
    instant = get_current_time().replace(hour=12)
    while action not in [template.action for template in get_templates(instant.date())]:
        instant += timedelta(days=1)
    time_machine.move_to(instant)
    user = await create_organizer(time_zone="UTC")
    event = await create_event(user if is_own else None)

    for _ in range(2):
        await client.post(f"/events/{event.id}/{path}", headers=authorize(user))

    challenges = (await get_json(client, "/challenges", authorize(user)))["items"]
    assert [item["count"] for item in challenges if item["action"] == action] == [expected_count]
