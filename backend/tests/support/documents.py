from io import BytesIO

from PIL import Image

PARTS = ["licence", "id", "selfie", "registration"]
VEHICLE = {"vehicleType": "auto", "vehicleModel": "Bajaj RE", "plate": "KA05AK7302"}
CHECKLIST = {
    "documentsReadable": True,
    "selfieMatches": True,
    "womanConfirmed": True,
    "plateMatches": True,
}


def build_image(size=(60, 40), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def upload_photos(driver, photos, fields=None):
    files = {part: ("../../photo.jpg", content) for part, content in photos.items()}
    return await driver.post("/driver/documents", files=files, data=fields)


async def upload_application(driver, plate=VEHICLE["plate"], **photos):
    all_photos = dict.fromkeys(PARTS, build_image()) | photos
    return await upload_photos(driver, all_photos, VEHICLE | {"plate": plate})
