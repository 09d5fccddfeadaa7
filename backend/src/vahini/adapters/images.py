import struct
from io import BytesIO

from PIL import ExifTags, Image

MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 88
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def reencode_photo(content: bytes) -> bytes:
    """Return an upright JPEG with no metadata. Raise ValueError unless `content` is a whole
    JPEG or PNG of at most MAX_PIXEL_COUNT pixels."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail(MAX_STORED_SIZE)
            photo = _flatten_on_white(_apply_orientation(image))
    except Image.DecompressionBombError as error:
        raise ValueError(f"image has more than {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError) as error:
        raise ValueError("file is not a complete JPEG or PNG image") from error

    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _apply_orientation(image: Image.Image) -> Image.Image:
    """ImageOps.exif_transpose also serializes the other tags, and raises on a damaged one."""
    try:
        method = TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (SyntaxError, ValueError, TypeError, struct.error):
        return image
    return image if method is None else image.transpose(method)


def _flatten_on_white(image: Image.Image) -> Image.Image:
    """Return a new RGB image, which has none of the metadata of `image`."""
    foreground = image.convert("RGBA")
    photo = Image.new("RGB", image.size, "white")
    photo.paste(foreground, mask=foreground)
    return photo
