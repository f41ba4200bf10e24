import json
from collections import Counter

import pytest
from PIL import ExifTags, Image

from tests.support.images import (
    BLUE,
    assert_color,
    build_quadrant_image,
    download_image,
    encode_image,
    post_image,
)

JPEG = encode_image(build_quadrant_image())


@pytest.fixture
async def headers(create_user, authorize):
    return authorize(await create_user())


async def test_sideways_photo_is_stored_upright(client, headers):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = await post_image(client, headers, encode_image(build_quadrant_image(), exif=exif))

    image = await download_image(client, response.json()["url"])
    assert image.size == (300, 400)
    assert_color(image, (10, 10), BLUE)


async def test_type_comes_from_the_bytes(client, headers):
    content = encode_image(build_quadrant_image(), "PNG")

    response = await post_image(client, headers, content, filename="photo.jpg")

    assert (await download_image(client, response.json()["url"])).format == "JPEG"


async def test_edits_are_applied(client, headers):
    edits = {"rotation": 90, "crop": {"left": 0, "top": 0, "width": 0.5, "height": 0.375}}

    response = await post_image(client, headers, JPEG, json.dumps(edits))

    image = await download_image(client, response.json()["url"])
    assert image.size == (150, 150)
    assert_color(image, (140, 140), BLUE)


@pytest.mark.parametrize("edits", ["{", '{"rotation": 45}', '{"colorMatrix": [1]}'])
async def test_invalid_edits_are_refused(client, headers, edits):
    response = await post_image(client, headers, JPEG, edits)

    assert response.json()["fieldErrors"].keys() == {"edits"}


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "unsupported_image_type", id="empty"),
        pytest.param(b"<svg></svg>", "unsupported_image_type", id="svg"),
        pytest.param(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", "unsupported_image_type", id="heic"),
        pytest.param(
            encode_image(build_quadrant_image(), "GIF"), "unsupported_image_type", id="gif"
        ),
        pytest.param(JPEG[: len(JPEG) // 2], "damaged_image", id="truncated"),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(client, headers, content, expected_code):
    response = await post_image(client, headers, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("edge_pixels", [8001, 14000])
async def test_resolution_limit_is_named(client, headers, edge_pixels):
    content = encode_image(Image.new("1", (edge_pixels, edge_pixels)), "PNG")

    assert "64 megapixels" in (await post_image(client, headers, content)).json()["message"]


async def test_file_above_the_json_body_limit_is_accepted(client, headers):
    assert (await post_image(client, headers, JPEG + bytes(19 * 2**20))).status_code == 201


async def test_size_limit_is_named(client, headers):
    response = await post_image(client, headers, JPEG + bytes(20 * 2**20))

    assert response.status_code == 413
    assert "20 MB" in response.json()["message"]


async def test_guest_cannot_upload(client):
    assert (await post_image(client, {}, JPEG)).status_code == 401


async def test_every_size_is_cached_as_immutable(client, headers):
    urls = (await post_image(client, headers, JPEG)).json()

    for url in urls.values():
        assert "immutable" in (await client.get(url)).headers["Cache-Control"]


@pytest.mark.parametrize("key", ["0" * 32, "posters/music-9"])
async def test_missing_image_is_not_found(client, key):
    assert (await client.get(f"/media/{key}/card.jpg")).status_code == 404


async def test_each_category_has_four_posters(client):
    posters = (await client.get("/posters")).json()["items"]

    assert list(Counter(poster["categoryId"] for poster in posters).values()) == [4] * 12


async def test_every_poster_is_served_with_a_thumbnail_under_40_kilobytes(client):
    for poster in (await client.get("/posters")).json()["items"]:
        thumbnail = await client.get(poster["thumbnailUrl"])
        assert thumbnail.is_success
        assert len(thumbnail.content) <= 40_000
        assert (await download_image(client, poster["cardUrl"])).size == (900, 1200)
