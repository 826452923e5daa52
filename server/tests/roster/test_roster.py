from datetime import datetime

import pytest

from kindpatch.core.models import get_current_time
from tests.support.missions import post_review
from tests.support.responses import list_items
from tests.support.times import get_relative_time


@pytest.fixture
def list_roster(teacher_client, school_class):
    return lambda: list_items(teacher_client, "/roster", classId=school_class.id)


async def test_roster_lists_the_class_students_with_their_totals(
    list_roster, teacher_client, submission, factory, value, release, classmate, outsider
):
    await factory.create_patch(value)
    await factory.create_submission(release, classmate)
    await post_review(teacher_client, submission.id)

    rows = [(item["name"], item["totalPoints"], item["patchCount"]) for item in await list_roster()]

    assert rows == [("Maya Okafor", 20, 1), ("Theo Lima", 0, 0)]


async def test_deactivated_student_is_omitted(list_roster, factory, student):
    await factory.save_record(student, deactivated_at=get_current_time())

    assert await list_roster() == []


async def test_roster_marks_muted_students(list_roster, factory, student, classmate):
    await factory.mute_student(student)

    assert [item["muted"] for item in await list_roster()] == [True, False]


async def test_student_without_activity_has_no_time(list_roster, student):
    assert (await list_roster())[0]["lastActivityAt"] is None


@pytest.mark.parametrize("latest_kind", ["submission", "post", "comment"])
async def test_last_activity_is_the_latest_of_any_kind(
    list_roster, factory, release, school_class, student, latest_kind
):
    times = dict.fromkeys(["submission", "post", "comment"], get_relative_time(days=-2))
    times[latest_kind] = get_relative_time(days=-1)
    await factory.create_submission(release, student, submitted_at=times["submission"])
    post = await factory.create_post(school_class, student, created_at=times["post"])
    await factory.create_comment(post, student, created_at=times["comment"])

    [item] = await list_roster()

    assert datetime.fromisoformat(item["lastActivityAt"]) == times[latest_kind]


async def test_submission_card_is_not_activity(list_roster, teacher_client, factory, submission):
    await factory.save_record(submission, share_on_mural=True)
    (await post_review(teacher_client, submission.id)).raise_for_status()

    [item] = await list_roster()

    assert datetime.fromisoformat(item["lastActivityAt"]) == submission.submitted_at
