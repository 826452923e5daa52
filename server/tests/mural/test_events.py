import pytest


async def test_new_post_event_carries_ids_only(student_socket, classmate_client, school_class):
    body = {"classId": str(school_class.id), "text": "Hello"}

    post = (await classmate_client.post("/posts", json=body)).json()

    assert await student_socket.list_event_names() == ["post:new"]
    assert student_socket.events[0][1] == {"classId": post["classId"], "postId": post["id"]}


async def test_new_comment_event_carries_ids_only(student_socket, student_client, post):
    comment = (await student_client.post(f"/posts/{post.id}/comments", json={"text": "A"})).json()

    expected = {"classId": str(post.class_id), "postId": str(post.id), "commentId": comment["id"]}
    assert await student_socket.list_event_names() == ["comment:new"]
    assert student_socket.events[0][1] == expected


async def test_submission_card_emits_post_new(student_socket, card_id):
    assert await student_socket.list_event_names() == ["post:new"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_authors_change_emits_post_changed(student_socket, student_client, post, method):
    await student_client.request(method, f"/posts/{post.id}", json={"text": "Changed"})

    assert await student_socket.list_event_names() == ["post:changed"]


async def test_like_emits_no_event(student_socket, classmate_client, post):
    (await classmate_client.post(f"/posts/{post.id}/like")).raise_for_status()

    assert await student_socket.list_event_names() == []


async def test_hiding_and_unhiding_reach_students(
    connect_socket, classmate_client, teacher_client, school_class, post
):
    socket = await connect_socket(classmate_client, school_class)

    await teacher_client.post(f"/posts/{post.id}/hide")
    await teacher_client.delete(f"/posts/{post.id}/hide")

    assert await socket.list_event_names() == ["post:changed", "post:changed"]


async def test_hiding_reaches_the_class_of_a_share(
    connect_socket, outsider_client, teacher_client, second_class, post, share
):
    socket = await connect_socket(outsider_client, second_class)

    await teacher_client.post(f"/posts/{post.id}/hide")

    assert await socket.list_event_names() == ["post:changed"]
    assert socket.events[0][1] == {"classId": str(second_class.id), "postId": str(share.id)}


async def test_activity_on_a_hidden_post_reaches_only_teachers(
    connect_socket, student_socket, teacher_client, school_class, post, factory
):
    teacher_socket = await connect_socket(teacher_client, school_class)
    await factory.save_record(post, hidden=True)

    await teacher_client.post(f"/posts/{post.id}/comments", json={"text": "For staff"})

    assert await teacher_socket.list_event_names() == ["comment:new"]
    assert await student_socket.list_event_names() == []


async def test_outsider_receives_no_event(
    connect_socket, outsider_client, student_client, other_class, post
):
    socket = await connect_socket(outsider_client, other_class)
    await socket.join_class(post.class_id)
    body = {"classId": str(post.class_id), "text": "Hello"}

    (await student_client.post("/posts", json=body)).raise_for_status()
    (await student_client.post(f"/posts/{post.id}/comments", json=body)).raise_for_status()

    assert await socket.list_event_names() == []


async def test_removed_author_receives_only_its_removal(
    student_socket, coordinator_client, classmate_client, post
):
    await coordinator_client.delete(f"/classes/{post.class_id}/members/{post.author_id}")

    response = await classmate_client.post(f"/posts/{post.id}/comments", json={"text": "Bye"})

    assert response.status_code == 201
    assert await student_socket.list_event_names() == ["class:changed"]
