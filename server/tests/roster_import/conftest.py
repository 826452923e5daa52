import pytest


@pytest.fixture
def import_file(coordinator_client, school_class):
    """Return a function that posts `content` for `school_class`. Keywords override form fields."""

    def import_file(content, **fields):
        content = content.encode() if isinstance(content, str) else content
        return coordinator_client.post(
            "/invites/import",
            files={"file": ("roster", content)},
            data={"classId": str(school_class.id)} | fields,
        )

    return import_file


@pytest.fixture
def import_rows(import_file):
    """Return a function that imports `content` and returns the result's rows."""

    async def import_rows(content, **fields):
        response = await import_file(content, **fields)
        return response.raise_for_status().json()["rows"]

    return import_rows
