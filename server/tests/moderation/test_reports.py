from uuid import uuid4

import pytest

from tests.support.statements import record_statements


@pytest.fixture
async def target_ids(organizer, create_event, create_draw, create_review):
    event = await create_event(organizer)
    return {
        "review": (await create_review(organizer))["id"],
        "event": event.id,
        "draw": (await create_draw(event)).id,
        "profile": organizer.id,
    }


@pytest.mark.parametrize(
    ("target_type", "expected_title", "removal_actions"),
    [
        ("review", "Jazz on the river", ["hide_review"]),
        ("event", "Jazz on the river", ["cancel_event"]),
        ("draw", "Two season passes", ["cancel_draw"]),
        ("profile", "Lakeside Arts", []),
    ],
)
async def test_report_enters_the_queue_with_its_content_and_actions(
    target_ids, create_report, list_queue, target_type, expected_title, removal_actions
):
    await create_report(target_type, target_ids[target_type])

    [item] = await list_queue("reports")

    assert item["content"]["title"] == expected_title
    assert item["actions"] == ["dismiss_report", *removal_actions, "suspend_user"]


async def test_reports_about_one_target_form_one_item(organizer, create_report, list_queue):
    for index in range(7):
        await create_report("profile", organizer.id, details=str(index))

    [item] = await list_queue("reports")

    assert item["reportCount"] == 7
    assert [complaint["details"] for complaint in item["complaints"]] == list("01234")


async def test_user_reports_a_target_once(organizer, create_user, post_report):
    reporter = await create_user()
    await post_report(reporter, "profile", organizer.id)

    response = await post_report(reporter, "profile", organizer.id)

    assert response.json()["code"] == "already_reported"


async def test_user_cannot_report_their_own_content(organizer, create_event, post_report):
    event = await create_event(organizer)

    assert (await post_report(organizer, "event", event.id)).json()["code"] == "own_content"


async def test_guest_cannot_report(organizer, post_report):
    assert (await post_report(None, "profile", organizer.id)).status_code == 401


@pytest.mark.parametrize("target_type", ["review", "event", "draw", "profile"])
async def test_unknown_target_is_not_found(create_user, post_report, target_type):
    assert (await post_report(await create_user(), target_type, uuid4())).status_code == 404


async def test_unpublished_event_and_its_draw_are_not_found(
    create_user, create_event, create_draw, post_report
):
    reporter, event = await create_user(), await create_event(status="submitted")
    draw = await create_draw(event)

    assert (await post_report(reporter, "event", event.id)).status_code == 404
    assert (await post_report(reporter, "draw", draw.id)).status_code == 404


async def test_report_outlives_a_deleted_review(
    client, authorize, organizer, create_user, create_review, create_report, list_queue
):
    author = await create_user()
    review = await create_review(organizer, author)
    await create_report("review", review["id"])

    await client.delete(f"/reviews/{review['id']}", headers=authorize(author))

    [item] = await list_queue("reports")
    assert (item["content"], item["actions"]) == (None, ["dismiss_report", "suspend_user"])


async def test_statement_count_is_independent_of_page_size(
    app, create_event, create_report, list_queue
):
    for _ in range(3):
        await create_report("event", (await create_event()).id)

    with record_statements(app) as small_page_statements:
        await list_queue("reports", limit=1)
    with record_statements(app) as large_page_statements:
        await list_queue("reports", limit=3)

    assert len(small_page_statements) == len(large_page_statements)
