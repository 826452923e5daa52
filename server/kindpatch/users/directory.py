"""The coordinator's list of users, sorted by name."""

from typing import Annotated
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.core.cursors import Cursor
from kindpatch.core.pagination import Page
from kindpatch.core.rows import fetch_rows
from kindpatch.core.schemas import MAX_NAME_LENGTH, constrain_text
from kindpatch.core.search import apply_person_search, plan_for_search
from kindpatch.users.admin_schemas import UserQuery, UserSummary
from kindpatch.users.models import User
from kindpatch.users.person_columns import PERSON_COLUMNS

SORT_NAME = func.lower(User.name)

CLASS_NAMES = (
    select(SchoolClass.name)
    .join(ClassMember)
    .where(ClassMember.user_id == User.id, ~SchoolClass.archived)
    .order_by(SchoolClass.name)
    .scalar_subquery()
)

SELECT_USERS = (
    select(
        *PERSON_COLUMNS,
        User.email,
        User.deactivated_at,
        User.erasure_requested_at,
        func.array(CLASS_NAMES).label("class_names"),
    )
    .where(User.erased_at.is_(None))
    .order_by(SORT_NAME, User.id)
)


class UserCursor(Cursor):
    name: Annotated[str, constrain_text(max_length=MAX_NAME_LENGTH)]
    id: UUID


def build_conditions(query: UserQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if query.role:
        conditions.append(User.role == literal(query.role, literal_execute=True))
    if query.class_id:
        conditions.append(
            exists().where(ClassMember.user_id == User.id, ClassMember.class_id == query.class_id)
        )
    if query.erasure_requested is not None:
        is_requested = User.erasure_requested_at.is_not(None)
        conditions.append(is_requested if query.erasure_requested else ~is_requested)
    if query.cursor:
        cursor = UserCursor.decode(query.cursor)
        cursor_key = tuple_(func.lower(cursor.name), literal(cursor.id))
        conditions.append(tuple_(SORT_NAME, User.id) > cursor_key)
    return conditions


async def list_users(session: AsyncSession, query: UserQuery) -> Page[UserSummary]:
    statement = apply_person_search(SELECT_USERS, query.search, User.name, User.email)
    statement = statement.where(*build_conditions(query)).limit(query.limit + 1)
    async with plan_for_search(session, query.search):
        rows = await fetch_rows(session, statement)
    users = [UserSummary.model_validate(row) for row in rows[: query.limit]]
    next_cursor = UserCursor.encode(users[-1]) if len(rows) > query.limit else None
    return Page(items=users, next_cursor=next_cursor)
