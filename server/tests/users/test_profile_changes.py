import pytest

from kindpatch.audit.models import AuditEntry


async def test_user_sets_phone_and_photo(student_client, student, factory):
    photo = await factory.create_photo(student)

    await student_client.patch("/me", json={"phone": "+44 20 7946", "photoKey": str(photo.key)})

    profile = (await student_client.get("/me")).json()
    assert (profile["phone"], profile["photoKey"]) == ("+44 20 7946", str(photo.key))


@pytest.mark.parametrize(
    ("changes", "expected_phone"), [({}, "123"), ({"phone": None}, None), ({"phone": " "}, None)]
)
async def test_omitted_phone_stays_and_blank_phone_clears(
    student_client, student, factory, changes, expected_phone
):
    await factory.save_record(student, phone="123")

    assert (await student_client.patch("/me", json=changes)).json()["phone"] == expected_phone


async def test_phone_with_letters_is_refused(student_client):
    response = await student_client.patch("/me", json={"phone": "call me"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["phone"])


async def test_user_cannot_change_their_role(student_client):
    response = await student_client.patch("/me", json={"role": "coordinator"})

    assert response.json()["role"] == "student"


async def test_photo_of_another_user_is_refused(student_client, classmate, factory):
    photo = await factory.create_photo(classmate)

    response = await student_client.patch("/me", json={"photoKey": str(photo.key)})

    assert response.json()["code"] == "unknown_media"


async def test_video_is_refused_as_a_photo(student_client, student, factory):
    video = await factory.create_video(student)

    response = await student_client.patch("/me", json={"photoKey": str(video.key)})

    assert response.json()["code"] == "wrong_media_type"


async def test_replay_does_not_undo_a_later_change(student_client):
    headers = {"Idempotency-Key": "first"}
    await student_client.patch("/me", json={"phone": "111"}, headers=headers)
    await student_client.patch("/me", json={"phone": "222"})

    response = await student_client.patch("/me", json={"phone": "111"}, headers=headers)

    assert response.json()["phone"] == "222"


@pytest.fixture
async def photo(factory, student):
    photo = await factory.create_photo(student)
    await factory.save_record(student, photo_key=photo.key)
    return photo


async def test_teacher_removes_a_photo(teacher_client, student_client, student, photo):
    await teacher_client.delete(f"/users/{student.id}/photo")

    assert (await student_client.get("/me")).json()["photoKey"] is None


async def test_repeated_photo_removal_is_audited_once(teacher_client, student, factory, photo):
    await teacher_client.delete(f"/users/{student.id}/photo")
    await teacher_client.delete(f"/users/{student.id}/photo")

    [entry] = await factory.list_records(AuditEntry)
    assert (entry.action, entry.subject_id) == ("photo_removed", student.id)


async def test_replayed_removal_keeps_a_new_photo(teacher_client, student_client, student, photo):
    headers = {"Idempotency-Key": "removal"}
    await teacher_client.delete(f"/users/{student.id}/photo", headers=headers)
    await student_client.patch("/me", json={"photoKey": str(photo.key)})

    await teacher_client.delete(f"/users/{student.id}/photo", headers=headers)

    assert (await student_client.get("/me")).json()["photoKey"] == str(photo.key)
