import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/posts"), ("PATCH", "/posts/{post.id}"), ("POST", "/posts/{post.id}/comments")],
)
async def test_muted_student_cannot_write(
    teacher_client, student_client, mute_path, post, method, path
):
    await teacher_client.post(mute_path)
    body = {"classId": str(post.class_id), "text": "Again"}

    response = await student_client.request(method, path.format(post=post), json=body)

    assert get_error(response) == (403, "muted")


async def test_muted_student_can_delete_their_post(teacher_client, student_client, mute_path, post):
    (await teacher_client.post(mute_path)).raise_for_status()

    assert (await student_client.delete(f"/posts/{post.id}")).status_code == 204


async def test_mute_applies_to_one_class_only(
    teacher_client, student_client, mute_path, student, other_class, factory
):
    await factory.add_member(other_class, student)
    (await teacher_client.post(mute_path)).raise_for_status()

    body = {"classId": str(other_class.id), "text": "Hello"}
    assert (await student_client.post("/posts", json=body)).status_code == 201


async def test_unmuted_student_can_comment(teacher_client, student_client, mute_path, post):
    (await teacher_client.post(mute_path)).raise_for_status()
    await teacher_client.delete(mute_path)

    response = await student_client.post(f"/posts/{post.id}/comments", json={"text": "Sorry"})

    assert response.status_code == 201


async def test_only_students_of_the_class_can_be_muted(
    teacher_client, school_class, teacher, outsider
):
    for user in (teacher, outsider):
        response = await teacher_client.post(f"/classes/{school_class.id}/members/{user.id}/mute")

        assert get_error(response) == (404, "student_not_found")


async def test_muted_student_can_submit_a_mission(
    teacher_client, student_client, mute_path, release
):
    (await teacher_client.post(mute_path)).raise_for_status()

    body = {"releaseId": str(release.id), "text": "Done"}

    assert (await student_client.post("/submissions", json=body)).status_code == 201
