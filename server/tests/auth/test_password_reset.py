import asyncio

import pytest

from kindpatch.auth.models import PasswordResetCode
from kindpatch.auth.reset_codes import delete_expired_reset_codes
from tests.support.sign_in import (
    NEW_PASSWORD,
    accept_reset_code,
    exhaust_client_limit,
    fail_sign_ins,
    sign_in,
)
from tests.support.sockets import wait_until
from tests.support.times import get_relative_time


async def set_code_expiry(factory, expires_at):
    [reset_code] = await factory.list_records(PasswordResetCode)
    await factory.save_record(reset_code, expires_at=expires_at)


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


async def test_reset_disconnects_the_sockets_of_earlier_sessions(
    anonymous_client, student_client, connect_socket, code
):
    socket = await connect_socket(student_client)

    await accept_reset_code(anonymous_client, code)

    await wait_until(lambda: not socket.client.connected)


@pytest.mark.parametrize("length", [7, 129])
async def test_password_outside_8_to_128_characters_is_refused(anonymous_client, code, length):
    body = {"code": code, "password": "a" * length}

    response = await anonymous_client.post("/auth/password-reset/accept", json=body)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["password"])


async def test_reset_clears_failed_sign_ins(anonymous_client, student, code):
    await fail_sign_ins(anonymous_client, student.email, 10)

    await accept_reset_code(anonymous_client, code)

    assert (await sign_in(anonymous_client, student.email, NEW_PASSWORD)).status_code == 200


async def test_code_works_once_under_concurrent_use(anonymous_client, code):
    responses = await asyncio.gather(*[accept_reset_code(anonymous_client, code) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


async def test_expired_code_is_410(anonymous_client, factory, code):
    await set_code_expiry(factory, get_relative_time(seconds=-1))

    assert (await accept_reset_code(anonymous_client, code)).status_code == 410


async def test_unknown_code_is_404(anonymous_client):
    assert (await accept_reset_code(anonymous_client, "AAAA-BBBB-CCCC")).status_code == 404


async def test_wrong_code_counts_against_the_client_address(anonymous_client, factory, code):
    await exhaust_client_limit(anonymous_client, factory, remaining_count=1)

    await accept_reset_code(anonymous_client, "AAAA-BBBB-CCCC")

    assert (await accept_reset_code(anonymous_client, code)).status_code == 429


@pytest.mark.parametrize(
    "changes", [{"role": "coordinator"}, {"deactivated": True}, {"email": "new@example.org"}]
)
async def test_account_change_revokes_the_code(
    anonymous_client, coordinator_client, student, code, changes
):
    await coordinator_client.patch(f"/users/{student.id}", json=changes)

    assert (await accept_reset_code(anonymous_client, code)).status_code == 410


@pytest.mark.parametrize(("days_expired", "row_count"), [(29, 1), (31, 0)])
async def test_job_deletes_codes_30_days_after_expiry(
    database, factory, code, days_expired, row_count
):
    await set_code_expiry(factory, get_relative_time(days=-days_expired))

    await delete_expired_reset_codes(database)

    assert len(await factory.list_records(PasswordResetCode)) == row_count
