"""Groups selected columns into the nested objects of a response."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy.orm import Bundle


class NestedObject(Bundle[Any]):
    """Loads as a dict, or as None if its first column is NULL because of an outer join."""

    def create_row_processor(
        self, query: Any, procs: Sequence[Callable[[Any], Any]], labels: Sequence[str]
    ) -> Callable[[Any], dict[str, Any] | None]:
        def process_row(row: Any) -> dict[str, Any] | None:
            if procs[0](row) is None:
                return None
            return {label: get_value(row) for label, get_value in zip(labels, procs, strict=True)}

        return process_row
