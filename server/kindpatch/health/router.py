from typing import Literal

from fastapi import APIRouter, Request

from kindpatch.core.dependencies import AppDatabase, AppSettings
from kindpatch.core.schemas import Schema
from kindpatch.health.service import require_readiness

router = APIRouter(tags=["health"])


class Health(Schema):
    """The app reads `service` to tell this server from a captive portal."""

    service: Literal["kindpatch"]


@router.get("/health")
async def get_health() -> Health:
    return Health(service="kindpatch")


@router.get("/health/ready")
async def get_readiness(request: Request, database: AppDatabase, settings: AppSettings) -> Health:
    """Responds with 503 unless the database, the media directory and Redis are usable."""
    await require_readiness(database, settings, request.app.state.realtime)
    return Health(service="kindpatch")
