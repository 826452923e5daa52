from typing import Literal

from fastapi import APIRouter

from kindpatch.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    """The app reads `service` to tell this server from a captive portal."""

    service: Literal["kindpatch"]


@router.get("/health")
async def get_health() -> Health:
    return Health(service="kindpatch")
