import pytest
from sqlalchemy import text

from hereabouts.maintenance.reconciliation import CHECKS, find_discrepancies

CORRUPTIONS = {
    "user coin_balance": "UPDATE users SET coin_balance = coin_balance + 1",
    "user entry charges": "UPDATE draws SET entry_cost = 11 WHERE status = 'drawn'",
    "user refunds": "UPDATE coin_transactions SET reason = 'profile' WHERE reason = 'refund'",
    "user follower_count": "DELETE FROM follows",
    "user review_count": "UPDATE users SET review_count = 2 WHERE review_count = 1",
    "user rating_sum": "UPDATE reviews SET rating = 1",
    "event favorite_count": "DELETE FROM favorites",
    "event join_count": "UPDATE participations SET status = 'left'",
    "event waitlist_count": "DELETE FROM waitlist_entries",
    "event join_count within capacity": "UPDATE events SET capacity = 1",
    "draw total_entries": "UPDATE draws SET total_entries = total_entries + 1",
    "draw winning entries": "UPDATE draw_entries SET voided_at = created_at",
}


@pytest.fixture(autouse=True)
async def create_consistent_rows(
    organizer,
    create_user,
    create_event,
    create_favorite,
    create_participation,
    create_waitlist_entry,
    create_review,
    post_follow,
    create_draw,
    create_entrant,
    close_draw,
    post_event_action,
):
    user = await create_user()
    event = await create_event(organizer, capacity=2)
    await create_favorite(user, event)
    await create_participation(user, event)
    await create_participation(await create_user(), event)
    await create_waitlist_entry(await create_user(), event)
    await create_review(organizer)
    await post_follow(user, organizer)

    drawn_draw = await create_draw(event)
    await create_entrant(drawn_draw, count=3)
    await close_draw(drawn_draw)

    cancelled_event = await create_event(organizer)
    await create_entrant(await create_draw(cancelled_event), count=2)
    await post_event_action(cancelled_event.id, "cancel")


async def test_consistent_rows_have_no_discrepancy(session):
    assert await find_discrepancies(session) == []


@pytest.mark.parametrize("check_name", CHECKS)
async def test_corruption_is_reported_by_its_check_alone(session, check_name):
    await session.execute(text(CORRUPTIONS[check_name]))

    discrepancies = await find_discrepancies(session)

    assert {discrepancy.check_name for discrepancy in discrepancies} == {check_name}
