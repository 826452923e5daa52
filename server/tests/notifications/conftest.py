import pytest

from kindpatch.notifications.models import Notification


@pytest.fixture
def create_notification(factory, student, release):
    async def create_notification(**overrides):
        notification = Notification(
            user_id=student.id,
            kind="mission_released",
            class_id=release.class_id,
            release_id=release.id,
        )
        return await factory.save_record(notification, **overrides)

    return create_notification
