import pytest

from hereabouts.media.posters import get_cover_key


@pytest.mark.parametrize(
    ("image_key", "category_id", "expected"),
    [
        ("upload-key", "music", "upload-key"),
        (None, "music", "posters/music-1"),
        (None, None, "posters/community-1"),
    ],
)
def test_cover_falls_back_to_the_first_poster(image_key, category_id, expected):
    assert get_cover_key(image_key, category_id) == expected
