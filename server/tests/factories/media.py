import pytest

from tests.support.images import build_quadrant_image, encode_image, post_image


@pytest.fixture
def upload_image(client, authorize):
    """Upload a small JPEG as `user` and return its URL."""

    async def upload(user):
        response = await post_image(client, authorize(user), encode_image(build_quadrant_image()))
        return response.json()["url"]

    return upload
