import asyncio

import pytest


@pytest.fixture
async def author(create_user):
    return await create_user(email="author@example.com")


@pytest.fixture
async def review_report(organizer, author, create_review, create_report):
    review = await create_review(organizer, author, rating=1)
    return await create_report("review", review["id"])


async def test_dismissal_closes_every_report_and_keeps_the_review(
    organizer, review_report, create_report, decide_report, list_queue, list_reviews
):
    await create_report("review", review_report.target_id)

    await decide_report(review_report, "dismiss_report", reason="")

    assert await list_queue("reports") == []
    assert len(await list_reviews(organizer)) == 1


async def test_dismissal_note_is_kept_from_the_author(
    author, review_report, decide_report, list_notifications
):
    await decide_report(review_report, "dismiss_report", reason="Sam reports everything.")

    [notice] = await list_notifications(author)
    assert notice["body"] == "A moderator checked a report about your review and took no action."


async def test_hiding_removes_the_review_from_list_and_rating(
    organizer, review_report, create_review, decide_report, list_reviews, get_organizer_profile
):
    other_review = await create_review(organizer, rating=5)

    await decide_report(review_report, "hide_review")

    assert await list_reviews(organizer) == [other_review]
    assert (await get_organizer_profile(organizer))["rating"] == 5


async def test_author_is_told_the_reason_by_notice_and_mail(
    author, review_report, decide_report, list_notifications, list_outbox_mails
):
    await decide_report(review_report, "hide_review", reason="It is an {advert}.")

    [notice] = await list_notifications(author)
    [mail] = await list_outbox_mails()
    assert notice["type"] == "moderation"
    assert notice["body"].endswith("Reason: It is an {advert}.")
    assert (mail.recipient, mail.context["body"]) == ("author@example.com", notice["body"])


async def test_reversal_restores_the_review_and_rating(
    organizer, review_report, decide_report, reverse_decision, list_queue, get_organizer_profile
):
    await decide_report(review_report, "hide_review")
    [decision] = await list_queue("decisions", reversibleOnly=True)

    await reverse_decision(decision)

    actions = [item["action"] for item in await list_queue("decisions")]
    assert actions == ["unhide_review", "hide_review"]
    assert await list_queue("decisions", reversibleOnly=True) == []
    assert (await get_organizer_profile(organizer))["rating"] == 1


async def test_only_the_latest_hiding_is_reversible(
    review_report, create_report, decide_report, reverse_decision, list_queue
):
    await decide_report(review_report, "hide_review")
    [first_decision] = await list_queue("decisions")
    await reverse_decision(first_decision)
    await decide_report(await create_report("review", review_report.target_id), "hide_review")

    response = await reverse_decision(first_decision)

    assert response.json()["code"] == "action_unavailable"
    assert len(await list_queue("decisions", reversibleOnly=True)) == 1


@pytest.mark.parametrize(
    ("target_type", "action", "expected_status"),
    [("event", "cancel_event", "cancelled"), ("draw", "cancel_draw", "published")],
)
async def test_cancellation_refunds_the_draw(
    client,
    create_draw,
    create_entrant,
    create_report,
    decide_report,
    get_coin_balance,
    target_type,
    action,
    expected_status,
):
    draw = await create_draw()
    entrant = await create_entrant(draw, count=3)
    report = await create_report(target_type, draw.id if target_type == "draw" else draw.event_id)

    await decide_report(report, action)

    assert await get_coin_balance(entrant) == 100
    assert (await client.get(f"/events/{draw.event_id}")).json()["status"] == expected_status


async def test_decision_needs_a_reason(review_report, decide_report):
    response = await decide_report(review_report, "hide_review", reason=" ")

    assert list(response.json()["fieldErrors"]) == ["reason"]


@pytest.mark.parametrize("action", ["cancel_event", "approve_event", "reinstate_user"])
async def test_unavailable_action_leaves_the_report_open(
    review_report, decide_report, list_queue, action
):
    response = await decide_report(review_report, action)

    assert response.json()["code"] == "action_unavailable"
    assert len(await list_queue("reports")) == 1


async def test_concurrent_decisions_record_one(review_report, decide_report, list_queue):
    responses = await asyncio.gather(
        decide_report(review_report, "hide_review"), decide_report(review_report, "dismiss_report")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(await list_queue("decisions")) == 1


async def test_moderator_cannot_decide_about_their_own_review(
    organizer, moderator, create_review, create_report, decide_report, list_queue
):
    report = await create_report("review", (await create_review(organizer, moderator))["id"])

    assert await list_queue("reports") == []
    assert (await decide_report(report, "dismiss_report")).json()["code"] == "own_content"
