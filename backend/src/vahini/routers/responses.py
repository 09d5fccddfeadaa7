from fastapi import Response

REQUEST_ID_HEADER = "x-request-id"


class PrivateImageResponse(Response):
    media_type = "image/jpeg"

    def __init__(self, content: bytes, status_code: int = 200) -> None:
        super().__init__(content, status_code, {"Cache-Control": "no-store"})
