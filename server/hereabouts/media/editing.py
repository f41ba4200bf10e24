from PIL import Image

from hereabouts.media.schemas import CropRectangle, ImageEdits

COLOR_MATRIX_COLUMN_COUNT = 5


def apply_edits(image: Image.Image, edits: ImageEdits) -> Image.Image:
    """Rotate, crop and filter an RGB image, in the order that the photo editor previews."""
    if edits.rotation:
        image = image.rotate(-edits.rotation, expand=True)
    if edits.crop is not None:
        image = image.crop(get_crop_box(image, edits.crop))
    if edits.color_matrix is not None:
        image = image.convert("RGB", convert_svg_matrix(edits.color_matrix))
    return image


def get_crop_box(image: Image.Image, crop: CropRectangle) -> tuple[int, int, int, int]:
    width = max(1, round(crop.width * image.width))
    height = max(1, round(crop.height * image.height))
    left = min(round(crop.left * image.width), image.width - width)
    top = min(round(crop.top * image.height), image.height - height)
    return left, top, left + width, top + height


def convert_svg_matrix(svg_matrix: list[float]) -> tuple[float, ...]:
    """Convert a 4x5 `feColorMatrix` to Pillow's 3x4 matrix, for pixels whose alpha is 1."""
    pillow_matrix: list[float] = []
    for row_index in range(3):
        start = row_index * COLOR_MATRIX_COLUMN_COUNT
        red, green, blue, alpha, offset = svg_matrix[start : start + COLOR_MATRIX_COLUMN_COUNT]
        pillow_matrix += [red, green, blue, (alpha + offset) * 255]
    return tuple(pillow_matrix)
