from uuid import uuid4

import pytest

from kindpatch.auth.actor import Actor, Membership
from kindpatch.mural.service import share_post
from tests.support.locks import start_blocked_request
from tests.support.mural import list_posts
from tests.support.responses import get_error


async def send_share(client, post, school_class):
    return await client.post(f"/posts/{post.id}/share", json={"classId": str(school_class.id)})


async def test_share_shows_the_original(teacher_client, outsider_client, post, second_class):
    await send_share(teacher_client, post, second_class)

    [share] = await list_posts(outsider_client, second_class)

    assert (share["text"], share["author"]["name"]) == ("Hello", "Helena Rocha")
    assert share["sharedFrom"]["author"]["name"] == "Maya Okafor"
    assert share["sharedFrom"]["className"] == "Class 5A"


async def test_share_omits_the_students_profile_photo(outsider_client, share, factory, student):
    await factory.save_record(student, photo_key=(await factory.create_photo(student)).key)

    response = await outsider_client.get(f"/posts/{share.id}")

    assert response.json()["sharedFrom"]["author"]["photoKey"] is None


async def test_share_grants_no_access_to_the_original(outsider_client, share, post):
    response = await outsider_client.get(f"/posts/{post.id}/comments")

    assert get_error(response) == (404, "post_not_found")


async def test_share_has_its_own_likes_and_comments(
    student_client, outsider_client, post, comment, share
):
    (await student_client.post(f"/posts/{post.id}/like")).raise_for_status()

    response = await outsider_client.get(f"/posts/{share.id}")

    assert (response.json()["likeCount"], response.json()["commentCount"]) == (0, 0)


async def test_share_shows_an_edit_of_the_original(student_client, outsider_client, post, share):
    await student_client.patch(f"/posts/{post.id}", json={"text": "Changed"})

    assert (await outsider_client.get(f"/posts/{share.id}")).json()["text"] == "Changed"


async def test_share_cannot_be_edited(teacher_client, share):
    response = await teacher_client.patch(f"/posts/{share.id}", json={"text": "Changed"})

    assert get_error(response) == (403, "post_not_editable")


async def test_hiding_the_original_withdraws_the_share(
    teacher_client, other_teacher_client, post, share, second_class
):
    await teacher_client.post(f"/posts/{post.id}/hide")

    assert await list_posts(other_teacher_client, second_class) == []


async def test_deleting_the_original_withdraws_the_share(
    student_client, outsider_client, post, share, second_class
):
    await student_client.delete(f"/posts/{post.id}")

    assert await list_posts(outsider_client, second_class) == []


async def test_sharing_a_share_refers_to_the_original(
    teacher_client, share, post, factory, teacher
):
    third_class = await factory.create_class()
    await factory.add_member(third_class, teacher)

    response = await send_share(teacher_client, share, third_class)

    assert response.json()["sharedFromPostId"] == str(post.id)


async def test_share_cannot_return_to_the_original_class(teacher_client, share, school_class):
    assert get_error(await send_share(teacher_client, share, school_class)) == (422, "same_class")


async def test_hidden_post_cannot_be_shared(teacher_client, post, second_class, factory):
    await factory.save_record(post, hidden=True)

    assert get_error(await send_share(teacher_client, post, second_class)) == (409, "post_hidden")


async def test_teacher_shares_only_to_their_own_classes(teacher_client, post, other_class):
    response = await send_share(teacher_client, post, other_class)

    assert get_error(response) == (403, "not_class_teacher")


async def test_student_cannot_share(student_client, post, other_class, factory, student):
    await factory.add_member(other_class, student)

    response = await send_share(student_client, post, other_class)

    assert get_error(response) == (403, "not_class_teacher")


async def test_archived_class_accepts_no_share(teacher_client, post, second_class, factory):
    await factory.save_record(second_class, archived=True)

    response = await send_share(teacher_client, post, second_class)

    assert get_error(response) == (403, "class_archived")


@pytest.mark.usefixtures("share")
async def test_post_is_shared_to_a_class_once(teacher_client, post, second_class):
    assert get_error(await send_share(teacher_client, post, second_class)) == (422, "same_class")


async def test_concurrent_shares_of_a_post_and_its_share_reach_a_class_once(
    teacher_client, database, factory, teacher, post, share
):
    third_class = await factory.create_class()
    await factory.add_member(third_class, teacher)
    memberships = dict.fromkeys([post.class_id, third_class.id], Membership(False, False))
    actor = Actor(teacher.id, uuid4(), "teacher", memberships)

    async with database.begin_transaction() as session:
        await share_post(session, actor, post.id, share_id=uuid4(), class_id=third_class.id)
        task = await start_blocked_request(database, send_share(teacher_client, share, third_class))

    assert get_error(await task) == (422, "same_class")
