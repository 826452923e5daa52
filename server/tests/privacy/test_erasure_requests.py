from kindpatch.notifications.models import Notification


async def test_repeated_request_keeps_the_first_date(student_client):
    first_profile = (await student_client.post("/me/erasure-request")).json()

    second_profile = (await student_client.post("/me/erasure-request")).json()

    assert first_profile["erasureRequestedAt"] is not None
    assert second_profile["erasureRequestedAt"] == first_profile["erasureRequestedAt"]


async def test_repeated_request_notifies_coordinators_once(student_client, coordinator, factory):
    for _ in range(2):
        (await student_client.post("/me/erasure-request")).raise_for_status()

    [notification] = await factory.list_records(Notification)
    assert (notification.kind, notification.user_id) == ("erasure_requested", coordinator.id)


async def test_withdrawal_clears_the_request_and_its_notification(
    student_client, coordinator, factory
):
    (await student_client.post("/me/erasure-request")).raise_for_status()

    await student_client.delete("/me/erasure-request")

    assert (await student_client.get("/me")).json()["erasureRequestedAt"] is None
    assert await factory.list_records(Notification) == []
