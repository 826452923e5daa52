import pytest

from tests.support.responses import list_items


@pytest.fixture
def send_request(submission):
    """Return a function that calls a route with the ids of `submission`."""

    async def send_request(client, route):
        method, path = route.format(
            class_id=submission.class_id,
            release_id=submission.release_id,
            submission_id=submission.id,
        ).split()
        body = {
            "classId": str(submission.class_id),
            "missionId": str(submission.mission_id),
            "releaseId": str(submission.release_id),
            "text": "Done",
            "outcome": "approve",
        }
        return await client.request(method, path, json=body)

    return send_request


@pytest.fixture
async def shared_submission(factory, submission):
    return await factory.save_record(submission, share_on_mural=True)


@pytest.fixture
def list_journey(student_client, school_class):
    return lambda: list_items(student_client, "/me/journey", classId=school_class.id)
