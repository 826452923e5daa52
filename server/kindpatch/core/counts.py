"""Row counts whose cost does not grow with the school."""

from sqlalchemy import ColumnElement, ScalarSelect, func, literal_column, select

from kindpatch.core.models import Base

# The app shows a count at its limit as "999+".
COUNT_LIMIT = 1000


def count_rows(
    model: type[Base], *conditions: ColumnElement[bool], limit: int = COUNT_LIMIT
) -> ScalarSelect[int]:
    """Count the matching rows up to `limit`. `conditions` can refer to the enclosing statement."""
    rows = (
        select(literal_column("1"))
        .select_from(model)
        .where(*conditions)
        .correlate_except(model)
        .limit(literal_column(str(limit)))
        .subquery()
    )
    return select(func.count()).select_from(rows).scalar_subquery()
