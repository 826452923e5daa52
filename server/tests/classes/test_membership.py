from uuid import uuid4

from kindpatch.classes.models import ClassMember
from kindpatch.core.events import get_class_room, queue_event
from kindpatch.core.models import get_current_time
from tests.support.missions import post_review
from tests.support.responses import get_error, get_profile


def get_member_path(school_class, user):
    return f"/classes/{school_class.id}/members/{user.id}"


async def move_member(client, user, source_class, target_class):
    body = {"movedFromClassId": str(source_class.id)}
    return await client.put(get_member_path(target_class, user), json=body)


async def list_class_names(client):
    return [item["name"] for item in (await client.get("/classes")).json()["items"]]


async def test_added_student_keeps_their_other_class(
    coordinator_client, student_client, student, other_class
):
    await coordinator_client.put(get_member_path(other_class, student))

    assert await list_class_names(student_client) == ["Class 5A", "Class 5B"]


async def test_added_coordinator_teaches_the_class(coordinator_client, coordinator, school_class):
    response = await coordinator_client.put(get_member_path(school_class, coordinator))

    assert response.json()["teacherIds"] == [str(coordinator.id)]


async def test_adding_a_member_again_keeps_their_mute(
    coordinator_client, factory, school_class, student
):
    await factory.mute_student(student)

    response = await coordinator_client.put(get_member_path(school_class, student))

    assert response.status_code == 200
    assert [member.muted for member in await factory.list_records(ClassMember)] == [True]


async def test_moved_student_is_in_the_new_class_only(
    coordinator_client, student_client, student, school_class, other_class
):
    await move_member(coordinator_client, student, school_class, other_class)

    assert await list_class_names(student_client) == ["Class 5B"]


async def test_moved_student_keeps_their_points(
    coordinator_client, student_client, factory, student, release, school_class, other_class
):
    await factory.create_submission(release, student, status="approved")

    (await move_member(coordinator_client, student, school_class, other_class)).raise_for_status()

    assert (await student_client.get("/me")).json()["totalPoints"] == 20


async def test_move_from_an_archived_class_changes_nothing(
    coordinator_client, student_client, factory, student, school_class, other_class
):
    await factory.save_record(school_class, archived=True)

    response = await move_member(coordinator_client, student, school_class, other_class)

    assert get_error(response) == (403, "class_archived")
    assert await list_class_names(student_client) == ["Class 5A"]


async def test_move_to_the_same_class_is_refused(coordinator_client, student, school_class):
    response = await move_member(coordinator_client, student, school_class, school_class)

    assert get_error(response) == (422, "same_class")


async def test_deactivated_user_cannot_be_added(coordinator_client, factory, school_class):
    user = await factory.create_user("student", deactivated_at=get_current_time())

    response = await coordinator_client.put(get_member_path(school_class, user))

    assert get_error(response) == (409, "user_deactivated")


async def test_unknown_user_cannot_be_added(coordinator_client, school_class):
    response = await coordinator_client.put(f"/classes/{school_class.id}/members/{uuid4()}")

    assert get_error(response) == (404, "user_not_found")


async def test_removed_member_loses_access(
    coordinator_client, student_client, student, school_class
):
    await coordinator_client.delete(get_member_path(school_class, student))

    assert (await student_client.get(f"/classes/{school_class.id}")).status_code == 403


async def test_removed_student_keeps_their_patches(
    coordinator_client,
    teacher_client,
    student_client,
    factory,
    student,
    school_class,
    value,
    submission,
):
    await factory.create_patch(value)
    await post_review(teacher_client, submission.id)

    (await coordinator_client.delete(get_member_path(school_class, student))).raise_for_status()

    assert (await get_profile(student_client))["patches"][0]["awardedAt"] is not None


async def test_removed_student_keeps_their_attempts(
    coordinator_client, student_client, student, school_class, submission
):
    (await coordinator_client.delete(get_member_path(school_class, student))).raise_for_status()

    assert (await student_client.get(f"/submissions/{submission.id}")).status_code == 200


async def test_removed_member_socket_receives_only_its_removal(
    coordinator_client,
    student_client,
    classmate_client,
    student,
    school_class,
    connect_socket,
    database,
):
    removed_socket = await connect_socket(student_client, school_class)
    member_socket = await connect_socket(classmate_client, school_class)

    await coordinator_client.delete(get_member_path(school_class, student))
    async with database.begin_transaction() as session:
        queue_event(session, "post:new", [get_class_room(school_class.id)], {})

    assert await member_socket.list_event_names() == ["post:new"]
    assert await removed_socket.list_event_names() == ["class:changed"]
