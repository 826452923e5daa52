from tests.support.mural import list_posts


async def test_post_author_has_no_contact_data(classmate_client, post, student):
    response = await classmate_client.get(f"/posts/{post.id}")

    expected = {"id": str(student.id), "name": "Maya Okafor", "role": "student", "photoKey": None}
    assert response.json()["author"] == expected


async def test_feed_holds_only_its_class(coordinator_client, post, other_class):
    assert await list_posts(coordinator_client, other_class) == []


async def test_feed_is_one_statement_after_authentication(
    student_client, school_class, post, comment, card_id, count_statements
):
    request = student_client.get("/posts", params={"classId": str(school_class.id)})

    assert await count_statements(request) == 2
