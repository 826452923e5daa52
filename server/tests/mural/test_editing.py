import pytest

from kindpatch.mural.models import Comment, Like
from tests.support.responses import get_error


async def test_edit_changes_text_and_sets_edited_at(student_client, post):
    response = await student_client.patch(f"/posts/{post.id}", json={"text": "Changed"})

    assert response.json()["text"] == "Changed"
    assert response.json()["editedAt"] is not None


async def test_edit_without_a_change_does_not_set_edited_at(student_client, post):
    response = await student_client.patch(f"/posts/{post.id}", json={"text": post.text})

    assert response.json()["editedAt"] is None


async def test_edit_of_text_keeps_the_media(student_client, post, factory, student):
    photo = await factory.create_photo(student)
    await factory.save_record(post, media_key=photo.key)

    response = await student_client.patch(f"/posts/{post.id}", json={"text": ""})

    assert (response.json()["text"], response.json()["mediaKey"]) == ("", str(photo.key))


async def test_edit_replaces_the_media(student_client, post, factory, student):
    await factory.save_record(post, media_key=(await factory.create_photo(student)).key)
    video = await factory.create_video(student)

    response = await student_client.patch(f"/posts/{post.id}", json={"mediaKey": str(video.key)})

    assert (response.json()["text"], response.json()["mediaKey"]) == ("Hello", str(video.key))


async def test_edit_removes_the_media(student_client, post, factory, student):
    await factory.save_record(post, media_key=(await factory.create_photo(student)).key)

    response = await student_client.patch(f"/posts/{post.id}", json={"mediaKey": None})

    assert response.json()["media"] is None


async def test_edit_cannot_empty_a_post(student_client, post):
    response = await student_client.patch(f"/posts/{post.id}", json={"text": ""})

    assert get_error(response) == (422, "empty_post")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_author_changes_a_post(teacher_client, post, method):
    response = await teacher_client.request(method, f"/posts/{post.id}", json={"text": "Mine"})

    assert get_error(response) == (403, "not_author")


async def test_deleting_a_post_deletes_comments_and_likes(student_client, post, comment, factory):
    await factory.save_record(Like(post_id=post.id, user_id=comment.author_id))

    response = await student_client.delete(f"/posts/{post.id}")

    assert response.status_code == 204
    assert await factory.list_records(Comment) == await factory.list_records(Like) == []


async def test_text_is_editable_beside_a_file_that_another_user_uploaded(
    teacher_client, factory, school_class, teacher, coordinator
):
    video = await factory.create_video(coordinator)
    post = await factory.create_post(school_class, teacher, media_key=video.key)

    response = await teacher_client.patch(f"/posts/{post.id}", json={"text": "Edited"})

    assert (response.json()["text"], response.json()["mediaKey"]) == ("Edited", str(video.key))
