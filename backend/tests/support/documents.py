from io import BytesIO

from PIL import Image

from tests.support.actor import read_json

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


async def record_dates(operator, driver, **dates):
    return read_json(await operator.post(f"/ops/drivers/{driver.id}/approval", CHECKLIST | dates))


async def upload_renewal(driver, document="licence", photo=None):
    files = {"photo": ("photo.jpg", photo or build_image())}
    return await driver.post("/driver/renewals", files=files, data={"document": document})


async def fetch_licence(driver):
    return (await driver.fetch_json("/driver/profile"))["documents"][0]


async def list_notices(user):
    """Return each notice's kind and reason, newest first."""
    return [(item["kind"], item["reason"]) for item in (await user.fetch_json("/notices"))["items"]]
