import asyncio
from uuid import uuid4

import pytest


@pytest.fixture
def complete_challenge(open_app, get_challenge):
    async def complete(user):
        await open_app(user, user.time_zone)
        return await get_challenge(user, "open_app")

    return complete


async def test_claim_credits_the_reward(create_user, complete_challenge, claim_challenge):
    user = await create_user(coin_balance=20)

    response = await claim_challenge(user, await complete_challenge(user))

    assert response.json() == {"amount": 5, "coinBalance": 25}


async def test_concurrent_claims_credit_once(
    create_user, complete_challenge, claim_challenge, get_coin_balance, assert_totals_reconcile
):
    user = await create_user()
    challenge = await complete_challenge(user)

    responses = await asyncio.gather(*(claim_challenge(user, challenge) for _ in range(6)))

    codes = [response.json()["code"] for response in responses if response.is_error]
    assert codes == ["challenge_already_claimed"] * 5
    assert await get_coin_balance(user) == 5
    await assert_totals_reconcile()


async def test_incomplete_challenge_cannot_be_claimed(
    create_user, create_event, post_as, get_challenge, claim_challenge
):
    user, event = await create_user(), await create_event()
    await post_as(user, f"/events/{event.id}/views")

    response = await claim_challenge(user, await get_challenge(user, "view_events"))

    assert response.json()["code"] == "challenge_incomplete"


async def test_unknown_challenge_is_not_found(create_user, claim_challenge):
    response = await claim_challenge(await create_user(), {"id": uuid4()})

    assert response.status_code == 404


async def test_challenge_cannot_be_claimed_after_local_midnight(
    set_time, create_user, complete_challenge, claim_challenge
):
    user = await create_user()
    challenge = await complete_challenge(user)
    set_time("2027-03-02T00:00-06:00")

    response = await claim_challenge(user, challenge)

    assert response.json()["code"] == "challenge_not_active"


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_date", "expected_reset"),
    [
        ("America/Chicago", "2027-03-02T05:59Z", "2027-03-01", "2027-03-02T06:00:00Z"),
        ("America/Chicago", "2027-03-14T06:00Z", "2027-03-14", "2027-03-15T05:00:00Z"),
        ("Asia/Kathmandu", "2027-03-01T18:15Z", "2027-03-02", "2027-03-02T18:15:00Z"),
        # Havana's clocks go from 23:59 to 01:00 that night.
        ("America/Havana", "2027-03-13T17:00Z", "2027-03-13", "2027-03-14T05:00:00Z"),
    ],
)
async def test_day_ends_at_local_midnight(
    set_time, create_user, get_challenges, time_zone, now, expected_date, expected_reset
):
    set_time(now)

    challenges = await get_challenges(await create_user(time_zone=time_zone))

    assert challenges["items"][0]["activeDate"] == expected_date
    assert challenges["resetsAt"] == expected_reset


async def test_zone_change_does_not_reset_the_day(
    create_user, complete_challenge, open_app, get_challenge, claim_challenge, get_coin_balance
):
    user = await create_user(time_zone="Europe/London")
    await claim_challenge(user, await complete_challenge(user))

    await open_app(user, "Pacific/Kiritimati")
    response = await claim_challenge(user, await get_challenge(user, "open_app"))

    assert response.json()["code"] == "challenge_already_claimed"
    assert await get_coin_balance(user) == 5


@pytest.mark.parametrize(
    ("new_zone", "expected_reset"),
    [("Pacific/Kiritimati", "2027-03-02T10:00:00Z"), ("Pacific/Honolulu", "2027-03-03T10:00:00Z")],
)
async def test_zone_change_applies_from_the_next_reset(
    set_time, create_user, open_app, get_challenges, new_zone, expected_reset
):
    user = await create_user()
    await open_app(user, "Europe/London")
    await open_app(user, new_zone)
    set_time("2027-03-02T00:00Z")

    challenges = await get_challenges(user)

    assert challenges["items"][0]["activeDate"] == "2027-03-02"
    assert challenges["resetsAt"] == expected_reset


async def test_concurrent_app_shares_pay_once(create_user, post_as, get_challenges):
    user = await create_user()

    responses = await asyncio.gather(*(post_as(user, "/me/app-shares") for _ in range(4)))

    assert sorted(response.json()["amount"] for response in responses) == [0, 0, 0, 10]
    assert (await get_challenges(user))["shareAppTask"]["isDone"]


async def test_app_share_pays_again_the_next_day(set_time, create_user, post_as):
    user = await create_user()
    await post_as(user, "/me/app-shares")
    set_time("2027-03-02T00:00-06:00")

    response = await post_as(user, "/me/app-shares")

    assert response.json() == {"amount": 10, "coinBalance": 20}


async def test_zone_change_does_not_pay_a_second_app_share(create_user, post_as, open_app):
    user = await create_user(time_zone="Europe/London")
    await post_as(user, "/me/app-shares")

    await open_app(user, "Pacific/Kiritimati")
    response = await post_as(user, "/me/app-shares")

    assert response.json() == {"amount": 0, "coinBalance": 10}
