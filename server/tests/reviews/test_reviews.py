import asyncio
from uuid import UUID

import pytest

from hereabouts.core.time import get_current_time
from hereabouts.reviews.service import set_review_hidden
from tests.support.statements import record_statements


@pytest.fixture
async def author(create_user):
    return await create_user(display_name="Zoë")


@pytest.fixture
def request_review(client, authorize):
    async def request(method, user, review, **body):
        path = f"/reviews/{review['id']}"
        return await client.request(method, path, json=body or None, headers=authorize(user))

    return request


@pytest.fixture
def get_totals(organizer, get_organizer_profile):
    async def get():
        profile = await get_organizer_profile(organizer)
        return profile["rating"], profile["reviewCount"]

    return get


@pytest.fixture
async def hidden_review(session, organizer, author, create_review):
    review = await create_review(organizer, author, rating=1)
    await set_review_hidden(session, UUID(review["id"]), hidden=True)
    await session.commit()
    return review


async def test_review_is_public_with_its_author_and_event(
    organizer, author, create_review, list_reviews
):
    await create_review(organizer, author, rating=4, text="  <b>Très</b> bien\n")

    [review] = await list_reviews(organizer)

    assert (review["rating"], review["text"]) == (4, "<b>Très</b> bien")
    assert review["author"]["displayName"] == "Zoë"
    assert review["eventTitle"] == "Jazz on the river"
    assert not review["isEdited"]


async def test_mean_rating_rounds_half_up(organizer, create_review, get_totals):
    await asyncio.gather(*(create_review(organizer, rating=rating) for rating in (5, 4, 4, 4)))

    assert await get_totals() == (4.3, 4)


@pytest.mark.parametrize(
    ("values", "field_name"),
    [({"rating": 0}, "rating"), ({"rating": 6}, "rating"), ({"text": "a" * 501}, "text")],
)
async def test_invalid_value_names_its_field(
    author, create_event_in, post_review, values, field_name
):
    response = await post_review(author, await create_event_in(-24), **values)

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_text_limit_counts_code_points(organizer, create_review):
    text = "\N{SAXOPHONE}" * 500

    assert (await create_review(organizer, text=text))["text"] == text


async def test_editing_the_rating_keeps_the_text_and_updates_the_mean(
    organizer, author, create_review, request_review, get_totals
):
    review = await create_review(organizer, author, rating=5)

    response = await request_review("PATCH", author, review, rating=2)

    assert response.json() == review | {"rating": 2, "isEdited": True}
    assert await get_totals() == (2.0, 1)


async def test_saving_unchanged_values_is_not_an_edit(
    organizer, author, create_review, request_review
):
    review = await create_review(organizer, author)

    response = await request_review("PATCH", author, review, text=review["text"])

    assert not response.json()["isEdited"]


async def test_concurrent_deletions_subtract_once(
    organizer, author, create_review, request_review, get_totals
):
    await create_review(organizer, rating=3)
    review = await create_review(organizer, author, rating=5)

    await asyncio.gather(*(request_review("DELETE", author, review) for _ in range(2)))

    assert await get_totals() == (3.0, 1)


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_author_changes_a_review(
    organizer, create_review, request_review, list_reviews, method
):
    review = await create_review(organizer)

    response = await request_review(method, organizer, review, rating=1)

    assert response.status_code == 404
    assert await list_reviews(organizer) == [review]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_changing_a_hidden_review_has_no_public_effect(
    organizer, author, hidden_review, request_review, list_reviews, get_totals, method
):
    (await request_review(method, author, hidden_review, rating=5)).raise_for_status()

    assert await list_reviews(organizer) == []
    assert await get_totals() == (None, 0)


async def test_author_still_sees_their_hidden_review(
    client, authorize, organizer, author, hidden_review
):
    path = f"/organizers/{organizer.id}/own-reviews"

    response = await client.get(path, headers=authorize(author))

    assert response.json()["reviews"] == [hidden_review | {"hidden": True}]


async def test_deleted_author_is_anonymous(
    organizer, author, create_review, save_rows, list_reviews
):
    await create_review(organizer, author)

    author.deletion_requested_at = get_current_time()
    await save_rows(author)

    assert [review["author"] for review in await list_reviews(organizer)] == [None]


async def test_deleted_organizer_has_no_reviews(organizer, create_review, save_rows, list_reviews):
    await create_review(organizer)

    organizer.deletion_requested_at = get_current_time()
    await save_rows(organizer)

    assert await list_reviews(organizer) == []


async def test_list_takes_one_statement(app, organizer, create_review, list_reviews):
    for _ in range(3):
        await create_review(organizer)

    with record_statements(app) as statements:
        await list_reviews(organizer)

    assert len(statements) == 1


async def test_deleting_a_hidden_review_does_not_allow_a_new_one(
    client, authorize, author, hidden_review, request_review
):
    await request_review("DELETE", author, hidden_review)

    path = f"/events/{hidden_review['eventId']}/reviews"
    response = await client.post(path, json={"rating": 1}, headers=authorize(author))

    assert response.json()["code"] == "already_reviewed"


async def test_deleting_a_visible_review_allows_a_new_one(
    client, authorize, organizer, author, create_review, request_review
):
    review = await create_review(organizer, author)
    await request_review("DELETE", author, review)

    path = f"/events/{review['eventId']}/reviews"
    response = await client.post(path, json={"rating": 1}, headers=authorize(author))

    assert response.status_code == 201
