"""Authorisation and statement counts of the release, submission and roster routes."""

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


@pytest.fixture
def send_request(submission):
    async def send(client, route):
        method, path = route.format(
            class_id=submission.class_id,
            release_id=submission.release_id,
            submission_id=submission.id,
        ).split()
        body = {
            "classId": str(submission.class_id),
            "missionId": str(submission.mission_id),
            "releaseId": str(submission.release_id),
            "text": "Done",
            "outcome": "approve",
        }
        return await client.request(method, path, json=body)

    return send


@pytest.mark.parametrize("route", CLASS_ROUTES)
async def test_anonymous_request_is_refused(send_request, anonymous_client, route):
    assert (await send_request(anonymous_client, route)).status_code == 401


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


@pytest.mark.parametrize(
    ("role", "route", "expected_count"),
    [
        ("teacher", "GET /classes/{class_id}/missions", 2),
        ("teacher", "GET /releases/{release_id}/students", 3),
        ("teacher", "GET /submissions?classId={class_id}", 3),
        ("teacher", "GET /roster?classId={class_id}", 2),
        ("student", "GET /me/missions?classId={class_id}", 3),
        ("student", "GET /me/journey?classId={class_id}", 4),
        ("student", "GET /me/celebrations", 4),
    ],
)
@pytest.mark.parametrize("mission_count", [1, 4])
async def test_statement_count_is_independent_of_row_count(
    send_request,
    count_statements,
    release_new_mission,
    factory,
    school_class,
    student,
    student_client,
    teacher_client,
    role,
    route,
    expected_count,
    mission_count,
):
    for _ in range(mission_count):
        release = await release_new_mission()
        await factory.create_user("student", school_class)
        await factory.create_submission(release, student, status="redo")
        await factory.create_submission(release, student, attempt=2, status="approved")
    client = teacher_client if role == "teacher" else student_client

    assert await count_statements(send_request(client, route)) == expected_count
