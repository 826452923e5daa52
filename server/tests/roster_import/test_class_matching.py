import pytest

from kindpatch.classes.models import SchoolClass
from kindpatch.invites.models import Invite
from tests.roster_import.outcomes import get_outcomes


async def is_class_created(import_file, class_name):
    response = await import_file(f"name,email,class\nAna Silva,,{class_name}")
    [imported_class] = response.raise_for_status().json()["classes"]
    return imported_class["isNew"]


@pytest.mark.parametrize(
    ("class_name", "is_new"), [("LÉA\u2019S  STRASSE", False), ("Lea's Straße", True)]
)
async def test_class_name_matches_regardless_of_case_but_not_of_accents(
    import_file, factory, class_name, is_new
):
    await factory.create_class(name="Léa's Straße")

    assert await is_class_created(import_file, class_name) is is_new


async def test_import_finds_the_class_that_an_earlier_import_created(import_file):
    await is_class_created(import_file, "Música")

    assert await is_class_created(import_file, "MÚSICA") is False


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
