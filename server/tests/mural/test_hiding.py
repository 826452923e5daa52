from tests.support.mural import list_posts


async def test_hidden_post_is_visible_only_to_class_teachers(
    teacher_client, student_client, classmate_client, coordinator_client, post, school_class
):
    await teacher_client.post(f"/posts/{post.id}/hide")

    assert [item["hidden"] for item in await list_posts(teacher_client, school_class)] == [True]
    for client in (student_client, classmate_client, coordinator_client):
        assert await list_posts(client, school_class) == []


async def test_unhidden_post_returns(teacher_client, student_client, post, school_class, factory):
    await factory.save_record(post, hidden=True)

    await teacher_client.delete(f"/posts/{post.id}/hide")

    assert len(await list_posts(student_client, school_class)) == 1


async def test_editing_does_not_unhide(teacher_client, teacher, school_class, factory):
    post = await factory.create_post(school_class, teacher, hidden=True)

    response = await teacher_client.patch(f"/posts/{post.id}", json={"text": "A", "hidden": False})

    assert response.json()["hidden"] is True
