import asyncio
from datetime import timedelta

import pytest

from kindpatch.audit.models import AuditEntry
from kindpatch.auth import recovery, service
from kindpatch.auth.models import PasswordResetCode
from kindpatch.auth.passwords import verify_password
from kindpatch.auth.reset_codes import delete_expired_reset_codes
from kindpatch.core.models import get_current_time
from tests.support.factory import PASSWORD
from tests.support.responses import get_error
from tests.support.sign_in import (
    NEW_PASSWORD,
    accept_reset_code,
    exhaust_client_limit,
    fail_sign_ins,
    issue_reset_code,
    sign_in,
)


@pytest.fixture
async def code(teacher_client, student):
    return await issue_reset_code(teacher_client, student)


async def set_code_expiry(factory, time_from_now):
    [reset_code] = await factory.list_records(PasswordResetCode)
    await factory.save_record(reset_code, expires_at=get_current_time() + time_from_now)


async def test_code_sets_the_password(anonymous_client, student, code):
    await accept_reset_code(anonymous_client, code)

    assert (await sign_in(anonymous_client, student.email, NEW_PASSWORD)).status_code == 200


async def test_code_signs_the_user_in(anonymous_client, student, code):
    token = (await accept_reset_code(anonymous_client, code)).json()["accessToken"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(student.id)


async def test_code_ignores_case_spaces_and_hyphens(anonymous_client, code):
    response = await accept_reset_code(anonymous_client, code.lower().replace("-", " "))

    assert response.status_code == 200


async def test_reset_ends_earlier_sessions(anonymous_client, student_client, code):
    await accept_reset_code(anonymous_client, code)

    assert (await student_client.get("/me")).status_code == 401


async def test_reset_clears_failed_sign_ins(anonymous_client, student, code):
    await fail_sign_ins(anonymous_client, student.email, 10)

    await accept_reset_code(anonymous_client, code)

    assert (await sign_in(anonymous_client, student.email, NEW_PASSWORD)).status_code == 200


async def test_code_works_once_under_concurrent_use(anonymous_client, code):
    responses = await asyncio.gather(*[accept_reset_code(anonymous_client, code) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


async def test_code_is_stored_hashed(factory, code):
    [reset_code] = await factory.list_records(PasswordResetCode)

    assert code.replace("-", "") not in reset_code.code_hash.upper().replace("-", "")


async def test_code_lasts_24_hours(factory, code):
    [reset_code] = await factory.list_records(PasswordResetCode)

    assert timedelta(hours=23) < reset_code.expires_at - get_current_time() <= timedelta(hours=24)


async def test_expired_code_is_410(anonymous_client, factory, code):
    await set_code_expiry(factory, timedelta(seconds=-1))

    assert (await accept_reset_code(anonymous_client, code)).status_code == 410


async def test_unknown_code_is_404(anonymous_client):
    assert (await accept_reset_code(anonymous_client, "AAAA-BBBB-CCCC")).status_code == 404


async def test_wrong_code_counts_against_the_client_address(anonymous_client, factory, code):
    await exhaust_client_limit(anonymous_client, factory, remaining_count=1)

    await accept_reset_code(anonymous_client, "AAAA-BBBB-CCCC")

    assert (await accept_reset_code(anonymous_client, code)).status_code == 429


async def test_new_staff_code_revokes_the_earlier(anonymous_client, teacher_client, student, code):
    await issue_reset_code(teacher_client, student)

    assert (await accept_reset_code(anonymous_client, code)).status_code == 410


@pytest.mark.parametrize(
    "changes", [{"role": "coordinator"}, {"deactivated": True}, {"email": "new@example.org"}]
)
async def test_account_change_revokes_the_code(
    anonymous_client, coordinator_client, student, code, changes
):
    await coordinator_client.patch(f"/users/{student.id}", json=changes)

    assert (await accept_reset_code(anonymous_client, code)).status_code == 410


async def test_issuing_a_code_is_audited(factory, teacher, student, code):
    [entry] = await factory.list_records(AuditEntry, AuditEntry.action == "password_reset_issued")

    assert (entry.staff_id, entry.subject_id) == (teacher.id, student.id)


async def test_teacher_cannot_reset_a_colleague(teacher_client, factory, school_class):
    colleague = await factory.create_user("coordinator", school_class)

    assert (await teacher_client.post(f"/users/{colleague.id}/password-reset")).status_code == 404


async def test_teacher_cannot_issue_their_own_code(teacher_client, teacher):
    assert (await teacher_client.post(f"/users/{teacher.id}/password-reset")).status_code == 403


async def test_deactivated_user_gets_no_code(coordinator_client, factory, student):
    await factory.save_record(student, deactivated_at=get_current_time())

    response = await coordinator_client.post(f"/users/{student.id}/password-reset")

    assert get_error(response) == (409, "user_deactivated")


@pytest.fixture
def reset_during_verification(anonymous_client, code, monkeypatch):
    """Complete a reset after a request has verified the old password, and before it commits."""

    async def verify_then_reset(password, password_hash):
        is_valid = await verify_password(password, password_hash)
        assert (await accept_reset_code(anonymous_client, code)).status_code == 200
        return is_valid

    monkeypatch.setattr(service, "verify_password", verify_then_reset)
    monkeypatch.setattr(recovery, "verify_password", verify_then_reset)


@pytest.mark.usefixtures("reset_during_verification")
async def test_sign_in_that_races_a_reset_gets_no_session(anonymous_client, student):
    assert (await sign_in(anonymous_client, student.email)).status_code == 401


@pytest.mark.usefixtures("reset_during_verification")
async def test_password_change_that_races_a_reset_is_refused(student_client):
    body = {"currentPassword": PASSWORD, "newPassword": "another password"}

    assert (await student_client.post("/me/password", json=body)).status_code == 422


@pytest.mark.parametrize(("days_expired", "row_count"), [(29, 1), (31, 0)])
async def test_job_deletes_codes_30_days_after_expiry(
    database, factory, code, days_expired, row_count
):
    await set_code_expiry(factory, timedelta(days=-days_expired))

    await delete_expired_reset_codes(database)

    assert len(await factory.list_records(PasswordResetCode)) == row_count
