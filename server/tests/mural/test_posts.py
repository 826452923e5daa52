import pytest

from kindpatch.mural.models import Comment, Like
from tests.support.mural import list_posts
from tests.support.responses import get_error


async def send_post(client, school_class, **fields):
    return await client.post("/posts", json={"classId": str(school_class.id), **fields})


async def test_new_post_appears_in_the_feed(student_client, classmate_client, school_class):
    response = await send_post(student_client, school_class, text=" Hello ")

    assert response.status_code == 201
    assert response.json()["text"] == "Hello"
    assert await list_posts(classmate_client, school_class) == [response.json()]


async def test_post_author_has_no_contact_data(classmate_client, post, student):
    response = await classmate_client.get(f"/posts/{post.id}")

    expected = {"id": str(student.id), "name": "Maya Okafor", "role": "student", "photoKey": None}
    assert response.json()["author"] == expected


async def test_post_needs_text_or_media(student_client, school_class):
    response = await send_post(student_client, school_class, text=" \n ")

    assert get_error(response) == (422, "empty_post")


async def test_post_with_media_needs_no_text(student_client, school_class, factory, student):
    video = await factory.create_video(student)

    response = await send_post(student_client, school_class, mediaKey=str(video.key))

    assert response.json()["mediaType"] == "video"
    assert response.json()["media"]["durationSec"] == 10


async def test_another_users_upload_is_refused(student_client, school_class, factory, classmate):
    photo = await factory.create_photo(classmate)

    response = await send_post(student_client, school_class, mediaKey=str(photo.key))

    assert get_error(response) == (422, "unknown_media")


@pytest.mark.parametrize(("emoji_count", "status_code"), [(1000, 201), (1001, 422)])
async def test_post_length_counts_code_points(
    student_client, school_class, emoji_count, status_code
):
    response = await send_post(student_client, school_class, text="😀" * emoji_count)

    assert response.status_code == status_code


async def test_coordinator_posts_in_a_class_they_do_not_teach(coordinator_client, school_class):
    response = await send_post(coordinator_client, school_class, text="Welcome")

    assert response.json()["author"]["role"] == "coordinator"


async def test_feed_holds_only_its_class(coordinator_client, post, other_class):
    assert await list_posts(coordinator_client, other_class) == []


async def test_feed_is_one_statement_after_authentication(
    student_client, school_class, post, comment, card_id, count_statements
):
    request = student_client.get("/posts", params={"classId": str(school_class.id)})

    assert await count_statements(request) == 2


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


async def test_liking_twice_counts_once(classmate_client, post):
    await classmate_client.post(f"/posts/{post.id}/like")

    response = await classmate_client.post(f"/posts/{post.id}/like")

    assert (response.json()["likeCount"], response.json()["likedByMe"]) == (1, True)


async def test_unlike_removes_only_the_own_like(student_client, classmate_client, post):
    await student_client.post(f"/posts/{post.id}/like")
    await classmate_client.post(f"/posts/{post.id}/like")

    response = await classmate_client.delete(f"/posts/{post.id}/like")

    assert (response.json()["likeCount"], response.json()["likedByMe"]) == (1, False)
