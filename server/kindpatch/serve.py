"""Runs the application under Uvicorn."""

import gc
import logging
import os

import uvicorn
from starlette.types import ASGIApp

from kindpatch.core.errors import CommandError
from kindpatch.core.logs import LOG_CONFIG
from kindpatch.core.request_log import RequestLogMiddleware
from kindpatch.main import create_app
from kindpatch.migrations.runner import require_current_schema
from kindpatch.realtime.server import MAX_MESSAGE_BYTES
from kindpatch.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 25
# Longer than a reverse proxy keeps an idle connection, so that the proxy closes it first.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
WORKER_HEALTH_TIMEOUT_SECONDS = 30
# Generation 0 holds more objects than one request allocates, so most are freed before any
# collection. Generation 1 stays small, because a collection pauses all requests in proportion to
# its size, and the objects of every new socket pass through it.
GARBAGE_COLLECTION_THRESHOLDS = (5_000, 1, 100)


def create_worker_app() -> ASGIApp:
    """The log wraps the whole application, so that a 500 response has a request id too."""
    # A warning can quote the value that caused it.
    logging.captureWarnings(True)
    app = RequestLogMiddleware(create_app())
    # A full collection would otherwise pause all requests to visit every object of start-up.
    gc.collect()
    gc.freeze()
    gc.set_threshold(*GARBAGE_COLLECTION_THRESHOLDS)
    return app


def run_server(settings: Settings, host: str, port: int, worker_count: int) -> None:
    if worker_count > 1 and not settings.redis_url:
        raise CommandError(f"REDIS_URL is required when --workers is above 1, got {worker_count}.")
    require_current_schema(settings.database_url)
    settings.media_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    if not os.access(settings.media_directory, os.W_OK):
        raise CommandError(f"MEDIA_DIRECTORY must be writable, got {settings.media_directory}.")
    uvicorn.run(
        "kindpatch.serve:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        log_config=LOG_CONFIG,
        # Uvicorn's access log prints paths, and a path can hold an invite code.
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_SECONDS,
        ws_max_size=MAX_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
