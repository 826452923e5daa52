import csv
import io
from datetime import datetime

import pytest

from kindpatch.audit.models import AuditEntry
from tests.support.missions import post_review
from tests.support.responses import list_items
from tests.support.times import get_relative_time


@pytest.fixture
def list_roster(teacher_client, school_class):
    return lambda: list_items(teacher_client, "/roster", classId=school_class.id)


@pytest.fixture
def export_roster(teacher_client, school_class):
    return lambda: teacher_client.get(f"/roster/export?classId={school_class.id}")


def parse_rows(response):
    return list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_roster_lists_the_class_students_with_their_totals(
    list_roster, teacher_client, submission, factory, value, release, classmate, outsider
):
    await factory.create_patch(value)
    await factory.create_submission(release, classmate)
    await post_review(teacher_client, submission.id)

    rows = [(item["name"], item["totalPoints"], item["patchCount"]) for item in await list_roster()]

    assert rows == [("Maya Okafor", 20, 1), ("Theo Lima", 0, 0)]


async def test_deactivated_student_is_omitted(list_roster, factory, student):
    await factory.save_record(student, deactivated_at=get_relative_time())

    assert await list_roster() == []


async def test_roster_marks_muted_students(list_roster, factory, student, classmate):
    await factory.mute_student(student)

    assert [item["muted"] for item in await list_roster()] == [True, False]


async def test_student_without_activity_has_no_time(list_roster, student):
    assert (await list_roster())[0]["lastActivityAt"] is None


@pytest.mark.parametrize("latest_kind", ["submission", "post", "comment"])
async def test_last_activity_is_the_latest_of_any_kind(
    list_roster, factory, release, school_class, student, latest_kind
):
    times = dict.fromkeys(["submission", "post", "comment"], get_relative_time(days=-2))
    times[latest_kind] = get_relative_time(days=-1)
    await factory.create_submission(release, student, submitted_at=times["submission"])
    post = await factory.create_post(school_class, student, created_at=times["post"])
    await factory.create_comment(post, student, created_at=times["comment"])

    [item] = await list_roster()

    assert datetime.fromisoformat(item["lastActivityAt"]) == times[latest_kind]


async def test_submission_card_is_not_activity(list_roster, teacher_client, factory, submission):
    await factory.save_record(submission, share_on_mural=True)
    await post_review(teacher_client, submission.id)

    [item] = await list_roster()

    assert datetime.fromisoformat(item["lastActivityAt"]) == submission.submitted_at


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
