async def test_teacher_sees_a_students_contact_data(teacher_client, student):
    assert (await teacher_client.get(f"/users/{student.id}")).json()["email"] == student.email


async def test_student_does_not_see_a_teachers_contact_data(student_client, teacher):
    assert (await student_client.get(f"/users/{teacher.id}")).status_code == 404


async def test_teacher_no_longer_sees_a_removed_students_contact_data(
    teacher_client, student, factory
):
    await factory.remove_memberships(student)

    assert (await teacher_client.get(f"/users/{student.id}")).status_code == 404
