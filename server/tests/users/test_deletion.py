from kindpatch.users.models import User


async def test_account_with_only_a_session_is_deleted(coordinator_client, create_client, factory):
    user = await factory.create_user("teacher")
    await create_client(user)

    response = await coordinator_client.delete(f"/users/{user.id}")

    assert response.status_code == 204
    assert await factory.list_records(User, User.id == user.id) == []


async def test_deletion_names_what_refers_to_the_user(
    coordinator_client, factory, school_class, student
):
    await factory.create_post(school_class, student)

    response = await coordinator_client.delete(f"/users/{student.id}")

    assert (response.status_code, response.json()["message"]) == (409, "Used by 1 class, 1 post")
