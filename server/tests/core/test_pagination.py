import pytest

from kindpatch.core.models import get_current_time


async def iterate_pages(client, path, **parameters):
    """Yield the item ids of each page of two items."""
    cursor_parameter = {}
    while True:
        response = await client.get(path, params={"limit": 2, **parameters, **cursor_parameter})
        page = response.json()
        yield [item["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            return
        cursor_parameter = {"cursor": page["nextCursor"]}


def get_ids(records):
    return [str(record.id) for record in records]


async def test_concurrent_inserts_do_not_shift_the_pages(
    student_client, school_class, student, factory
):
    posts = [await factory.create_post(school_class, student) for _ in range(5)]
    received_ids = []

    async for ids in iterate_pages(student_client, "/posts", classId=school_class.id):
        received_ids += ids
        await factory.create_post(school_class, student)

    assert received_ids == get_ids(reversed(posts))


async def test_equal_timestamps_are_ordered_by_id(student_client, school_class, student, factory):
    created_at = get_current_time()
    posts = [
        await factory.create_post(school_class, student, created_at=created_at) for _ in range(5)
    ]

    pages = iterate_pages(student_client, "/posts", classId=school_class.id)

    received_ids = [post_id async for ids in pages for post_id in ids]
    assert received_ids == sorted(get_ids(posts), reverse=True)


async def test_cursor_survives_deletion_of_its_row(student_client, school_class, student, factory):
    posts = [await factory.create_post(school_class, student) for _ in range(3)]
    pages = iterate_pages(student_client, "/posts", classId=school_class.id)
    first_page_ids = await anext(pages)

    (await student_client.delete(f"/posts/{first_page_ids[-1]}")).raise_for_status()

    assert [ids async for ids in pages] == [get_ids(posts[:1])]


async def test_oldest_first_list_ends_without_an_empty_page(student_client, post, student, factory):
    comments = [await factory.create_comment(post, student) for _ in range(4)]

    pages = [ids async for ids in iterate_pages(student_client, f"/posts/{post.id}/comments")]

    assert pages == [get_ids(comments[:2]), get_ids(comments[2:])]


async def test_default_limit_is_twenty(student_client, post, student, factory):
    for _ in range(21):
        await factory.create_comment(post, student)

    assert len((await student_client.get(f"/posts/{post.id}/comments")).json()["items"]) == 20


@pytest.mark.parametrize(
    ("name", "value"), [("limit", 0), ("limit", 101), ("cursor", "x"), ("cursor", "9" * 40)]
)
async def test_invalid_page_parameter_is_named(student_client, name, value):
    response = await student_client.get("/notifications", params={name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [name]


async def test_largest_cursor_is_accepted(student_client):
    response = await student_client.get(f"/notifications?cursor={'9' * 17}_{'f' * 32}")

    assert response.status_code == 200
