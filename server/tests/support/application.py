"""Fixtures for the application, its database and HTTP clients."""

import shutil

import pytest

from kindpatch.auth.passwords import PASSWORD_CONTEXT
from kindpatch.auth.sessions import start_session
from kindpatch.main import create_app
from kindpatch.migrations.runner import apply_migrations
from kindpatch.settings import Settings
from tests.support.clients import create_asgi_client
from tests.support.databases import create_temporary_database, delete_all_rows
from tests.support.factory import Factory

PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        apply_migrations(database_url)
        yield Settings(
            database_url=database_url,
            jwt_secret="test-secret-" * 4,
            media_directory=tmp_path_factory.mktemp("media"),
            public_url="https://school.example",
            smtp_url=None,
            redis_url=None,
        )


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings)
    yield app
    await app.state.database.close()


@pytest.fixture
async def app(shared_app, settings):
    """The application, with an empty database and media directory."""
    async with shared_app.state.database.write_engine.begin() as connection:
        await delete_all_rows(connection)
    shutil.rmtree(settings.media_directory)
    settings.media_directory.mkdir()
    return shared_app


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def factory(database):
    return Factory(database)


@pytest.fixture
def anonymous_client(app):
    return create_asgi_client(app)


@pytest.fixture
def create_client(app, database, settings):
    """Return a function that signs a user in and returns their HTTP client."""

    async def create_client(user):
        async with database.begin_transaction() as session:
            token = await start_session(session, settings, user.id)
        return create_asgi_client(app, {"Authorization": f"Bearer {token}"})

    return create_client
