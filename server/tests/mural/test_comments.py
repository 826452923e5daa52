import pytest

from tests.support.responses import get_error, list_items


async def list_comments(client, post):
    return await list_items(client, f"/posts/{post.id}/comments")


async def test_new_comment_appears_in_the_thread(classmate_client, student_client, post):
    response = await classmate_client.post(f"/posts/{post.id}/comments", json={"text": "Wow"})

    assert response.status_code == 201
    assert response.json()["author"]["name"] == "Theo Lima"
    assert await list_comments(student_client, post) == [response.json()]


@pytest.mark.parametrize(
    ("text", "status_code"),
    [("😀" * 500, 201), ("😀" * 501, 422), (" ", 422), ("a\x00", 422)],
    ids=["at_limit", "over_limit", "blank", "nul"],
)
async def test_comment_text_is_validated(student_client, post, text, status_code):
    response = await student_client.post(f"/posts/{post.id}/comments", json={"text": text})

    assert response.status_code == status_code


async def test_author_deletes_their_comment(classmate_client, post, comment):
    await classmate_client.delete(f"/comments/{comment.id}")

    assert await list_comments(classmate_client, post) == []


async def test_post_author_cannot_delete_a_classmates_comment(student_client, comment):
    assert get_error(await student_client.delete(f"/comments/{comment.id}")) == (403, "not_author")


async def test_hidden_comment_is_visible_only_to_teachers(
    teacher_client, classmate_client, post, comment
):
    await teacher_client.post(f"/comments/{comment.id}/hide")

    assert await list_comments(classmate_client, post) == []
    assert [item["hidden"] for item in await list_comments(teacher_client, post)] == [True]


async def test_unhidden_comment_returns(teacher_client, student_client, post, comment, factory):
    await factory.save_record(comment, hidden=True)

    await teacher_client.delete(f"/comments/{comment.id}/hide")

    assert len(await list_comments(student_client, post)) == 1


async def test_comment_count_excludes_hidden_comments(
    student_client, post, comment, factory, classmate
):
    await factory.create_comment(post, classmate, hidden=True)

    assert (await student_client.get(f"/posts/{post.id}")).json()["commentCount"] == 1


async def test_comments_of_a_hidden_post_are_refused(classmate_client, post, comment, factory):
    await factory.save_record(post, hidden=True)

    response = await classmate_client.get(f"/posts/{post.id}/comments")

    assert get_error(response) == (404, "post_not_found")


async def test_thread_is_one_statement_after_authentication(
    student_client, post, comment, factory, teacher, count_statements
):
    await factory.create_comment(post, teacher)

    assert await count_statements(student_client.get(f"/posts/{post.id}/comments")) == 2
