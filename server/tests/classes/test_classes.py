from datetime import timedelta
from uuid import uuid4

import pytest

from kindpatch.classes.models import ClassMember
from kindpatch.core.models import get_current_time
from kindpatch.invites.models import Invite
from tests.support.responses import get_error


@pytest.fixture
async def invite(factory, school_class):
    expires_at = get_current_time() + timedelta(days=1)
    invite = Invite(email="new@school.example", role="student", code="CODE", expires_at=expires_at)
    return await factory.save_record(invite, class_id=school_class.id)


async def test_created_class_is_listed(coordinator_client):
    response = await coordinator_client.post("/classes", json={"name": " 6B ", "term": "Fall"})

    assert response.status_code == 201
    [listed] = (await coordinator_client.get("/classes")).json()["items"]
    assert (listed["id"], listed["name"], listed["archived"]) == (
        response.json()["id"],
        "6B",
        False,
    )


async def test_member_lists_only_their_classes(student_client, school_class, other_class):
    response = await student_client.get("/classes")

    assert [item["id"] for item in response.json()["items"]] == [str(school_class.id)]


async def test_list_counts_active_members(
    coordinator_client, factory, school_class, student, teacher
):
    await factory.create_user("student", school_class, deactivated_at=get_current_time())

    [listed] = (await coordinator_client.get("/classes")).json()["items"]

    assert (listed["studentCount"], listed["teacherCount"]) == (1, 1)


async def test_list_takes_two_statements(coordinator_client, student, outsider, count_statements):
    assert await count_statements(coordinator_client.get("/classes")) == 2


async def test_class_carries_member_ids(student_client, school_class, student, teacher):
    body = (await student_client.get(f"/classes/{school_class.id}")).json()

    assert (body["teacherIds"], body["studentIds"]) == ([str(teacher.id)], [str(student.id)])


async def test_members_carry_no_contact_data(student_client, school_class, student):
    body = (await student_client.get(f"/classes/{school_class.id}")).json()

    assert body["members"] == [
        {"id": str(student.id), "name": "Maya Okafor", "role": "student", "photoKey": None}
    ]


async def test_outsider_cannot_read_a_class(outsider_client, school_class):
    response = await outsider_client.get(f"/classes/{school_class.id}")

    assert response.status_code == 403


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_unknown_class_is_not_found(coordinator_client, method):
    response = await coordinator_client.request(method, f"/classes/{uuid4()}", json={})

    assert get_error(response) == (404, "class_not_found")


@pytest.mark.parametrize("archived", [True, False])
async def test_archiving_is_reversible(coordinator_client, factory, archived):
    school_class = await factory.create_class(archived=not archived)

    response = await coordinator_client.patch(
        f"/classes/{school_class.id}", json={"archived": archived}
    )

    assert (response.json()["archived"], response.json()["name"]) == (archived, "Class 5A")


async def test_archiving_keeps_earned_points(
    coordinator_client, student_client, factory, release, student
):
    await factory.create_submission(release, student, status="approved")

    await coordinator_client.patch(f"/classes/{release.class_id}", json={"archived": True})

    assert (await student_client.get("/me")).json()["totalPoints"] == 20


@pytest.mark.parametrize("name", [None, " ", "x" * 101, "a\x00"])
async def test_invalid_name_is_refused(coordinator_client, school_class, name):
    response = await coordinator_client.patch(f"/classes/{school_class.id}", json={"name": name})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["name"])


async def test_unused_class_is_deleted(coordinator_client, school_class):
    response = await coordinator_client.delete(f"/classes/{school_class.id}")

    assert response.status_code == 204
    assert (await coordinator_client.get("/classes")).json()["items"] == []


async def test_refused_deletion_names_each_use(
    coordinator_client, factory, school_class, student, release, invite
):
    await factory.create_lesson(school_class)
    await factory.create_post(school_class, student)

    response = await coordinator_client.delete(f"/classes/{school_class.id}")

    assert response.status_code == 409
    assert (
        response.json()["message"]
        == "Used by 2 members, 1 invite, 1 lesson, 1 sent mission, 1 post"
    )


async def test_revoked_invite_and_deactivated_member_do_not_block_deletion(
    coordinator_client, factory, school_class, invite
):
    await factory.save_record(invite, revoked_at=get_current_time())
    await factory.create_user("student", school_class, deactivated_at=get_current_time())

    response = await coordinator_client.delete(f"/classes/{school_class.id}")

    assert response.status_code == 204


async def test_refused_deletion_keeps_deactivated_members(
    coordinator_client, factory, school_class, student
):
    await factory.create_user("student", school_class, deactivated_at=get_current_time())

    await coordinator_client.delete(f"/classes/{school_class.id}")

    assert len(await factory.list_records(ClassMember)) == 2
