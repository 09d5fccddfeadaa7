import asyncio
from collections.abc import Iterable
from pathlib import Path
from uuid import uuid4


class FileStorage:
    """JPEG images in the upload directory, under names that the server chooses."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._directory = directory

    async def save_image(self, content: bytes) -> str:
        file_name = f"{uuid4()}.jpg"
        await asyncio.to_thread((self._directory / file_name).write_bytes, content)
        return file_name

    async def read_image(self, file_name: str) -> bytes:
        return await asyncio.to_thread((self._directory / file_name).read_bytes)

    async def delete_images(self, file_names: Iterable[str]) -> None:
        for file_name in file_names:
            await asyncio.to_thread((self._directory / file_name).unlink, missing_ok=True)
