import pytest

from kindpatch.audit.models import AuditEntry


@pytest.fixture
async def photo(factory, student):
    photo = await factory.create_photo(student)
    await factory.save_record(student, photo_key=photo.key)
    return photo


async def test_teacher_removes_a_photo(teacher_client, student_client, student, photo):
    await teacher_client.delete(f"/users/{student.id}/photo")

    assert (await student_client.get("/me")).json()["photoKey"] is None


async def test_repeated_photo_removal_is_audited_once(teacher_client, student, factory, photo):
    (await teacher_client.delete(f"/users/{student.id}/photo")).raise_for_status()
    (await teacher_client.delete(f"/users/{student.id}/photo")).raise_for_status()

    [entry] = await factory.list_records(AuditEntry)
    assert (entry.action, entry.subject_id) == ("photo_removed", student.id)


async def test_replayed_removal_keeps_a_new_photo(teacher_client, student_client, student, photo):
    headers = {"Idempotency-Key": "removal"}
    await teacher_client.delete(f"/users/{student.id}/photo", headers=headers)
    await student_client.patch("/me", json={"photoKey": str(photo.key)})

    (await teacher_client.delete(f"/users/{student.id}/photo", headers=headers)).raise_for_status()

    assert (await student_client.get("/me")).json()["photoKey"] == str(photo.key)
