import asyncio

import pytest

from kindpatch.audit.models import AuditEntry
from kindpatch.core.models import get_current_time
from kindpatch.invites.models import Invite
from kindpatch.notifications.models import Notification
from kindpatch.users.models import User
from kindpatch.users.permissions import IS_ACTIVE_COORDINATOR
from tests.support.responses import get_error
from tests.support.sign_in import NEW_PASSWORD, sign_in
from tests.support.sockets import wait_until


async def update_user(client, user, **changes):
    return await client.patch(f"/users/{user.id}", json=changes)


async def test_coordinator_changes_name_and_email(coordinator_client, student):
    response = await update_user(coordinator_client, student, name="May", email=" May@Example.org")

    assert (response.json()["name"], response.json()["email"]) == ("May", "may@example.org")


async def test_email_of_another_user_is_409(coordinator_client, student, classmate):
    response = await update_user(coordinator_client, student, email=classmate.email.upper())

    assert (response.status_code, list(response.json()["fieldErrors"])) == (409, ["email"])


async def test_email_change_deletes_invites_to_the_old_address(
    coordinator_client, teacher, school_class, factory
):
    await factory.create_invite(school_class, email=teacher.email, role="teacher")

    await update_user(coordinator_client, teacher, email="new@example.org")

    assert await factory.list_records(Invite) == []


@pytest.mark.parametrize(
    ("old_role", "new_role", "class_count"),
    [("student", "teacher", 0), ("teacher", "student", 0), ("teacher", "coordinator", 1)],
)
async def test_only_a_change_between_staff_roles_keeps_classes(
    coordinator_client, factory, school_class, old_role, new_role, class_count
):
    user = await factory.create_user(old_role, school_class)

    profile = (await update_user(coordinator_client, user, role=new_role)).json()

    assert (profile["role"], len(profile["classes"])) == (new_role, class_count)


async def test_demoted_coordinator_keeps_only_notifications_of_their_classes(
    coordinator_client, factory, school_class, other_class
):
    user = await factory.create_user("coordinator", school_class)
    for class_id in (school_class.id, other_class.id, None):
        await factory.save_record(
            Notification(user_id=user.id, kind="content_reported", class_id=class_id)
        )

    await update_user(coordinator_client, user, role="teacher")

    assert [row.class_id for row in await factory.list_records(Notification)] == [school_class.id]


async def test_deactivation_disconnects_sockets(
    coordinator_client, student_client, student, connect_socket
):
    socket = await connect_socket(student_client)

    await update_user(coordinator_client, student, deactivated=True)

    await wait_until(lambda: not socket.client.connected)


async def test_reactivation_allows_sign_in(coordinator_client, anonymous_client, student, factory):
    await factory.save_record(student, deactivated_at=get_current_time())

    await update_user(coordinator_client, student, deactivated=False)

    assert (await sign_in(anonymous_client, student.email)).status_code == 200


async def test_reactivation_restores_no_session(coordinator_client, student_client, student):
    await update_user(coordinator_client, student, deactivated=True)

    (await update_user(coordinator_client, student, deactivated=False)).raise_for_status()

    assert (await student_client.get("/me")).status_code == 401


async def test_coordinator_cannot_choose_a_password(coordinator_client, anonymous_client, student):
    (await update_user(coordinator_client, student, password=NEW_PASSWORD)).raise_for_status()

    assert (await sign_in(anonymous_client, student.email, NEW_PASSWORD)).status_code == 401


async def test_role_and_activation_changes_are_audited(coordinator_client, student, factory):
    await update_user(coordinator_client, student, role="teacher", deactivated=True)
    await update_user(coordinator_client, student, role="teacher", deactivated=False)

    actions = sorted(entry.action for entry in await factory.list_records(AuditEntry))
    assert actions == ["role_changed", "user_deactivated", "user_reactivated"]


@pytest.mark.parametrize(
    ("method", "body"),
    [("PATCH", {"role": "teacher"}), ("PATCH", {"deactivated": True}), ("DELETE", None)],
)
async def test_last_active_coordinator_cannot_be_removed(
    coordinator_client, coordinator, factory, method, body
):
    await factory.create_user("coordinator", deactivated_at=coordinator.created_at)

    response = await coordinator_client.request(method, f"/users/{coordinator.id}", json=body)

    assert get_error(response) == (409, "last_coordinator")


async def test_concurrent_demotions_leave_one_coordinator(create_client, factory):
    users = [await factory.create_user("coordinator") for _ in range(6)]
    clients = {user: await create_client(user) for user in users}

    await asyncio.gather(*[update_user(clients[user], user, role="teacher") for user in users])

    assert len(await factory.list_records(User, IS_ACTIVE_COORDINATOR)) == 1
