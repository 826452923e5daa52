"""The list envelope, and keyset pagination over a (timestamp, id) sort key."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Generic, Literal, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field
from sqlalchemy import DateTime, Integer, Select, SQLColumnExpression, Uuid, bindparam, tuple_

from kindpatch.core.schemas import Schema

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
Direction = Literal["newest_first", "oldest_first"]
SortKey = tuple[datetime, UUID]
PageSize = Annotated[int, Field(ge=1, le=100)]

DEFAULT_PAGE_SIZE = 20
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
FIRST_PAGE_KEYS: dict[Direction, SortKey] = {
    "newest_first": (datetime(9000, 1, 1, tzinfo=UTC), UUID(int=0)),
    "oldest_first": (EPOCH - MICROSECOND, UUID(int=0)),
}


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def create_single_page(items: Sequence[ItemT]) -> Page[ItemT]:
    """Wrap a short list that is returned whole."""
    return Page(items=list(items), next_cursor=None)


def apply_keyset(
    statement: SelectT,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
    direction: Direction,
) -> SelectT:
    """Add ordering and limit. Execute the result with `PageRequest.get_parameters`."""
    row_key = tuple_(time_column, id_column)
    cursor_key = tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
    )
    statement = statement.limit(bindparam("row_limit", type_=Integer))
    if direction == "newest_first":
        return statement.where(row_key < cursor_key).order_by(time_column.desc(), id_column.desc())
    return statement.where(row_key > cursor_key).order_by(time_column, id_column)


@dataclass(frozen=True)
class PageRequest:
    cursor_key: SortKey | None
    limit: int

    def get_parameters(self, direction: Direction) -> dict[str, Any]:
        """Request one row more than `limit`, which shows whether a next page exists."""
        cursor_time, cursor_id = self.cursor_key or FIRST_PAGE_KEYS[direction]
        return {"cursor_time": cursor_time, "cursor_id": cursor_id, "row_limit": self.limit + 1}

    def create_page(
        self, items: Sequence[ItemT], get_sort_key: Callable[[ItemT], SortKey]
    ) -> Page[ItemT]:
        if len(items) <= self.limit:
            return create_single_page(items)
        last_time, last_id = get_sort_key(items[self.limit - 1])
        next_cursor = f"{(last_time - EPOCH) // MICROSECOND}_{last_id.hex}"
        return Page(items=list(items[: self.limit]), next_cursor=next_cursor)


async def parse_page_request(
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")] = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    if cursor is None:
        return PageRequest(None, limit)
    microseconds, id_hex = cursor.split("_")
    return PageRequest((EPOCH + int(microseconds) * MICROSECOND, UUID(id_hex)), limit)


Pagination = Annotated[PageRequest, Depends(parse_page_request)]
