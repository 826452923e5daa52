from kindpatch.auth.passwords import hash_password
from tests.support.responses import get_error
from tests.support.sign_in import sign_in


async def test_token_from_sign_in_identifies_the_user(anonymous_client, student):
    token = (await sign_in(anonymous_client, student.email)).json()["accessToken"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(student.id)


async def test_email_ignores_case_and_surrounding_spaces(anonymous_client, student):
    response = await sign_in(anonymous_client, f" {student.email.upper()} ")

    assert response.json()["user"]["id"] == str(student.id)


async def test_wrong_password_is_401(anonymous_client, student):
    response = await sign_in(anonymous_client, student.email, "wrong password")

    assert get_error(response) == (401, "wrong_credentials")


async def test_unknown_email_gets_the_wrong_password_response(anonymous_client):
    response = await sign_in(anonymous_client, "nobody@school.example")

    assert get_error(response) == (401, "wrong_credentials")


async def test_last_character_of_a_long_password_counts(anonymous_client, factory):
    user = await factory.create_user("teacher", password_hash=await hash_password("a" * 128))

    response = await sign_in(anonymous_client, user.email, "a" * 127 + "b")

    assert response.status_code == 401


async def test_international_domain_signs_in_with_its_ascii_form(anonymous_client, factory):
    user = await factory.create_user("teacher", email="ana@bücher.example")

    response = await sign_in(anonymous_client, "ana@xn--bcher-kva.example")

    assert response.json()["user"]["id"] == str(user.id)
