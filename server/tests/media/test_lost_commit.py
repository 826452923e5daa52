from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.media.models import MediaFile
from kindpatch.media.storage import get_media_path
from tests.media.samples import upload_file


async def test_file_is_kept_when_the_reply_to_commit_is_lost(
    student_client, factory, media_directory, monkeypatch
):
    commit = AsyncSession.commit

    async def commit_and_lose_connection(session):
        await commit(session)
        raise OperationalError("COMMIT", None, ConnectionResetError())

    monkeypatch.setattr(AsyncSession, "commit", commit_and_lose_connection)

    response = await upload_file(student_client)

    [media_file] = await factory.list_records(MediaFile)
    assert response.status_code == 503
    assert get_media_path(media_directory, media_file.key).exists()
