import asyncio

import pytest


@pytest.fixture
def patch_user(client, authorize):
    async def send_patch(user, **changes):
        return await client.patch("/me", json=changes, headers=authorize(user))

    return send_patch


@pytest.fixture
def complete_profile(patch_user, upload_image):
    async def send_all_fields(user):
        photo_url = await upload_image(user)
        return await patch_user(user, photoUrl=photo_url, bio="Hi", categories=["music"])

    return send_all_fields


async def test_changes_are_normalized_and_saved(client, authorize, create_user, patch_user):
    user = await create_user()

    await patch_user(user, displayName=" Zoë\n Kim ", bio=" A\nB ", categories=["food", "food"])

    saved = (await client.get("/me", headers=authorize(user))).json()
    assert saved == saved | {"displayName": "Zoë Kim", "bio": "A\nB", "categories": ["food"]}


async def test_null_clears_a_field_and_omission_keeps_it(create_user, patch_user):
    user = await create_user(bio="Hi", city="Chicago")

    saved = (await patch_user(user, bio=None)).json()

    assert (saved["bio"], saved["city"]) == (None, "Chicago")


async def test_length_limit_counts_code_points(create_user, patch_user):
    assert (await patch_user(await create_user(), displayName="𝄞" * 50)).status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", "  "),
        ("displayName", "\u200b"),
        ("displayName", "x" * 51),
        ("bio", "x" * 301),
        ("bio", "\0"),
        ("categories", ["unknown"]),
        ("categories", ["music", "food", "arts", "stage", "family", "sports"]),
        ("photoUrl", "https://example.com/photo.jpg"),
        ("socialLinks", [{"kind": "website", "url": "http://example.com"}]),
        ("socialLinks", [{"kind": "website", "url": "javascript:void(0)"}]),
        ("socialLinks", [{"kind": "x", "url": "https://name@example.com"}]),
        ("socialLinks", [{"kind": "x", "url": "https://example.com"}] * 2),
    ],
)
async def test_invalid_value_names_its_field(create_organizer, patch_user, field_name, value):
    response = await patch_user(await create_organizer(), **{field_name: value})

    assert response.json()["fieldErrors"].keys() == {field_name}


async def test_role_and_balance_cannot_be_patched(create_user, patch_user):
    saved = (await patch_user(await create_user(), role="moderator", coinBalance=99)).json()

    assert (saved["role"], saved["coinBalance"]) == ("participant", 0)


async def test_only_an_organizer_can_add_links(create_user, create_organizer, patch_user):
    links = [{"kind": "website", "url": "https://example.com/shows"}]

    organizer_response = await patch_user(await create_organizer(), socialLinks=links)
    participant_response = await patch_user(await create_user(), socialLinks=links)

    assert organizer_response.json()["socialLinks"] == links
    assert participant_response.status_code == 422


async def test_another_users_upload_is_refused(create_user, patch_user, upload_image):
    url = await upload_image(await create_user())

    assert (await patch_user(await create_user(), photoUrl=url)).status_code == 422


async def test_one_notification_preference_changes_alone(create_user, patch_user):
    response = await patch_user(await create_user(), notifyPrefs={"draws": False})

    assert response.json()["notifyPrefs"] == {"newEvents": True, "draws": False, "reminders": True}


async def test_completing_the_profile_again_pays_nothing(create_user, patch_user, complete_profile):
    user = await create_user()
    assert (await complete_profile(user)).json()["coinBalance"] == 50
    assert (await patch_user(user, bio=" ")).json()["profileComplete"] is False

    assert (await complete_profile(user)).json()["coinBalance"] == 50


async def test_concurrent_completions_pay_once(create_user, complete_profile):
    user = await create_user()

    responses = await asyncio.gather(*(complete_profile(user) for _ in range(4)))

    assert [response.json()["coinBalance"] for response in responses] == [50] * 4


@pytest.mark.parametrize("role", ["participant", "organizer"])
async def test_organizer_role_is_granted(client, authorize, create_user, role):
    user = await create_user(role=role)

    response = await client.post("/me/organizer-role", headers=authorize(user))

    assert response.json()["role"] == "organizer"


async def test_moderator_cannot_become_an_organizer(client, authorize, create_moderator):
    response = await client.post("/me/organizer-role", headers=authorize(await create_moderator()))

    assert (response.status_code, response.json()["code"]) == (403, "moderator_cannot_organize")
