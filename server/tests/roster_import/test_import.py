import asyncio
from pathlib import Path

import pytest

from kindpatch.classes.models import SchoolClass
from kindpatch.invites.models import Invite
from tests.roster_import.outcomes import get_outcomes

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
ROW_ERRORS = (FIXTURE_DIRECTORY / "row-errors.csv").read_bytes()


def build_school_csv(student_count, prefix="a"):
    lines = (f"Child {index},,Room {prefix}{index % 24}" for index in range(student_count))
    return "\n".join(["name,email,class", *lines])


@pytest.mark.parametrize(
    "file_name",
    [
        "plain.csv",
        "excel-semicolon-bom.csv",
        "excel-windows-1252.csv",
        "google-workspace.csv",
        "oneroster-users.csv",
        "pasted-from-sheet.txt",
        "title-above-header.csv",
    ],
)
async def test_export_gives_three_student_invites(import_rows, factory, file_name):
    await import_rows((FIXTURE_DIRECTORY / file_name).read_bytes())

    invites = await factory.list_records(Invite)
    assert sorted((invite.name, invite.email, invite.role) for invite in invites) == [
        ("João Conceição", "joao@school.example", "student"),
        ("Mei Tanaka", "mei@school.example", "student"),
        ("Siobhán O'Neill", "siobhan@school.example", "student"),
    ]


async def test_each_row_reports_its_own_outcome(import_rows):
    rows = await import_rows(ROW_ERRORS)

    assert get_outcomes(rows) == ["invite", "skip", "error", "invite", "error", "invite"]
    assert (rows[1]["lineNumber"], rows[1]["message"]) == (3, "Duplicate of line 2")
    assert rows[3]["email"] == "siobhan.oneill@kindpatch.invalid"


async def test_second_import_changes_nothing(import_file, factory):
    await import_file(ROW_ERRORS)
    codes = {invite.code for invite in await factory.list_records(Invite)}

    counts = (await import_file(ROW_ERRORS)).json()["counts"]

    assert counts == {"invite": 0, "enroll": 0, "unchanged": 3, "skip": 1, "error": 2}
    assert {invite.code for invite in await factory.list_records(Invite)} == codes


async def test_dry_run_previews_a_new_class(import_file):
    response = await import_file("name,class\nAna,6B\nTheo,6b", dryRun="true")

    expected_class = {"id": None, "name": "6B", "isNew": True, "inviteCount": 2}
    assert response.json()["classes"] == [expected_class]


async def test_dry_run_stores_nothing(import_rows, factory):
    await import_rows("name,class\nAna,6B", dryRun="true")

    assert await factory.list_records(Invite) == []
    assert await factory.list_records(SchoolClass, SchoolClass.name == "6B") == []


async def test_teacher_without_an_address_is_an_error(import_rows):
    assert get_outcomes(await import_rows("name,role\nOmar Aziz,teacher")) == ["error"]


async def test_overlong_name_is_an_error(import_rows):
    assert get_outcomes(await import_rows(f"name,role\n{'x' * 101},student")) == ["error"]


async def test_concurrent_imports_create_no_duplicates(import_rows, factory):
    await asyncio.gather(*(import_rows(build_school_csv(48)) for _ in range(3)))

    assert len(await factory.list_records(Invite)) == 48
    assert len(await factory.list_records(SchoolClass, SchoolClass.name != "Class 5A")) == 24


async def test_statement_count_is_independent_of_row_count(import_file, count_statements):
    small_count = await count_statements(import_file(build_school_csv(2)))

    assert await count_statements(import_file(build_school_csv(1200, "b"))) == small_count
