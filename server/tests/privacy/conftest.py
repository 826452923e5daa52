import pytest

from kindpatch.content_reports.models import ContentReport
from kindpatch.media.storage import get_media_path, get_thumbnail_path


@pytest.fixture
def store_file(settings):
    """Return a function that writes a media row's file and thumbnail, and returns its key."""

    def store(media_file, content=b"pixels"):
        path = get_media_path(settings.media_directory, media_file.key)
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(content)
        get_thumbnail_path(settings.media_directory, media_file.key).write_bytes(b"thumbnail")
        return media_file.key

    return store


@pytest.fixture
def create_report(factory):
    async def create(post, reporter):
        report = ContentReport(
            class_id=post.class_id,
            content_type="post",
            post_id=post.id,
            reporter_id=reporter.id,
            author_id=post.author_id,
            reason="unkind",
            text=post.text,
            media_key=post.media_key,
        )
        return await factory.save_record(report)

    return create
