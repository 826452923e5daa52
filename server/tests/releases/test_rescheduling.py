import pytest

from kindpatch.notifications.models import Notification
from kindpatch.releases.models import Release
from tests.support.responses import get_error
from tests.support.times import get_relative_time


@pytest.fixture
def patch_release(teacher_client, release):
    async def patch_release(**dates):
        json = {key: value and value.isoformat() for key, value in dates.items()}
        return await teacher_client.patch(f"/releases/{release.id}", json=json)

    return patch_release


async def test_due_date_stays_editable_after_a_submission(patch_release, submission, factory):
    due_at = get_relative_time(days=3)

    await patch_release(dueAt=due_at)

    assert [release.due_at for release in await factory.list_records(Release)] == [due_at]


async def test_due_date_can_be_cleared(patch_release, factory, release):
    await factory.save_record(release, due_at=get_relative_time(days=1))

    assert (await patch_release(dueAt=None)).json()["dueAt"] is None


async def test_opening_date_cannot_be_cleared(patch_release):
    assert get_error(await patch_release(opensAt=None)) == (422, "invalid_request")


async def test_opening_cannot_move_past_the_stored_due_date(patch_release, factory, release):
    await factory.save_record(release, due_at=get_relative_time(days=1))

    response = await patch_release(opensAt=get_relative_time(days=2))

    assert get_error(response) == (422, "due_before_opening")


async def test_opening_early_notifies(patch_release, scheduled_release, student, factory):
    await patch_release(opensAt=get_relative_time(seconds=-1))

    assert len(await factory.list_records(Notification)) == 1


async def test_editing_an_open_release_does_not_notify_again(patch_release, student, factory):
    (await patch_release(opensAt=get_relative_time(hours=-1))).raise_for_status()

    assert await factory.list_records(Notification) == []


async def test_postponing_revokes_the_notification(
    patch_release, scheduled_release, student, factory
):
    (await patch_release(opensAt=get_relative_time(seconds=-1))).raise_for_status()

    await patch_release(opensAt=get_relative_time(days=1))

    assert await factory.list_records(Notification) == []
    assert [release.notified_at for release in await factory.list_records(Release)] == [None]


async def test_release_with_a_submission_cannot_be_postponed(patch_release, submission):
    response = await patch_release(opensAt=get_relative_time(days=1))

    assert get_error(response) == (409, "release_has_submissions")
