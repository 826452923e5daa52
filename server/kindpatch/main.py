"""Builds the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from kindpatch.core.body_limit import BodyLimitMiddleware
from kindpatch.core.cache_control import NoStoreMiddleware
from kindpatch.core.database import Database
from kindpatch.core.error_handlers import register_error_handlers
from kindpatch.core.schemas import ErrorResponse
from kindpatch.jobs import create_scheduler
from kindpatch.realtime.server import RealtimeServer
from kindpatch.routes import ROUTERS
from kindpatch.settings import Settings

SOCKET_PATHS = ("/socket.io", "/socket.io/")
UPLOAD_PATHS = ("/media", "/invites/import")


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    realtime: RealtimeServer = app.state.realtime
    scheduler = create_scheduler(app.state.database, app.state.settings)
    # A session that expires raises no access change.
    scheduler.add_job(realtime.revalidate_sockets, "interval", hours=1)
    async with realtime.run_tasks():
        scheduler.start()
        yield
        scheduler.shutdown()
    await app.state.database.close()


def create_api() -> FastAPI:
    """Build the routes alone. The OpenAPI document needs no settings."""
    app = FastAPI(
        title="Kindpatch",
        version=version("kindpatch"),
        lifespan=run_background_services,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The documentation pages load scripts from a third-party host.
        docs=None,
        redirect_slashes=False,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    database = Database(settings.database_url)
    realtime = RealtimeServer(database, settings)
    database.subscribers.append(realtime.publish_message)

    app = create_api()
    app.state.settings = settings
    app.state.database = database
    app.state.realtime = realtime
    app.state.upload_write_lock = asyncio.Lock()
    socket_app = socketio.ASGIApp(realtime.socket_server, socketio_path=None)
    for socket_path in SOCKET_PATHS:
        app.router.add_websocket_route(socket_path, socket_app)
    app.add_middleware(BodyLimitMiddleware, upload_paths=UPLOAD_PATHS)
    app.add_middleware(NoStoreMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "Retry-After", "X-Request-ID"],
        )
    return app
