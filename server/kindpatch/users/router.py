from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kindpatch.auth.dependencies import CoordinatorActor, CurrentActor, IdempotentWrite, StaffActor
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page
from kindpatch.core.routing import SessionRoute
from kindpatch.users import directory, permissions, profile, service
from kindpatch.users.admin_schemas import UserChanges, UserQuery, UserSummary
from kindpatch.users.schemas import Profile

router = APIRouter(tags=["users"], route_class=SessionRoute)


@router.get("/users")
async def list_users(
    _: CoordinatorActor, session: Session, query: Annotated[UserQuery, Query()]
) -> Page[UserSummary]:
    return await directory.list_users(session, query)


@router.get("/users/{user_id}")
async def get_user(user_id: UUID, actor: CurrentActor, session: Session) -> Profile:
    await permissions.get_visible_user(session, actor, user_id)
    return await profile.get_profile(session, user_id)


@router.patch("/users/{user_id}")
async def update_user(
    user_id: UUID, changes: UserChanges, actor: CoordinatorActor, session: Session
) -> Profile:
    """A role change from or to student removes the user from all classes."""
    await service.update_user(session, actor, user_id, changes)
    return await profile.get_profile(session, user_id)


@router.delete("/users/{user_id}", status_code=204)
async def delete_user(user_id: UUID, actor: CoordinatorActor, session: Session) -> None:
    await service.delete_user(session, actor, user_id)


@router.delete("/users/{user_id}/photo", status_code=204)
async def remove_user_photo(
    user_id: UUID, actor: StaffActor, session: Session, write: IdempotentWrite
) -> None:
    if not write.is_replay:
        await service.remove_photo(session, actor, user_id)
