"""Fixtures for one class, its people, one open mission and one invite."""

import pytest


@pytest.fixture
async def school_class(factory):
    return await factory.create_class()


@pytest.fixture
async def other_class(factory):
    return await factory.create_class(name="Class 5B")


@pytest.fixture
async def student(factory, school_class):
    return await factory.create_user("student", school_class, name="Maya Okafor")


@pytest.fixture
async def student_client(create_client, student):
    return await create_client(student)


@pytest.fixture
async def classmate(factory, school_class):
    return await factory.create_user("student", school_class, name="Theo Lima")


@pytest.fixture
async def classmate_client(create_client, classmate):
    return await create_client(classmate)


@pytest.fixture
async def teacher(factory, school_class):
    return await factory.create_user("teacher", school_class, name="Helena Rocha")


@pytest.fixture
async def teacher_client(create_client, teacher):
    return await create_client(teacher)


@pytest.fixture
async def outsider(factory, other_class):
    return await factory.create_user("student", other_class, name="Ivy Chen")


@pytest.fixture
async def outsider_client(create_client, outsider):
    return await create_client(outsider)


@pytest.fixture
async def other_teacher(factory, other_class):
    return await factory.create_user("teacher", other_class, name="Omar Aziz")


@pytest.fixture
async def other_teacher_client(create_client, other_teacher):
    return await create_client(other_teacher)


@pytest.fixture
async def coordinator(factory):
    return await factory.create_user("coordinator", name="Grace Bell")


@pytest.fixture
async def coordinator_client(create_client, coordinator):
    return await create_client(coordinator)


@pytest.fixture
async def value(factory):
    return await factory.create_value()


@pytest.fixture
async def mission(factory, value):
    return await factory.create_mission(value)


@pytest.fixture
async def release(factory, mission, school_class, teacher):
    return await factory.create_release(mission, school_class, teacher)


@pytest.fixture
async def submission(factory, release, student):
    return await factory.create_submission(release, student)


@pytest.fixture
async def other_release(factory, mission, other_class, other_teacher):
    """The same mission as `release`, in `other_class`."""
    return await factory.create_release(mission, other_class, other_teacher)


@pytest.fixture
def release_new_mission(factory, value, school_class, teacher):
    """Return a function that creates a mission and opens it in `school_class`."""

    async def release_new_mission(due_at=None, **mission_overrides):
        mission = await factory.create_mission(value, **mission_overrides)
        return await factory.create_release(mission, school_class, teacher, due_at=due_at)

    return release_new_mission


@pytest.fixture
async def invite(factory, school_class):
    return await factory.create_invite(school_class)
