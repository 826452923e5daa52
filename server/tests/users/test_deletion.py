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


async def test_refusal_does_not_reveal_a_report_about_the_coordinator(
    coordinator_client, factory, school_class, coordinator, student
):
    await factory.create_report(await factory.create_post(school_class, coordinator), student)

    response = await coordinator_client.delete(f"/users/{student.id}")

    assert response.json()["message"] == "Used by 1 class"


async def test_report_outlives_its_deleted_sender(coordinator_client, factory, post):
    reporter = await factory.create_user("student")
    await factory.create_report(post, reporter)

    (await coordinator_client.delete(f"/users/{reporter.id}")).raise_for_status()

    (report,) = (await coordinator_client.get("/content-reports")).json()["items"]
    assert report["reporter"] is None


async def test_refused_self_deletion_does_not_reveal_a_report(
    coordinator_client, factory, school_class, coordinator, student
):
    await factory.create_user("coordinator")
    await factory.create_report(await factory.create_post(school_class, coordinator), student)

    response = await coordinator_client.delete(f"/users/{coordinator.id}")

    assert response.json()["message"] == "Used by 1 post"
