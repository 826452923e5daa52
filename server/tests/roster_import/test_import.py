import asyncio
from pathlib import Path

import pytest

from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.core.models import get_current_time
from kindpatch.invites.models import Invite

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
ROW_ERRORS = (FIXTURE_DIRECTORY / "row-errors.csv").read_bytes()


def get_outcomes(rows):
    return [row["outcome"] for row in rows]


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


async def test_dry_run_previews_new_classes_and_stores_nothing(import_file, factory):
    response = await import_file("name,class\nAna,6B\nTheo,6b", dryRun="true")

    expected_class = {"id": None, "name": "6B", "isNew": True, "inviteCount": 2}
    assert response.json()["classes"] == [expected_class]
    assert await factory.list_records(Invite) == []
    assert await factory.list_records(SchoolClass, SchoolClass.name == "6B") == []


async def test_named_class_is_created_with_the_term(import_file, factory):
    response = await import_file("name,class\nAna,6B", term="Autumn")

    [created_class] = await factory.list_records(SchoolClass, SchoolClass.name == "6B")
    assert created_class.term == "Autumn"
    assert response.json()["classes"][0]["id"] == str(created_class.id)


async def test_rejected_row_creates_no_class(import_file):
    assert (await import_file("email,class\nana@school,6B")).json()["classes"] == []


async def test_existing_class_is_matched_by_name(import_rows, other_class, factory):
    await import_rows("name,class\nAna,class  5b")

    assert [invite.class_id for invite in await factory.list_records(Invite)] == [other_class.id]


@pytest.mark.parametrize(("term", "expected_outcome"), [("", "error"), ("Autumn", "invite")])
async def test_term_chooses_between_namesake_classes(
    import_rows, factory, other_class, term, expected_outcome
):
    await factory.create_class(name=other_class.name, term="Autumn")

    rows = await import_rows("name,class\nAna,Class 5B", term=term)

    assert get_outcomes(rows) == [expected_outcome]


@pytest.mark.parametrize(("term", "expected_outcome"), [("Spring", "error"), ("Autumn", "invite")])
async def test_archived_class_is_never_imported_into(import_rows, factory, term, expected_outcome):
    archived_class = await factory.create_class(name="4C", archived=True)

    rows = await import_rows("name,class\nAna,4C", term=term)

    assert get_outcomes(rows) == [expected_outcome]
    assert await factory.list_records(Invite, Invite.class_id == archived_class.id) == []


async def test_only_staff_need_no_class(import_rows):
    text = "email,role\nana@school.example,student\nomar@school.example,teacher"

    assert get_outcomes(await import_rows(text, classId="")) == ["error", "invite"]


async def test_existing_user_is_enrolled_once(import_rows, outsider, factory):
    text = f"name,email\nOther Name,{outsider.email.upper()}"

    assert get_outcomes(await import_rows(text) + await import_rows(text)) == [
        "enroll",
        "unchanged",
    ]
    assert len(await factory.list_records(ClassMember, ClassMember.user_id == outsider.id)) == 2


async def test_role_of_an_account_or_invite_is_never_contradicted(import_rows, student, invite):
    rows = await import_rows(f"email,role\n{student.email},teacher\n{invite.email},teacher")

    assert get_outcomes(rows) == ["error", "error"]


async def test_deactivated_account_is_skipped(import_rows, outsider, factory):
    await factory.save_record(outsider, deactivated_at=get_current_time())

    assert get_outcomes(await import_rows(outsider.email)) == ["skip"]


async def test_row_without_address_matches_by_name_within_its_class(import_rows, student, outsider):
    rows = await import_rows(f"name\n{student.name.lower()}\n{outsider.name}")

    assert get_outcomes(rows) == ["unchanged", "invite"]


async def test_child_who_changed_the_imported_name_still_matches(
    import_rows, create_invite, school_class, student
):
    used_at = get_current_time()
    await create_invite(school_class, name="Amaya Okafor", email=student.email, used_at=used_at)

    assert get_outcomes(await import_rows("name\nAmaya Okafor")) == ["unchanged"]


async def test_namesakes_in_different_classes_get_different_addresses(import_rows):
    rows = await import_rows("name,class\nAna Reis,6A\nAna Reis,6B")
    rows += await import_rows("name,class\nAna Reis,6C")

    assert [row["email"].split("@")[0] for row in rows] == ["ana.reis", "ana.reis2", "ana.reis3"]


async def test_siblings_with_one_address_are_reported(import_rows):
    rows = await import_rows("Ana Reis,mum@family.example\nRui Reis,mum@family.example")

    assert get_outcomes(rows) == ["invite", "error"]


async def test_teacher_of_two_classes_gets_an_invite_for_each(import_rows):
    text = "email,role,class\nomar@school.example,teacher,6A\nomar@school.example,teacher,6B"

    assert get_outcomes(await import_rows(text)) == ["invite", "invite"]


@pytest.mark.parametrize("line", ["Omar Aziz,teacher", f"{'x' * 101},student"])
async def test_teacher_without_address_or_overlong_name_is_an_error(import_rows, line):
    assert get_outcomes(await import_rows(f"name,role\n{line}")) == ["error"]


async def test_expired_invite_is_replaced(import_rows, invite, factory):
    await factory.save_record(invite, expires_at=get_current_time())

    await import_rows(invite.email)

    [new_invite] = await factory.list_records(Invite)
    assert new_invite.expires_at > get_current_time()


async def test_concurrent_imports_create_no_duplicates(import_rows, factory):
    await asyncio.gather(*(import_rows(build_school_csv(48)) for _ in range(3)))

    assert len(await factory.list_records(Invite)) == 48
    assert len(await factory.list_records(SchoolClass, SchoolClass.name != "Class 5A")) == 24


async def test_statement_count_is_independent_of_row_count(import_file, count_statements):
    small_count = await count_statements(import_file(build_school_csv(2)))

    assert await count_statements(import_file(build_school_csv(1200, "b"))) == small_count
