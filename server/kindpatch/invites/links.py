"""The links that carry an invite code."""

from kindpatch.settings import Settings


def get_app_link(code: str) -> str:
    return f"kindpatch://invite/{code}"


def get_invite_link(settings: Settings, code: str) -> str:
    if settings.public_url is None:
        return get_app_link(code)
    return f"{settings.public_url.rstrip('/')}/invite/{code}"
