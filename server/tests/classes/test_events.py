async def test_archiving_is_announced_to_the_class(
    student_socket, coordinator_client, school_class
):
    await coordinator_client.patch(f"/classes/{school_class.id}", json={"archived": True})

    assert await student_socket.list_event_names() == ["class:changed"]


async def test_joining_is_announced_to_the_new_member(
    student_socket, coordinator_client, other_class, student
):
    await coordinator_client.put(f"/classes/{other_class.id}/members/{student.id}")

    assert await student_socket.list_event_names() == ["class:changed"]


async def test_enrolment_by_invite_is_announced_to_the_new_member(
    student_socket, coordinator_client, other_class, student
):
    body = {"email": student.email, "role": "student", "classId": str(other_class.id)}

    (await coordinator_client.post("/invites", json=body)).raise_for_status()

    assert await student_socket.list_event_names() == ["class:changed"]


async def test_leaving_by_a_role_change_is_announced_to_the_user(
    student_socket, coordinator_client, student
):
    await coordinator_client.patch(f"/users/{student.id}", json={"role": "teacher"})

    assert await student_socket.list_event_names() == ["class:changed"]


async def test_muting_is_announced_to_the_student_alone(
    student_socket, connect_socket, teacher_client, school_class, student
):
    teacher_socket = await connect_socket(teacher_client, school_class)

    await teacher_client.post(f"/classes/{school_class.id}/members/{student.id}/mute")

    assert await student_socket.list_event_names() == ["class:changed"]
    assert await teacher_socket.list_event_names() == []
