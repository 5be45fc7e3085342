import asyncio
import os
import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID


@dataclass(frozen=True)
class PhotoStore:
    """Keeps each photo at `<directory>/<user id>/<entry id>.jpg`."""

    directory: Path

    async def write_photo(self, user_id: UUID, entry_id: UUID, jpeg: bytes) -> None:
        await asyncio.to_thread(_write_durably, self._get_path(user_id, entry_id), jpeg)

    async def read_photo(self, user_id: UUID, entry_id: UUID) -> bytes:
        return await asyncio.to_thread(self._get_path(user_id, entry_id).read_bytes)

    async def delete_photo(self, user_id: UUID, entry_id: UUID) -> None:
        await asyncio.to_thread(self._get_path(user_id, entry_id).unlink, missing_ok=True)

    async def delete_user_photos(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self.directory / str(user_id))

    def _get_path(self, user_id: UUID, entry_id: UUID) -> Path:
        return self.directory / str(user_id) / f"{entry_id}.jpg"


def _write_durably(path: Path, content: bytes) -> None:
    # The phone deletes its copy once the upload is acknowledged.
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file)
