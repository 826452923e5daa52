import pytest

from tests.support.missions import post_review, post_submission


@pytest.fixture
async def sockets(connect_socket, student_client, teacher_client, classmate_client, school_class):
    return {
        "student": await connect_socket(student_client, school_class),
        "teacher": await connect_socket(teacher_client, school_class),
        "classmate": await connect_socket(classmate_client, school_class),
    }


async def get_event_names_by_user(sockets):
    return {name: await socket.list_event_names() for name, socket in sockets.items()}


async def test_submission_is_emitted_to_the_teachers_only(sockets, student_client, release):
    await post_submission(student_client, release)

    assert await get_event_names_by_user(sockets) == {
        "student": [],
        "teacher": ["notification:new", "submission:new"],
        "classmate": [],
    }


async def test_review_result_is_emitted_to_the_student_only(sockets, teacher_client, submission):
    await post_review(teacher_client, submission.id)

    assert await get_event_names_by_user(sockets) == {
        "student": ["notification:new", "review:done"],
        "teacher": ["mission:changed"],
        "classmate": [],
    }


async def test_withdrawal_is_emitted_to_the_teachers_only(sockets, student_client, submission):
    await student_client.delete(f"/submissions/{submission.id}")

    assert await get_event_names_by_user(sockets) == {
        "student": [],
        "teacher": ["mission:changed"],
        "classmate": [],
    }
