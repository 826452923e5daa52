"""The list of the classes that a user can read, sorted by name, with archived classes last."""

from uuid import UUID

from sqlalchemy import ColumnElement, Integer, and_, bindparam, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.classes.permissions import is_class_readable
from kindpatch.classes.schemas import ClassSummary, Term
from kindpatch.core.cursors import Cursor, SearchQuery
from kindpatch.core.pagination import Page
from kindpatch.core.rows import fetch_rows
from kindpatch.core.schemas import Name
from kindpatch.core.search import contains_word, plan_for_search
from kindpatch.core.text import get_search_key
from kindpatch.users.models import User

CLASS_COLUMNS = (SchoolClass.id, SchoolClass.name, SchoolClass.term, SchoolClass.archived)
SORT_KEY = (SchoolClass.archived, SchoolClass.name, SchoolClass.term, SchoolClass.id)
IS_ACTIVE_MEMBER = and_(User.id == ClassMember.user_id, User.deactivated_at.is_(None))

MEMBER_COUNTS = (
    select(
        func.count().filter(User.role == "student").label("student_count"),
        func.count().filter(User.role != "student").label("teacher_count"),
    )
    .join_from(ClassMember, User, IS_ACTIVE_MEMBER)
    .where(ClassMember.class_id == SchoolClass.id)
    .lateral()
)
SELECT_CLASS_PAGE = (
    select(*CLASS_COLUMNS, *MEMBER_COUNTS.c)
    .join_from(SchoolClass, MEMBER_COUNTS, true())
    .where(is_class_readable(SchoolClass.id))
    .order_by(*SORT_KEY)
    # Without the limit's value, the planner looks for a member's classes in the whole sort order.
    .limit(bindparam("row_limit", type_=Integer, literal_execute=True))
)


class ClassCursor(Cursor):
    archived: bool
    name: Name
    term: Term
    id: UUID


def class_name_contains(word: str) -> ColumnElement[bool]:
    """Ignores case and accents."""
    return SchoolClass.search_key.contains(get_search_key(word), autoescape=True)


def build_conditions(query: SearchQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [
        class_name_contains(word) | contains_word(word, SchoolClass.term)
        for word in query.search.split()
    ]
    if query.cursor:
        cursor = ClassCursor.decode(query.cursor)
        conditions.append(
            tuple_(*SORT_KEY) > (cursor.archived, cursor.name, cursor.term, cursor.id)
        )
    return conditions


async def list_classes(
    session: AsyncSession, actor: Actor, query: SearchQuery
) -> Page[ClassSummary]:
    conditions = build_conditions(query)
    statement = SELECT_CLASS_PAGE.where(*conditions) if conditions else SELECT_CLASS_PAGE
    async with plan_for_search(session, query.search):
        rows = await fetch_rows(session, statement, actor.get_parameters(row_limit=query.limit + 1))
    classes = [ClassSummary.model_validate(row) for row in rows[: query.limit]]
    next_cursor = ClassCursor.encode(classes[-1]) if len(rows) > query.limit else None
    return Page(items=classes, next_cursor=next_cursor)
