import asyncio

from kindpatch.core.models import get_current_time
from tests.support.mural import list_posts
from tests.support.responses import get_error


async def test_pinned_list_holds_only_pinned_posts(
    teacher_client, student_client, post, card_id, school_class
):
    await teacher_client.post(f"/posts/{post.id}/pin")

    pinned_posts = await list_posts(student_client, school_class, pinned=True)

    assert [(item["id"], item["pinned"]) for item in pinned_posts] == [(str(post.id), True)]


async def test_pinning_keeps_the_feed_newest_first(teacher_client, post, card_id, school_class):
    (await teacher_client.post(f"/posts/{post.id}/pin")).raise_for_status()

    feed = await list_posts(teacher_client, school_class)

    assert [item["id"] for item in feed] == [str(card_id), str(post.id)]


async def test_unpin_clears_the_pin(teacher_client, post, factory):
    await factory.save_record(post, pinned_at=get_current_time())

    assert (await teacher_client.delete(f"/posts/{post.id}/pin")).json()["pinned"] is False


async def test_concurrent_pins_stop_at_three(teacher_client, school_class, student, factory):
    posts = [await factory.create_post(school_class, student) for _ in range(8)]

    responses = await asyncio.gather(
        *(teacher_client.post(f"/posts/{post.id}/pin") for post in posts)
    )

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "pin_limit_reached")] * 5


async def test_repeated_pin_at_the_limit_succeeds(teacher_client, school_class, student, factory):
    for _ in range(3):
        post = await factory.create_post(school_class, student, pinned_at=get_current_time())

    assert (await teacher_client.post(f"/posts/{post.id}/pin")).status_code == 200


async def test_hiding_unpins_the_post_and_its_shares(teacher_client, post, share):
    (await teacher_client.post(f"/posts/{post.id}/pin")).raise_for_status()
    (await teacher_client.post(f"/posts/{share.id}/pin")).raise_for_status()

    hidden_post = (await teacher_client.post(f"/posts/{post.id}/hide")).json()
    await teacher_client.delete(f"/posts/{post.id}/hide")

    assert hidden_post["pinned"] is False
    assert (await teacher_client.get(f"/posts/{share.id}")).json()["pinned"] is False


async def test_hidden_post_cannot_be_pinned(teacher_client, post, factory):
    await factory.save_record(post, hidden=True)

    assert get_error(await teacher_client.post(f"/posts/{post.id}/pin")) == (409, "post_hidden")
