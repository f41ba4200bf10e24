"""Exceeds each size limit of a server whose memory is capped below the size of the input."""

import itertools
import resource
import struct
import zlib

import httpx
import pytest
from PIL import Image, PngImagePlugin

from tests.support.images import encode_image, post_image
from tests.support.processes import ApiProcess, build_environment

MEGABYTE = 1024 * 1024
MEMORY_CAP_BYTES = 320 * MEGABYTE
MULTIPART_HEAD = b'--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


def cap_memory():
    resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))


@pytest.fixture(scope="module")
def api(settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("logs") / "api.log"
    with ApiProcess(build_environment(settings), log_path, preexec_fn=cap_memory) as process:
        yield process


@pytest.fixture
async def capped_client(api, authorize, create_user):
    headers = authorize(await create_user())
    async with httpx.AsyncClient(base_url=api.url, headers=headers, timeout=60) as client:
        yield client
        assert (await client.get("/health")).is_success


async def stream_oversized_body(head):
    """Yield more than the memory cap, without a Content-Length that would announce it."""
    yield head
    for chunk in itertools.repeat(b"a" * MEGABYTE, MEMORY_CAP_BYTES // MEGABYTE + 1):
        yield chunk


def build_png_bomb(edge_pixels):
    """Return a small PNG whose header declares `edge_pixels` squared."""
    png = encode_image(Image.new("RGB", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", edge_pixels, edge_pixels) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def build_jpeg_bomb(edge_pixels):
    jpeg = encode_image(Image.new("RGB", (8, 8)))
    size_offset = jpeg.index(b"\xff\xc0") + 5
    size = struct.pack(">HH", edge_pixels, edge_pixels)
    return jpeg[:size_offset] + size + jpeg[size_offset + len(size) :]


def build_webp_bomb(edge_pixels):
    webp = encode_image(Image.new("RGB", (8, 8)), "WEBP")
    return webp[:26] + struct.pack("<HH", edge_pixels, edge_pixels) + webp[30:]


async def test_json_body_over_the_limit_is_refused(capped_client):
    response = await capped_client.patch(
        "/me",
        content=stream_oversized_body(b'{"bio": "'),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 413
    assert "64 KB" in response.json()["message"]


async def test_upload_over_the_limit_is_refused(capped_client):
    response = await capped_client.post(
        "/media",
        content=stream_oversized_body(MULTIPART_HEAD),
        headers={"Content-Type": "multipart/form-data; boundary=edge"},
    )

    assert response.status_code == 413
    assert "20 MB" in response.json()["message"]


@pytest.mark.parametrize("body", ["[" * 60_000, "9" * 60_000], ids=["nesting", "digits"])
async def test_json_that_is_costly_to_parse_is_refused(capped_client, body):
    headers = {"Content-Type": "application/json"}

    response = await capped_client.patch("/me", content=body, headers=headers)

    assert response.status_code in (400, 422)


@pytest.mark.parametrize("edge_pixels", [8001, 11_000, 16_000])
@pytest.mark.parametrize("build_bomb", [build_png_bomb, build_jpeg_bomb, build_webp_bomb])
async def test_decompression_bomb_is_refused(capped_client, build_bomb, edge_pixels):
    response = await post_image(capped_client, {}, build_bomb(edge_pixels))

    assert response.status_code == 422
    assert "64 megapixels" in response.json()["message"]


async def test_compressed_metadata_bomb_is_refused(capped_client):
    metadata = PngImagePlugin.PngInfo()
    metadata.add(b"zTXt", b"Comment\0\0" + zlib.compress(bytes(MEMORY_CAP_BYTES), level=1))
    png = encode_image(Image.new("RGB", (8, 8)), "PNG", pnginfo=metadata)

    assert (await post_image(capped_client, {}, png)).status_code == 422


@pytest.mark.parametrize(
    ("name", "value"), [("limit", 101), ("q", "a" * 101)], ids=["page", "text"]
)
async def test_feed_parameter_over_the_limit_is_refused(capped_client, name, value):
    response = await capped_client.get("/events", params={"lat": 0, "lng": 0, name: value})

    assert response.status_code == 422
    assert "100" in response.json()["fieldErrors"][name]


async def test_map_returns_at_most_500_pins(capped_client, organizer, create_event):
    for _ in range(501):
        await create_event(organizer)
    world = {"west": -180, "south": -90, "east": 180, "north": 90}

    pins = (await capped_client.get("/events/pins", params=world)).json()

    assert (len(pins["items"]), pins["isTruncated"]) == (500, True)
