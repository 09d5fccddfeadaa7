from io import BytesIO

import pytest
from PIL import Image

from vahini.adapters.images import reencode_photo

# Orientation=6, and XResolution with the type ASCII instead of RATIONAL.
EXIF_WITH_DAMAGED_TAG = b"Exif\0\0MM\0*" + bytes.fromhex(
    "00000008 0002 0112 0003 00000001 00060000 011a 0002 00000004 61626300 00000000"
)
TRUNCATED_EXIF = b"Exif\0\0MM\0*\0"


def reencode_image(image, image_format, **options):
    content = BytesIO()
    image.save(content, image_format, **options)
    return Image.open(BytesIO(reencode_photo(content.getvalue())))


@pytest.mark.parametrize("exif", [EXIF_WITH_DAMAGED_TAG, TRUNCATED_EXIF])
def test_damaged_exif_is_dropped(exif):
    photo = reencode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif, dpi=(72, 72))

    assert "exif" not in photo.info


def test_orientation_applies_despite_damaged_tag():
    photo = reencode_image(Image.new("RGB", (40, 20)), "JPEG", exif=EXIF_WITH_DAMAGED_TAG)

    assert photo.size == (20, 40)


@pytest.mark.parametrize(("mode", "options"), [("RGBA", {}), ("P", {"transparency": 0})])
def test_transparent_pixels_become_white(mode, options):
    photo = reencode_image(Image.new(mode, (40, 20)), "PNG", **options)

    assert photo.getpixel((0, 0)) == (255, 255, 255)
