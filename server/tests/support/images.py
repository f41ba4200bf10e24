from io import BytesIO

from PIL import Image

RED, GREEN, BLUE, WHITE = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 255)
JPEG_TOLERANCE = 6


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_quadrant_image(width=400, height=300):
    """Red, green on the top row; blue, white on the bottom row."""
    image = Image.new("RGB", (2, 2))
    image.putdata([RED, GREEN, BLUE, WHITE])
    return image.resize((width, height), Image.Resampling.NEAREST)


def assert_color(image, position, expected):
    actual = image.getpixel(position)
    differences = [abs(first - second) for first, second in zip(actual, expected, strict=True)]
    assert max(differences) <= JPEG_TOLERANCE, f"{actual} differs from {expected}"


async def post_image(client, headers, content, edits=None, filename="photo.jpg"):
    return await client.post(
        "/media",
        headers=headers,
        files={"file": (filename, content, "image/jpeg")},
        data={"edits": edits} if edits else None,
    )


async def download_image(client, url):
    response = await client.get(url)
    assert response.status_code == 200
    return Image.open(BytesIO(response.content))
