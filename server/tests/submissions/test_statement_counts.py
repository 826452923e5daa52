import pytest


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
