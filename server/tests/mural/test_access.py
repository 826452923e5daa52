"""The exact refusals of the mural routes. The permission matrix accepts either 403 or 404."""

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
ALL_ROUTES = [
    *TEACHER_ROUTES,
    "POST /posts",
    "PATCH /posts/{post.id}",
    "DELETE /posts/{post.id}",
    "POST /posts/{post.id}/like",
    "DELETE /posts/{post.id}/like",
    "POST /posts/{post.id}/comments",
    "DELETE /comments/{comment.id}",
    "GET /posts?classId={post.class_id}",
    "GET /posts/{post.id}",
    "GET /posts/{post.id}/comments",
    "POST /posts/{post.id}/share",
]


@pytest.fixture
async def send_request(factory, post, student):
    """Return a function that calls a route on a post and a comment written by `student`."""
    comment = await factory.create_comment(post, student)

    async def send_request(client, route):
        method, url = route.format(post=post, comment=comment).split()
        return await client.request(method, url, json={"classId": str(post.class_id), "text": "Hi"})

    return send_request


@pytest.mark.parametrize("route", ALL_ROUTES)
async def test_outsider_is_refused(send_request, outsider_client, other_teacher_client, route):
    has_record_id = "{post.id}" in route or "{comment.id}" in route
    expected_status = 404 if has_record_id else 403

    for client in (outsider_client, other_teacher_client):
        assert (await send_request(client, route)).status_code == expected_status


@pytest.mark.parametrize("route", TEACHER_ROUTES)
async def test_only_class_teachers_moderate(
    send_request, student_client, coordinator_client, route
):
    for client in (student_client, coordinator_client):
        assert get_error(await send_request(client, route)) == (403, "not_class_teacher")


async def test_archived_class_stays_readable(student_client, post, school_class, factory):
    await factory.save_record(school_class, archived=True)

    assert (await student_client.get(f"/posts/{post.id}")).status_code == 200


async def test_removed_member_cannot_read_their_own_post(student_client, post, student, factory):
    await factory.remove_memberships(student)

    assert get_error(await student_client.get(f"/posts/{post.id}")) == (404, "post_not_found")
