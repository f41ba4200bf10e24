from datetime import timedelta

import pytest
from sqlalchemy import update

from hereabouts.core.time import get_current_time
from hereabouts.maintenance.tasks import clean_up_media
from hereabouts.media.service import resolve_media_keys
from hereabouts.media.urls import parse_media_key
from hereabouts.users.models import User


@pytest.fixture
def clean_up_after(run_job, time_machine):
    async def advance_and_run(day_count):
        time_machine.move_to(get_current_time() + timedelta(days=day_count))
        await run_job(clean_up_media)

    return advance_and_run


async def test_upload_is_deleted_after_30_unreferenced_days(
    client, settings, create_user, upload_image, clean_up_after
):
    url = await upload_image(await create_user())
    await clean_up_after(0)

    await clean_up_after(29)
    assert (await client.get(url)).status_code == 200

    await clean_up_after(1)
    assert list(settings.media_directory.rglob(f"{parse_media_key(url)}*")) == []


async def test_referenced_uploads_are_kept(
    client, authorize, create_organizer, create_event, create_draw, upload_image, clean_up_after
):
    organizer = await create_organizer()
    photo_url, cover_url, prize_url = [await upload_image(organizer) for _ in range(3)]
    await client.patch("/me", json={"photoUrl": photo_url}, headers=authorize(organizer))
    event = await create_event(organizer, image_keys=[parse_media_key(cover_url)])
    await create_draw(event, prize_image_key=parse_media_key(prize_url))

    await clean_up_after(0)
    await clean_up_after(31)

    for url in (photo_url, cover_url, prize_url):
        assert (await client.get(url)).status_code == 200


async def test_period_starts_when_the_last_reference_is_removed(
    client, session, authorize, create_user, upload_image, clean_up_after
):
    user = await create_user()
    url = await upload_image(user)
    await clean_up_after(0)
    await client.patch("/me", json={"photoUrl": url}, headers=authorize(user))
    await session.execute(update(User).values(photo_key=None))
    await session.commit()

    await clean_up_after(31)

    assert (await client.get(url)).status_code == 200


async def test_upload_that_an_open_transaction_resolved_is_kept(
    client, session, create_user, upload_image, clean_up_after
):
    user = await create_user()
    url = await upload_image(user)
    await clean_up_after(0)
    await resolve_media_keys(session, user.id, [url])

    await clean_up_after(31)

    assert (await client.get(url)).status_code == 200
