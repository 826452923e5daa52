async def test_liking_twice_counts_once(classmate_client, post):
    (await classmate_client.post(f"/posts/{post.id}/like")).raise_for_status()

    response = await classmate_client.post(f"/posts/{post.id}/like")

    assert (response.json()["likeCount"], response.json()["likedByMe"]) == (1, True)


async def test_unlike_removes_only_the_own_like(student_client, classmate_client, post):
    await student_client.post(f"/posts/{post.id}/like")
    (await classmate_client.post(f"/posts/{post.id}/like")).raise_for_status()

    response = await classmate_client.delete(f"/posts/{post.id}/like")

    assert (response.json()["likeCount"], response.json()["likedByMe"]) == (1, False)
