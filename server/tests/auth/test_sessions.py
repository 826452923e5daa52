from datetime import timedelta

import pytest
from pydantic import SecretStr

from kindpatch.auth.models import AuthSession
from kindpatch.auth.sessions import delete_expired_sessions, encode_access_token
from kindpatch.core.models import get_current_time
from tests.support.responses import get_error
from tests.support.times import get_relative_time


async def test_sign_out_ends_the_session(student_client):
    await student_client.post("/auth/logout")

    assert (await student_client.get("/me")).status_code == 401


async def test_deactivation_applies_to_the_next_request(student_client, student, factory):
    await factory.save_record(student, deactivated_at=get_current_time())

    assert (await student_client.get("/me")).status_code == 401


async def test_expired_session_is_401(student_client, factory):
    [auth_session] = await factory.list_records(AuthSession)
    await factory.save_record(auth_session, expires_at=get_relative_time(seconds=-1))

    assert (await student_client.get("/me")).status_code == 401


async def test_malformed_token_is_401(anonymous_client):
    response = await anonymous_client.get("/me", headers={"Authorization": "Bearer nonsense"})

    assert get_error(response) == (401, "invalid_token")


async def test_token_signed_with_another_secret_is_401(student_client, student, factory, settings):
    [auth_session] = await factory.list_records(AuthSession)
    other_settings = settings.model_copy(update={"jwt_secret": SecretStr("other-secret-" * 4)})
    token = encode_access_token(
        other_settings, student.id, auth_session.id, auth_session.expires_at
    )

    response = await student_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("parameter_name", ["token", "access_token"])
async def test_token_in_the_url_is_ignored(anonymous_client, student_client, parameter_name):
    token = student_client.headers["Authorization"].removeprefix("Bearer ")

    response = await anonymous_client.get("/me", params={parameter_name: token})

    assert get_error(response) == (401, "missing_token")


async def test_session_lasts_90_days(student_client, factory):
    [auth_session] = await factory.list_records(AuthSession)

    assert timedelta(days=89) < auth_session.expires_at - get_current_time() <= timedelta(days=90)


async def test_job_deletes_only_expired_sessions(
    student_client, teacher_client, student, teacher, factory, database
):
    [auth_session] = await factory.list_records(AuthSession, AuthSession.user_id == student.id)
    await factory.save_record(auth_session, expires_at=get_relative_time(seconds=-1))

    await delete_expired_sessions(database)

    assert [row.user_id for row in await factory.list_records(AuthSession)] == [teacher.id]
