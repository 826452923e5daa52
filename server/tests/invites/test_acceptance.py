import asyncio

import pytest

from kindpatch.core.models import get_current_time
from kindpatch.invites import acceptance
from kindpatch.users.models import User
from tests.support.responses import get_error
from tests.support.sign_in import sign_in


@pytest.fixture
def accept_code(anonymous_client):
    def accept_code(code, **overrides):
        body = {"code": code, "name": "Ana Reis", "password": "new password"} | overrides
        return anonymous_client.post("/auth/invite/accept", json=body)

    return accept_code


def get_class_names(response):
    return [school_class["name"] for school_class in response.json()["user"]["classes"]]


async def test_invited_student_joins_the_class(coordinator_client, school_class, accept_code):
    body = {"email": " Ana@School.example ", "role": "student", "classId": str(school_class.id)}
    invite = (await coordinator_client.post("/invites", json=body)).json()

    response = await accept_code(invite["code"])

    assert response.json()["user"]["email"] == "ana@school.example"
    assert get_class_names(response) == ["Class 5A"]


async def test_chosen_password_signs_in(anonymous_client, invite, accept_code):
    await accept_code(invite.code)

    assert (await sign_in(anonymous_client, invite.email, "new password")).status_code == 200


async def test_code_ignores_case_spaces_and_hyphens(invite, accept_code):
    response = await accept_code(invite.code.lower().replace("-", " ", 1).replace("-", ""))

    assert response.status_code == 200


@pytest.mark.parametrize("route", ["accept", "lookup"])
@pytest.mark.parametrize(
    ("column_name", "expected_code"),
    [
        ("expires_at", "invite_expired"),
        ("used_at", "invite_used"),
        ("revoked_at", "invite_revoked"),
    ],
)
async def test_closed_invite_is_gone(
    anonymous_client, factory, invite, route, column_name, expected_code
):
    await factory.save_record(invite, **{column_name: get_current_time()})

    body = {"code": invite.code, "name": "Ana", "password": "new password"}
    response = await anonymous_client.post(f"/auth/invite/{route}", json=body)

    assert get_error(response) == (410, expected_code)


@pytest.mark.parametrize("code", ["AAAA-AAAA-AAAA", "", "%"])
async def test_unknown_code_is_not_found(invite, accept_code, code):
    assert (await accept_code(code)).status_code == 404


async def test_short_password_leaves_the_code_usable(invite, accept_code):
    assert (await accept_code(invite.code, password="short")).status_code == 422
    assert (await accept_code(invite.code)).status_code == 200


async def test_concurrent_requests_use_a_code_once(invite, accept_code):
    responses = await asyncio.gather(*(accept_code(invite.code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410, 410]


async def test_no_connection_is_held_while_hashing(invite, accept_code, database, monkeypatch):
    connection_counts = []

    async def count_connections(_password):
        engines = [database.read_engine, database.write_engine]
        connection_counts.extend(engine.pool.checkedout() for engine in engines)

    monkeypatch.setattr(acceptance, "hash_password", count_connections)
    await accept_code(invite.code)

    assert connection_counts == [0, 0]


async def test_other_open_invites_enrol_too(invite, factory, other_class, accept_code):
    await factory.create_invite(other_class, email=invite.email)

    assert get_class_names(await accept_code(invite.code)) == ["Class 5A", "Class 5B"]


@pytest.mark.parametrize(
    "overrides",
    [{"role": "teacher"}, {"revoked_at": get_current_time()}, {"expires_at": get_current_time()}],
)
async def test_closed_or_other_role_invite_does_not_enrol(
    invite, factory, other_class, accept_code, overrides
):
    await factory.create_invite(other_class, email=invite.email, **overrides)

    assert get_class_names(await accept_code(invite.code)) == ["Class 5A"]


async def test_other_invite_to_an_archived_class_does_not_enrol(invite, factory, accept_code):
    await factory.create_invite(await factory.create_class(archived=True), email=invite.email)

    assert get_class_names(await accept_code(invite.code)) == ["Class 5A"]


async def test_existing_account_is_never_changed(
    anonymous_client, factory, other_class, student, accept_code
):
    invite = await factory.create_invite(other_class, email=student.email)

    response = await accept_code(invite.code)

    assert get_error(response) == (409, "account_exists")
    assert [user.name for user in await factory.list_records(User)] == ["Maya Okafor"]
    assert (await sign_in(anonymous_client, student.email)).status_code == 200


async def test_lookup_returns_what_prefills_the_form(anonymous_client, invite):
    response = await anonymous_client.post("/auth/invite/lookup", json={"code": invite.code})

    assert response.json() == {
        "name": "Ana Reis",
        "email": invite.email,
        "role": "student",
        "className": "Class 5A",
    }
