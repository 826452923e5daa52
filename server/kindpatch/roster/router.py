from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kindpatch.auth.dependencies import RELEASE_CONNECTION, CurrentActor
from kindpatch.core.dependencies import AppDatabase, Session
from kindpatch.core.pagination import Page, create_single_page
from kindpatch.core.routing import SessionRoute
from kindpatch.roster import export, service
from kindpatch.roster.schemas import RosterStudent

router = APIRouter(tags=["roster"], route_class=SessionRoute)

ClassId = Annotated[UUID, Query(alias="classId")]

CSV_MEDIA_TYPE = "text/csv"


@router.get("/roster")
async def list_roster(
    class_id: ClassId, actor: CurrentActor, session: Session
) -> Page[RosterStudent]:
    return create_single_page(await service.list_roster(session, actor, class_id))


@router.get(
    "/roster/export",
    dependencies=[RELEASE_CONNECTION],
    response_class=Response,
    responses={200: {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}},
)
async def export_roster(
    class_id: ClassId, actor: CurrentActor, database: AppDatabase, delimiter: export.Delimiter = ","
) -> Response:
    # A transaction, because the export writes an audit entry.
    async with database.begin_transaction() as session:
        file = await export.export_roster(session, actor, class_id, delimiter)
    disposition = f"attachment; filename=\"roster.csv\"; filename*=UTF-8''{quote(file.filename)}"
    headers = {"Content-Disposition": disposition}
    return Response(file.content, media_type=CSV_MEDIA_TYPE, headers=headers)
