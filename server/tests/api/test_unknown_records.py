from uuid import uuid4

import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
@pytest.mark.parametrize(
    ("path", "expected_code"),
    [
        ("/classes", "class_not_found"),
        ("/users", "user_not_found"),
        ("/invites", "invite_not_found"),
        ("/values", "value_not_found"),
        ("/missions", "mission_not_found"),
        ("/patches", "patch_not_found"),
        ("/releases", "mission_not_found"),
        ("/posts", "post_not_found"),
        ("/lessons", "lesson_not_found"),
        ("/media-items", "media_item_not_found"),
    ],
)
async def test_unknown_record_is_not_found(coordinator_client, method, path, expected_code):
    response = await coordinator_client.request(method, f"{path}/{uuid4()}", json={})

    assert get_error(response) == (404, expected_code)
