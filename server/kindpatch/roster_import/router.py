from fastapi import APIRouter, Request

from kindpatch.auth.dependencies import RELEASE_CONNECTION, CoordinatorActor
from kindpatch.core.dependencies import AppSettings, Session
from kindpatch.core.routing import SessionRoute
from kindpatch.invites.dependencies import SEND_MAIL_AFTER_COMMIT
from kindpatch.roster_import import service
from kindpatch.roster_import.schemas import ImportResult
from kindpatch.roster_import.upload import describe_request_body, read_upload

router = APIRouter(tags=["invites"], route_class=SessionRoute)


@router.post(
    "/invites/import",
    dependencies=[RELEASE_CONNECTION, SEND_MAIL_AFTER_COMMIT],
    openapi_extra={"requestBody": describe_request_body()},
)
async def import_roster(
    request: Request, actor: CoordinatorActor, session: Session, settings: AppSettings
) -> ImportResult:
    """Invite the people in a CSV, TSV or XLSX file of at most 5 MB and 5,000 rows."""
    content, options = await read_upload(request)
    return await service.import_roster(session, settings, actor, content, options)
