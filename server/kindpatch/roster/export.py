"""The roster as a CSV file, with each student's points and progress per value."""

import csv
import io
import re
from collections import defaultdict
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.audit.service import record_staff_action
from kindpatch.auth.actor import Actor
from kindpatch.classes.members import SELECT_STUDENT_IDS
from kindpatch.classes.models import SchoolClass
from kindpatch.journey.models import Mission, Value
from kindpatch.journey.progress import VALUE_ORDER, compute_percent
from kindpatch.journey.values import VALUE_MISSION_COUNT
from kindpatch.roster.service import list_roster
from kindpatch.submissions.models import Submission

# Excel splits at semicolons in locales that write a decimal comma.
Delimiter = Literal[",", ";"]
Cell = str | int

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")

SELECT_VALUES = select(Value.id, Value.name).order_by(*VALUE_ORDER)
# A student has a row for each value in which they have an approval.
SELECT_CLASS_PROGRESS = (
    select(
        Submission.student_id,
        Value.id,
        func.sum(Mission.points),
        compute_percent(func.count(), VALUE_MISSION_COUNT.correlate(Value)),
    )
    .join_from(Submission, Mission)
    .join(Value)
    .where(Submission.student_id.in_(SELECT_STUDENT_IDS), Submission.status == "approved")
    .group_by(Submission.student_id, Value.id)
)


@dataclass(frozen=True)
class RosterFile:
    filename: str
    content: bytes


async def export_roster(
    session: AsyncSession, actor: Actor, class_id: UUID, delimiter: Delimiter
) -> RosterFile:
    rows = await build_rows(session, actor, class_id)
    school_class = await session.get_one(SchoolClass, class_id)
    record_staff_action(session, actor, "roster_exported", class_id=class_id)
    name_words = re.findall(r"\w+", school_class.name[:50])
    return RosterFile("-".join(["roster", *name_words]) + ".csv", encode_csv(rows, delimiter))


async def build_rows(session: AsyncSession, actor: Actor, class_id: UUID) -> list[list[Cell]]:
    students = await list_roster(session, actor, class_id)
    values = (await session.execute(SELECT_VALUES)).all()
    progress: defaultdict[tuple[UUID, UUID], list[Cell]] = defaultdict(lambda: [0, 0])
    progress_rows = await session.execute(SELECT_CLASS_PROGRESS, {"class_id": class_id})
    for student_id, value_id, points, percent in progress_rows:
        progress[student_id, value_id] = [points, int(percent)]

    header: list[Cell] = ["Name", "Points", "Patches", "Last activity (UTC)"]
    for value in values:
        header += [f"{value.name} points", f"{value.name} progress (%)"]
    rows = [header]
    for student in students:
        activity = f"{student.last_activity_at:%Y-%m-%d %H:%M}" if student.last_activity_at else ""
        value_cells = (cell for value in values for cell in progress[student.id, value.id])
        rows.append(
            [student.name, student.total_points, student.patch_count, activity, *value_cells]
        )
    return rows


def escape_formula(cell: Cell) -> Cell:
    """A leading apostrophe makes a spreadsheet read the cell as text."""
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def encode_csv(rows: list[list[Cell]], delimiter: Delimiter) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(map(escape_formula, row) for row in rows)
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
