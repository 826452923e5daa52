import pytest

from tests.support.factory import PASSWORD
from tests.support.sign_in import NEW_PASSWORD, sign_in


async def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/me/password", json=body)


async def test_new_password_replaces_the_old(student_client, anonymous_client, student):
    await change_password(student_client)

    assert (await sign_in(anonymous_client, student.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(anonymous_client, student.email)).status_code == 401


async def test_change_ends_only_the_other_sessions(student_client, create_client, student):
    other_client = await create_client(student)

    await change_password(student_client)

    assert (await student_client.get("/me")).status_code == 200
    assert (await other_client.get("/me")).status_code == 401


async def test_wrong_current_password_is_422_on_its_field(student_client):
    response = await change_password(student_client, "wrong password")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (
        422,
        ["currentPassword"],
    )


async def test_wrong_current_passwords_are_throttled(student_client):
    for _ in range(10):
        await change_password(student_client, "wrong password")

    assert (await change_password(student_client)).status_code == 429


@pytest.mark.parametrize(("length", "status_code"), [(7, 422), (8, 204), (128, 204), (129, 422)])
async def test_password_has_8_to_128_characters(student_client, length, status_code):
    response = await change_password(student_client, new_password="🌱" * length)

    assert response.status_code == status_code
