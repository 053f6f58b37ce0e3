"""Stores a form's photos before it is validated, so that an error elsewhere does not lose them."""

from fastapi import Request
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile

from marvento.catalogue.images import MAX_UPLOAD_BYTES, InvalidPhotoError
from marvento.catalogue.inputs import MAX_PHOTO_COUNT
from marvento.catalogue.photos import retain_photos, store_photo
from marvento.staff.catalogue.composite_fields import PhotosField


async def store_uploads(session: AsyncSession, request: Request, field: PhotosField) -> None:
    """Add the ids of the uploaded files to `field`, and an error for each file that is refused."""
    stored_ids = await retain_photos(session, field.data)
    photo_ids = [photo_id for photo_id in field.data if photo_id in stored_ids]
    for upload in (await request.form()).getlist(field.upload_name):
        if not isinstance(upload, UploadFile) or not upload.filename:
            continue
        if len(photo_ids) >= MAX_PHOTO_COUNT:
            message = f"There is room for {MAX_PHOTO_COUNT} photos."
            field.process_errors.append(f"{upload.filename} wasn’t added. {message}")
            continue
        try:
            photo_ids.append(await store_photo(session, await upload.read(MAX_UPLOAD_BYTES + 1)))
        except InvalidPhotoError as error:
            field.process_errors.append(f"{upload.filename} wasn’t added. {error.message}")
    field.data = photo_ids[-1:] if field.is_single else list(dict.fromkeys(photo_ids))
