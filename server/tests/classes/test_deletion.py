from kindpatch.classes.models import ClassMember
from kindpatch.core.models import get_current_time


async def test_unused_class_is_deleted(coordinator_client, school_class):
    response = await coordinator_client.delete(f"/classes/{school_class.id}")

    assert response.status_code == 204
    assert (await coordinator_client.get("/classes")).json()["items"] == []


async def test_archived_class_can_be_deleted(coordinator_client, factory):
    school_class = await factory.create_class(archived=True)

    assert (await coordinator_client.delete(f"/classes/{school_class.id}")).status_code == 204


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

    response = await coordinator_client.delete(f"/classes/{school_class.id}")

    assert response.status_code == 409
    assert len(await factory.list_records(ClassMember)) == 2
