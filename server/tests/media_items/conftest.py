import pytest


@pytest.fixture
async def video(factory, coordinator):
    return await factory.create_video(coordinator)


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
