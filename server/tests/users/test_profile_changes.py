import pytest

from tests.support.responses import get_error


async def test_user_sets_phone_and_photo(student_client, student, factory):
    photo = await factory.create_photo(student)

    await student_client.patch("/me", json={"phone": "+44 20 7946", "photoKey": str(photo.key)})

    profile = (await student_client.get("/me")).json()
    assert (profile["phone"], profile["photoKey"]) == ("+44 20 7946", str(photo.key))


async def test_omitted_phone_is_kept(student_client, student, factory):
    await factory.save_record(student, phone="123")

    assert (await student_client.patch("/me", json={})).json()["phone"] == "123"


@pytest.mark.parametrize("phone", [None, " "])
async def test_null_or_blank_phone_is_cleared(student_client, student, factory, phone):
    await factory.save_record(student, phone="123")

    assert (await student_client.patch("/me", json={"phone": phone})).json()["phone"] is None


async def test_phone_with_letters_is_refused(student_client):
    response = await student_client.patch("/me", json={"phone": "call me"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["phone"])


async def test_user_cannot_change_their_role(student_client):
    response = await student_client.patch("/me", json={"role": "coordinator"})

    assert response.json()["role"] == "student"


async def test_photo_of_another_user_is_refused(student_client, classmate, factory):
    photo = await factory.create_photo(classmate)

    response = await student_client.patch("/me", json={"photoKey": str(photo.key)})

    assert get_error(response) == (422, "unknown_media")


async def test_video_is_refused_as_a_photo(student_client, student, factory):
    video = await factory.create_video(student)

    response = await student_client.patch("/me", json={"photoKey": str(video.key)})

    assert get_error(response) == (422, "wrong_media_type")


async def test_replay_does_not_undo_a_later_change(student_client):
    headers = {"Idempotency-Key": "first"}
    await student_client.patch("/me", json={"phone": "111"}, headers=headers)
    await student_client.patch("/me", json={"phone": "222"})

    response = await student_client.patch("/me", json={"phone": "111"}, headers=headers)

    assert response.json()["phone"] == "222"
