import pytest

from kindpatch.core.models import get_current_time
from tests.support.responses import get_titles


async def test_item_embeds_value_and_video(student_client, published_items, video):
    body = (await student_client.get(f"/media-items/{published_items[0].id}")).json()

    assert (body["value"]["name"], body["video"]["mediaKey"]) == ("Kindness", str(video.key))


async def test_teacher_sees_no_draft(teacher_client, draft):
    assert get_titles(await teacher_client.get("/media-items?published=false")) == []
    assert (await teacher_client.get(f"/media-items/{draft.id}")).status_code == 404


async def test_published_draft_comes_first(
    coordinator_client, student_client, draft, published_items
):
    await coordinator_client.patch(
        f"/media-items/{draft.id}", json={"publishedAt": get_current_time().isoformat()}
    )

    assert get_titles(await student_client.get("/media-items")) == [
        "Draft",
        "Filming",
        "Seeds",
        "Thanks",
    ]


async def test_unpublishing_withdraws_the_item(coordinator_client, student_client, published_items):
    path = f"/media-items/{published_items[0].id}"

    await coordinator_client.patch(path, json={"publishedAt": None})

    assert (await student_client.get(path)).status_code == 404


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("section=technical", ["Filming"]),
        ("section=value&published=true", ["Seeds", "Thanks"]),
        ("published=false", ["Draft"]),
        ("search=seed", ["Seeds"]),
    ],
)
async def test_list_is_filtered(coordinator_client, draft, published_items, query, expected_titles):
    assert get_titles(await coordinator_client.get(f"/media-items?{query}")) == expected_titles


async def test_list_filters_by_value(student_client, published_items, value):
    assert get_titles(await student_client.get(f"/media-items?valueId={value.id}")) == ["Thanks"]


@pytest.mark.parametrize(
    ("section", "expected_names"), [("value", ["Kindness"]), ("technical", [])]
)
async def test_filter_offers_values_with_a_visible_item(
    student_client, draft, published_items, section, expected_names
):
    response = await student_client.get(f"/media-items?section={section}")

    assert [value["name"] for value in response.json()["values"]] == expected_names


async def test_list_is_paged_across_drafts(coordinator_client, published_items, draft):
    first_page = await coordinator_client.get("/media-items?limit=1")

    second_page = await coordinator_client.get(
        "/media-items", params={"cursor": first_page.json()["nextCursor"]}
    )

    assert get_titles(first_page) == ["Draft"]
    assert get_titles(second_page) == ["Filming", "Seeds", "Thanks"]


async def test_list_takes_three_statements(student_client, published_items, count_statements):
    assert await count_statements(student_client.get("/media-items")) == 3
