from hereabouts.core.errors import UnprocessableError


class UnsupportedImageTypeError(UnprocessableError):
    code = "unsupported_image_type"
    message = "That file isn't a JPEG, PNG or WebP image. Choose another photo."


class DamagedImageError(UnprocessableError):
    code = "damaged_image"
    message = "That image is damaged or incomplete. Choose another photo."


class ImageResolutionTooHighError(UnprocessableError):
    code = "image_resolution_too_high"

    def __init__(self, max_pixels: int) -> None:
        super().__init__(
            f"That image is larger than {max_pixels // 1_000_000} megapixels. Choose a smaller one."
        )
