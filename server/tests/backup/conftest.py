import pytest

from tests.media.samples import upload_file


@pytest.fixture
async def photo_key(student_client, school_class):
    """The key of a photo in a post."""
    key = (await upload_file(student_client)).json()["mediaKey"]
    body = {"classId": str(school_class.id), "text": "Olá 🌱", "mediaKey": key}
    (await student_client.post("/posts", json=body)).raise_for_status()
    return key


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


@pytest.fixture
def target_settings(settings, empty_database_url, tmp_path):
    overrides = {"database_url": empty_database_url, "media_directory": tmp_path / "restored"}
    return settings.model_copy(update=overrides)


@pytest.fixture
def run_restore(run_command, backup_directory, target_settings):
    def run_restore(**overrides):
        target = {
            "DATABASE_URL": target_settings.database_url,
            "MEDIA_DIRECTORY": str(target_settings.media_directory),
        }
        return run_command("restore", backup_directory, **(target | overrides))

    return run_restore
