from typing import Annotated

from fastapi import APIRouter, Depends, Form, Response

from dayleaf.auth.dependencies import CurrentUser, LockedUser
from dayleaf.dependencies import Context, Now, PathId, Session
from dayleaf.entries.models import Entry
from dayleaf.entries.schemas import EntryResponse
from dayleaf.errors import TooLargeError
from dayleaf.idempotency.service import REPLAY_RESPONSES, Idempotency
from dayleaf.photos import service
from dayleaf.photos.encoding import encode_photo
from dayleaf.photos.schemas import PhotoEntryCreate

UPLOAD_PATH = "/entries/photo"
MAX_PHOTO_BYTES = 10 * 2**20
# The photo, the other form fields and the multipart framing.
MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + 2**16

router = APIRouter(tags=["photos"])


async def encode_upload(
    form: Annotated[PhotoEntryCreate, Form(media_type="multipart/form-data")],
    session: Session,
    _: CurrentUser,
) -> service.EncodedUpload:
    """Runs after authentication and before the user's lock, with no connection held."""
    await session.commit()
    if (form.photo.size or 0) > MAX_PHOTO_BYTES:
        raise TooLargeError(f"photo exceeds {MAX_PHOTO_BYTES // 2**20} MB.")
    return service.EncodedUpload(form, await encode_photo(form.photo.file))


@router.post(UPLOAD_PATH, status_code=201, response_model=EntryResponse, responses=REPLAY_RESPONSES)
async def create_photo_entry(
    upload: Annotated[service.EncodedUpload, Depends(encode_upload)],
    session: Session,
    user: LockedUser,
    context: Context,
    now: Now,
    idempotency: Idempotency,
) -> Entry:
    photo_store = context.storage.photo_store
    return await idempotency.write_row(
        Entry, lambda: service.create_photo_entry(session, photo_store, user, upload, now)
    )


@router.get(
    "/entries/{id}/photo", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_entry_photo(
    entry_id: PathId, session: Session, user: CurrentUser, context: Context
) -> Response:
    jpeg = await service.read_entry_photo(session, context.storage.photo_store, user, entry_id)
    return Response(jpeg, media_type="image/jpeg")
