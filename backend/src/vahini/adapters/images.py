from io import BytesIO

from PIL import Image, ImageOps

MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 88


def reencode_photo(content: bytes) -> bytes:
    """Return an upright JPEG with no metadata. Raise ValueError unless `content` is a whole
    JPEG or PNG of at most MAX_PIXEL_COUNT pixels."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail(MAX_STORED_SIZE)
            photo = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise ValueError(f"image has more than {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError) as error:
        raise ValueError("file is not a complete JPEG or PNG image") from error

    photo.info.clear()
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
