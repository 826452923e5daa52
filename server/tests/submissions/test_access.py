"""The exact refusals of the release, submission and roster routes."""

import pytest

from tests.support.responses import list_items

# The expected status for a student and for a teacher of another class, and for a classmate.
CLASS_ROUTES = {
    "GET /releases?classId={class_id}": (403, 403, 200),
    "POST /releases": (403, 403, 403),
    "GET /releases/{release_id}": (404, 404, 200),
    "PATCH /releases/{release_id}": (404, 404, 403),
    "DELETE /releases/{release_id}": (404, 404, 403),
    "GET /releases/{release_id}/students": (404, 404, 403),
    "GET /classes/{class_id}/missions": (403, 403, 403),
    "GET /me/missions?classId={class_id}": (403, 403, 200),
    "GET /me/journey?classId={class_id}": (403, 403, 200),
    "GET /me/feedback-phrases": (403, 200, 403),
    "GET /me/celebrations": (200, 200, 200),
    "POST /me/celebrations/{submission_id}/seen": (404, 404, 404),
    "GET /submissions?classId={class_id}": (403, 403, 200),
    "POST /submissions": (404, 403, 201),
    "GET /submissions/{submission_id}": (404, 404, 404),
    "DELETE /submissions/{submission_id}": (404, 404, 404),
    "POST /submissions/{submission_id}/review": (403, 403, 403),
    "GET /roster?classId={class_id}": (403, 403, 403),
    "GET /roster/export?classId={class_id}": (403, 403, 403),
}


@pytest.mark.parametrize(("route", "expected_statuses"), CLASS_ROUTES.items())
async def test_route_authorises_by_class_and_role(
    send_request, outsider_client, other_teacher_client, classmate_client, route, expected_statuses
):
    clients = (outsider_client, other_teacher_client, classmate_client)

    responses = [await send_request(client, route) for client in clients]

    assert tuple(response.status_code for response in responses) == expected_statuses


async def test_student_lists_only_their_own_submissions(
    student_client, submission, classmate, factory, release
):
    await factory.create_submission(release, classmate)

    items = await list_items(student_client, "/submissions", classId=release.class_id)

    assert [item["id"] for item in items] == [str(submission.id)]


async def test_coordinator_who_does_not_teach_cannot_read_a_submission(
    coordinator_client, submission
):
    assert (await coordinator_client.get(f"/submissions/{submission.id}")).status_code == 404
