import csv
import io
from datetime import datetime

import pytest

from kindpatch.audit.models import AuditEntry


@pytest.fixture
def export_roster(teacher_client, school_class):
    return lambda: teacher_client.get(f"/roster/export?classId={school_class.id}")


def parse_rows(response):
    return list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_export_has_points_and_progress_per_value(
    export_roster, factory, value, submission, classmate
):
    submitted_at = datetime.fromisoformat("2025-03-10T09:30:00Z")
    await factory.save_record(submission, status="approved", submitted_at=submitted_at)
    await factory.create_mission(value)
    await factory.create_value(name="Courage", order=1)

    header, *rows = parse_rows(await export_roster())

    assert header[4:6] == ["Kindness points", "Kindness progress (%)"]
    assert rows == [
        ["Maya Okafor", "20", "0", "2025-03-10 09:30", "20", "50", "0", "0"],
        ["Theo Lima", "0", "0", "", "0", "0", "0", "0"],
    ]


async def test_export_is_utf8_with_a_byte_order_mark(export_roster, factory, student):
    await factory.save_record(student, name='João "Jô", Conceição')

    response = await export_roster()

    assert response.content.startswith(b"\xef\xbb\xbf")
    assert parse_rows(response)[1][0] == 'João "Jô", Conceição'


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1"])
async def test_export_keeps_formulas_as_text(export_roster, factory, student, value, name):
    await factory.save_record(student, name=name)
    await factory.save_record(value, name=name)

    header, row = parse_rows(await export_roster())

    assert (row[0], header[4]) == (f"'{name}", f"'{name} points")


async def test_export_filename_has_only_word_characters(export_roster, factory, school_class):
    await factory.save_record(school_class, name='../5º "A"\r\nX: y')

    disposition = (await export_roster()).headers["Content-Disposition"]

    assert disposition.endswith("; filename*=UTF-8''roster-5%C2%BA-A-X-y.csv")


async def test_export_is_audited(export_roster, factory, teacher, school_class):
    await export_roster()

    [entry] = await factory.list_records(AuditEntry)
    assert entry.action == "roster_exported"
    assert (entry.staff_id, entry.class_id) == (teacher.id, school_class.id)


async def test_export_can_use_semicolons(teacher_client, school_class):
    query = {"classId": str(school_class.id), "delimiter": ";"}

    response = await teacher_client.get("/roster/export", params=query)

    assert response.content.decode("utf-8-sig").startswith('"Name";"Points";')
