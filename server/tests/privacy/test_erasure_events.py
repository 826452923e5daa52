from tests.support.erasure import erase_user
from tests.support.sockets import wait_until


async def test_erasure_disconnects_sockets(
    coordinator_client, student_client, student, connect_socket
):
    socket = await connect_socket(student_client)

    await erase_user(coordinator_client, student)

    await wait_until(lambda: not socket.client.connected)


async def test_removed_post_emits_post_changed(
    coordinator_client, classmate_client, factory, school_class, student, connect_socket
):
    await factory.create_post(school_class, student)
    socket = await connect_socket(classmate_client, school_class)

    await erase_user(coordinator_client, student)

    assert await socket.list_event_names() == ["post:changed"]


async def test_removed_share_emits_post_changed(
    coordinator_client, outsider_client, factory, post, student, teacher, other_class,
    connect_socket,
):  # fmt: skip
    await factory.create_post(other_class, teacher, shared_from_post_id=post.id)
    socket = await connect_socket(outsider_client, other_class)

    await erase_user(coordinator_client, student)

    assert await socket.list_event_names() == ["post:changed"]


async def test_removed_comment_emits_post_changed(
    coordinator_client, student_client, school_class, comment, classmate, connect_socket
):
    socket = await connect_socket(student_client, school_class)

    await erase_user(coordinator_client, classmate)

    assert await socket.list_event_names() == ["post:changed"]
    assert socket.events[0][1]["commentId"] == str(comment.id)
