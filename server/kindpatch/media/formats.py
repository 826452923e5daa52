"""The accepted file formats, their size limits and the result of processing a file."""

from dataclasses import dataclass

from kindpatch.core.errors import InvalidInputError, TooLargeError
from kindpatch.media.models import MediaType

MEBIBYTE = 2**20
MAX_BYTE_COUNTS: dict[MediaType, int] = {"photo": 10 * MEBIBYTE, "video": 100 * MEBIBYTE}

SIGNATURE_LENGTH = 12
PHOTO_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG\r\n\x1a\n")
# The type of the first box of an MP4 or QuickTime file.
VIDEO_BOX_TYPES = {b"ftyp", b"moov", b"mdat", b"wide", b"free", b"skip"}
# HEIC and AVIF photos use the same container as MP4, and differ in its major brand.
IMAGE_BRANDS = {b"heic", b"heix", b"heim", b"heis", b"hevc", b"mif1", b"msf1", b"avif", b"avis"}


@dataclass(frozen=True)
class MediaProperties:
    """`width` and `height` are those of the upright picture."""

    media_type: MediaType
    content_type: str
    width: int
    height: int
    duration_sec: int | None = None


def detect_media_type(signature: bytes) -> MediaType:
    """Classify a file by `signature`, its first `SIGNATURE_LENGTH` bytes."""
    if not signature:
        raise InvalidInputError("empty_file", "This file is empty. Choose another one.")
    if signature.startswith(PHOTO_SIGNATURES):
        return "photo"
    if signature[4:8] in VIDEO_BOX_TYPES and signature[8:12] not in IMAGE_BRANDS:
        return "video"
    raise InvalidInputError(
        "unsupported_format", "Photos must be JPEG or PNG, and videos must be MP4 or MOV"
    )


def create_size_error(media_type: MediaType) -> TooLargeError:
    limit = MAX_BYTE_COUNTS[media_type] // MEBIBYTE
    return TooLargeError("file_too_large", f"A {media_type} can be up to {limit} MB")


def create_corruption_error(media_type: MediaType) -> InvalidInputError:
    return InvalidInputError(
        "corrupt_file", f"This {media_type} is damaged or incomplete. Choose another one."
    )
