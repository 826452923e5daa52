from datetime import datetime

import pytest

from kindpatch.core.models import get_current_time


def get_titles(response):
    return [item["title"] for item in response.json()["items"]]


@pytest.fixture
async def video(factory, coordinator):
    return await factory.create_video(coordinator)


@pytest.fixture
def item_body(video):
    return {"section": "technical", "title": "Filming tips", "videoKey": str(video.key)}


@pytest.fixture
async def draft(factory, video):
    courage = await factory.create_value(name="Courage")
    return await factory.create_media_item(
        video, title="Draft", published_at=None, value_id=courage.id
    )


@pytest.fixture
async def published_items(factory, video, value):
    return [
        await factory.create_media_item(video, title="Thanks", value_id=value.id),
        await factory.create_media_item(video, title="Seeds"),
        await factory.create_media_item(video, title="Filming", section="technical"),
    ]


async def test_new_item_is_a_draft_with_its_video_duration(coordinator_client, item_body):
    response = await coordinator_client.post("/media-items", json=item_body)

    assert response.status_code == 201
    assert response.json().items() >= (item_body | {"publishedAt": None, "durationSec": 10}).items()


async def test_future_publication_time_becomes_the_server_time(coordinator_client, item_body):
    start_time = get_current_time()

    response = await coordinator_client.post(
        "/media-items", json=item_body | {"publishedAt": "2100-01-01T00:00:00Z"}
    )

    assert (
        start_time <= datetime.fromisoformat(response.json()["publishedAt"]) <= get_current_time()
    )


async def test_edit_keeps_the_publication_time(coordinator_client, published_items):
    item = published_items[0]

    response = await coordinator_client.patch(f"/media-items/{item.id}", json={"title": "Hi"})

    assert datetime.fromisoformat(response.json()["publishedAt"]) == item.published_at


async def test_photo_is_not_a_library_video(coordinator_client, factory, coordinator, item_body):
    photo = await factory.create_photo(coordinator)

    response = await coordinator_client.post(
        "/media-items", json=item_body | {"videoKey": str(photo.key)}
    )

    assert response.json()["code"] == "wrong_media_type"


async def test_student_video_cannot_replace_a_library_video(
    coordinator_client, factory, student, draft
):
    body = {"videoKey": str((await factory.create_video(student)).key)}

    response = await coordinator_client.patch(f"/media-items/{draft.id}", json=body)

    assert response.json()["code"] == "unknown_media"


async def test_unknown_value_is_refused(coordinator_client, item_body, video):
    response = await coordinator_client.post(
        "/media-items", json=item_body | {"valueId": str(video.key)}
    )

    assert response.json()["code"] == "unknown_value"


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


async def test_item_is_deleted(coordinator_client, draft):
    await coordinator_client.delete(f"/media-items/{draft.id}")

    assert (await coordinator_client.get(f"/media-items/{draft.id}")).status_code == 404
