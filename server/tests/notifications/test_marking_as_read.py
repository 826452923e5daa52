import pytest

from tests.support.inbox import get_inbox


@pytest.mark.parametrize(
    "create_selection",
    [lambda item: {"ids": [item["id"]]}, lambda item: {"upTo": item["createdAt"]}],
    ids=["ids", "upTo"],
)
async def test_only_the_selection_is_marked_read(
    student_client, create_notification, create_selection
):
    await create_notification()
    [older_item] = (await get_inbox(student_client))["items"]
    await create_notification()

    await student_client.post("/notifications/read", json=create_selection(older_item))

    items = (await get_inbox(student_client))["items"]
    assert [item["readAt"] is None for item in items] == [True, False]


@pytest.mark.parametrize(("body", "expected_unread_count"), [(None, 0), ({"ids": []}, 1)])
async def test_omitted_selection_differs_from_an_empty_one(
    student_client, create_notification, body, expected_unread_count
):
    await create_notification()

    await student_client.post("/notifications/read", json=body)

    assert (await get_inbox(student_client))["unreadCount"] == expected_unread_count


async def test_another_users_notification_stays_unread(
    student_client, classmate_client, create_notification
):
    notification = await create_notification()

    (
        await classmate_client.post("/notifications/read", json={"ids": [str(notification.id)]})
    ).raise_for_status()

    assert (await get_inbox(student_client))["unreadCount"] == 1
