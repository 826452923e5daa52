import pytest

from tests.support.responses import get_error

TEACHER_ROUTES = [
    f"{method} {path}"
    for method in ("POST", "DELETE")
    for path in (
        "/posts/{post.id}/hide",
        "/posts/{post.id}/pin",
        "/comments/{comment.id}/hide",
        "/classes/{post.class_id}/members/{post.author_id}/mute",
    )
]
MEMBER_WRITE_ROUTES = [
    "POST /posts",
    "PATCH /posts/{post.id}",
    "DELETE /posts/{post.id}",
    "POST /posts/{post.id}/like",
    "DELETE /posts/{post.id}/like",
    "POST /posts/{post.id}/comments",
    "DELETE /comments/{comment.id}",
]
ALL_ROUTES = [
    *TEACHER_ROUTES,
    *MEMBER_WRITE_ROUTES,
    "GET /posts?classId={post.class_id}",
    "GET /posts/{post.id}",
    "GET /posts/{post.id}/comments",
    "POST /posts/{post.id}/share",
]


@pytest.fixture
async def send_request(factory, post, student):
    """Return a function that calls a route on a post and a comment written by `student`."""
    comment = await factory.create_comment(post, student)

    async def send(client, route):
        method, url = route.format(post=post, comment=comment).split()
        return await client.request(method, url, json={"classId": str(post.class_id), "text": "Hi"})

    return send


@pytest.mark.parametrize("route", ALL_ROUTES)
async def test_anonymous_request_is_refused(send_request, anonymous_client, route):
    assert (await send_request(anonymous_client, route)).status_code == 401


@pytest.mark.parametrize("route", ALL_ROUTES)
async def test_outsider_is_refused(send_request, outsider_client, other_teacher_client, route):
    names_a_record = "{post.id}" in route or "{comment.id}" in route
    expected_status = 404 if names_a_record else 403

    for client in (outsider_client, other_teacher_client):
        assert (await send_request(client, route)).status_code == expected_status


@pytest.mark.parametrize("route", TEACHER_ROUTES)
async def test_only_class_teachers_moderate(
    send_request, student_client, coordinator_client, route
):
    for client in (student_client, coordinator_client):
        assert get_error(await send_request(client, route)) == (403, "not_class_teacher")


@pytest.mark.parametrize("route", MEMBER_WRITE_ROUTES + TEACHER_ROUTES)
async def test_archived_class_refuses_writes(
    send_request, student_client, teacher_client, school_class, factory, route
):
    await factory.save_record(school_class, archived=True)
    client = teacher_client if route in TEACHER_ROUTES else student_client

    assert get_error(await send_request(client, route)) == (403, "class_archived")


async def test_archived_class_stays_readable(student_client, post, school_class, factory):
    await factory.save_record(school_class, archived=True)

    assert (await student_client.get(f"/posts/{post.id}")).status_code == 200
