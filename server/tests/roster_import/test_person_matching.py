from kindpatch.classes.models import ClassMember
from kindpatch.core.models import get_current_time
from kindpatch.invites.models import Invite
from tests.roster_import.outcomes import get_outcomes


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
    import_rows, factory, school_class, student
):
    used_at = get_current_time()
    await factory.create_invite(
        school_class, name="Amaya Okafor", email=student.email, used_at=used_at
    )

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


async def test_expired_invite_is_replaced(import_rows, invite, factory):
    await factory.save_record(invite, expires_at=get_current_time())

    await import_rows(invite.email)

    [new_invite] = await factory.list_records(Invite)
    assert new_invite.expires_at > get_current_time()
