from datetime import timedelta

from kindpatch.audit.models import AuditEntry
from kindpatch.auth.models import PasswordResetCode
from kindpatch.core.models import get_current_time
from tests.support.responses import get_error
from tests.support.sign_in import (
    accept_reset_code,
    issue_reset_code,
)


async def test_code_is_stored_hashed(factory, code):
    [reset_code] = await factory.list_records(PasswordResetCode)

    assert code.replace("-", "") not in reset_code.code_hash.upper().replace("-", "")


async def test_code_lasts_24_hours(factory, code):
    [reset_code] = await factory.list_records(PasswordResetCode)

    assert timedelta(hours=23) < reset_code.expires_at - get_current_time() <= timedelta(hours=24)


async def test_new_staff_code_revokes_the_earlier(anonymous_client, teacher_client, student, code):
    await issue_reset_code(teacher_client, student)

    assert (await accept_reset_code(anonymous_client, code)).status_code == 410


async def test_issuing_a_code_is_audited(factory, teacher, student, code):
    [entry] = await factory.list_records(AuditEntry, AuditEntry.action == "password_reset_issued")

    assert (entry.staff_id, entry.subject_id) == (teacher.id, student.id)


async def test_coordinator_issues_a_code_for_a_teacher(
    coordinator_client, anonymous_client, teacher
):
    code = await issue_reset_code(coordinator_client, teacher)

    assert (await accept_reset_code(anonymous_client, code)).json()["user"]["id"] == str(teacher.id)


async def test_teacher_cannot_reset_a_colleague(teacher_client, factory, school_class):
    colleague = await factory.create_user("coordinator", school_class)

    assert (await teacher_client.post(f"/users/{colleague.id}/password-reset")).status_code == 404


async def test_teacher_cannot_issue_their_own_code(teacher_client, teacher):
    assert (await teacher_client.post(f"/users/{teacher.id}/password-reset")).status_code == 403


async def test_deactivated_user_gets_no_code(coordinator_client, factory, student):
    await factory.save_record(student, deactivated_at=get_current_time())

    response = await coordinator_client.post(f"/users/{student.id}/password-reset")

    assert get_error(response) == (409, "user_deactivated")
