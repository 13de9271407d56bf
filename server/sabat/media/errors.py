from sabat.core.errors import InvalidInputError


class UnsupportedImageError(InvalidInputError):
    code = "unsupported_image"


class ImageTooLargeError(InvalidInputError):
    code = "image_too_large"


class UnknownImageError(InvalidInputError):
    code = "unknown_image"
