"""Reads and converts the photos that imported records name."""

import asyncio
from dataclasses import asdict
from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.images import InvalidPhotoError, process_image
from marvento.catalogue.models import Photo
from marvento.catalogue.photos import compute_photo_id, retain_photos
from marvento.importing.source import ImportSource, SourceRecord, normalize_text

PHOTO_DIRECTORY = "photos"


class PhotoImport:
    def __init__(self, source: ImportSource) -> None:
        self._source = source
        files = source.list_files(f"{PHOTO_DIRECTORY}/**/*.*")
        self._files_by_name = {normalize_text(file): file for file in files}
        self._files_by_id: dict[str, str] = {}

    def add_photo(self, record: SourceRecord[Any], field_name: str, name: str) -> str:
        """Return the id that the file `name` will have, or report that it cannot be read."""
        file = self._files_by_name.get(f"{PHOTO_DIRECTORY}/{name}")
        if file is None:
            message = f"{PHOTO_DIRECTORY}/{name} does not exist"
            self._source.report_field(record, field_name, message)
            return ""
        try:
            photo_id = compute_photo_id((self._source.directory / file).read_bytes())
        except OSError as error:
            self._source.report_field(record, field_name, f"cannot read {file} ({error.strerror})")
            return ""
        self._files_by_id[photo_id] = file
        return photo_id

    def add_photos(self, record: SourceRecord[Any]) -> list[str]:
        return [self.add_photo(record, "photos", name) for name in record.value.photos]

    async def store_new_photos(self, session: AsyncSession) -> None:
        new_ids = self._files_by_id.keys() - await retain_photos(session, list(self._files_by_id))
        results = await asyncio.gather(
            *(asyncio.to_thread(self._convert_photo, photo_id) for photo_id in sorted(new_ids))
        )
        rows = [row for row in results if row]
        if rows:
            await session.exec(insert(Photo).on_conflict_do_nothing(), params=rows)

    def _convert_photo(self, photo_id: str) -> dict[str, Any] | None:
        file = self._files_by_id[photo_id]
        try:
            image = process_image((self._source.directory / file).read_bytes())
        except InvalidPhotoError as error:
            self._source.report(file, "", "", error.message)
            return None
        return {"id": photo_id, **asdict(image)}
