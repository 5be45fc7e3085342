from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.billing.service import require_premium
from dayleaf.dependencies import Context, Now
from dayleaf.exports.service import stream_csv

router = APIRouter(tags=["exports"])


@router.get(
    "/export.csv",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_csv(user: CurrentUser, context: Context, now: Now) -> StreamingResponse:
    require_premium(user, now)
    return StreamingResponse(
        stream_csv(context.storage.session_factory, user.id),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="dayleaf.csv"'},
    )
