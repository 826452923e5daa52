"""HTTP clients that call an application in this process."""

from contextlib import asynccontextmanager

from httpx import ASGITransport, AsyncClient

from kindpatch.main import create_app


def create_asgi_client(app, headers=None, client_address="127.0.0.1"):
    transport = ASGITransport(app, client=(client_address, 1234))
    return AsyncClient(transport=transport, base_url="http://test", headers=headers)


@asynccontextmanager
async def open_app_client(settings, headers=None):
    """Yield a client of a second application instance, which runs with `settings`."""
    app = create_app(settings)
    try:
        yield create_asgi_client(app, headers)
    finally:
        await app.state.database.close()
