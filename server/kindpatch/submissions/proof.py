"""Validates the proof of a submission against its mission."""

from kindpatch.core.errors import InvalidInputError
from kindpatch.journey.models import ProofType
from kindpatch.media.schemas import Media

MAX_VIDEO_DURATION_SEC = 180
MESSAGE_ORDER: tuple[ProofType, ...] = ("photo", "video", "text")


def describe_required_proof(proof_types: list[ProofType]) -> str:
    *first_names, last_name = (name for name in MESSAGE_ORDER if name in proof_types)
    if first_names:
        return f"A {', '.join(first_names)} or {last_name} is required"
    return "Text is required" if last_name == "text" else f"A {last_name} is required"


def validate_proof(proof_types: list[ProofType], text: str | None, media: Media | None) -> None:
    has_required_text = bool(text) and "text" in proof_types
    has_required_media = media is not None and media.media_type in proof_types
    if not (has_required_text or has_required_media):
        message = describe_required_proof(proof_types)
        field_name = "text" if "text" in proof_types else "mediaKey"
        raise InvalidInputError("proof_required", message, {field_name: message})
    if media and (media.duration_sec or 0) > MAX_VIDEO_DURATION_SEC:
        message = "A video can be up to 3 minutes long"
        raise InvalidInputError("video_too_long", message, {"mediaKey": message})
