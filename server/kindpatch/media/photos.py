"""Re-encodes a photo: upright, in sRGB, bounded in size and without metadata."""

import struct
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageCms

from kindpatch.core.errors import InvalidInputError
from kindpatch.media.formats import MediaProperties, create_corruption_error

MAX_PIXEL_COUNT = 65_000_000
PHOTO_LONG_EDGE = 1600
PHOTO_QUALITY = 85
THUMBNAIL_LONG_EDGE = 800
# Keeps a feed page of 20 detailed photos under 1.5 MB.
THUMBNAIL_QUALITY = 65
THUMBNAIL_CONTENT_TYPE = "image/webp"

# `ImageOps.exif_transpose` also serializes the other tags, and raises on a malformed one.
ORIENTATION_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, IndexError, TypeError, struct.error)


def create_resolution_error() -> InvalidInputError:
    return InvalidInputError(
        "too_many_pixels", f"A photo can have up to {MAX_PIXEL_COUNT // 10**6} megapixels"
    )


def scale_size(size: tuple[int, int], max_long_edge: int) -> tuple[int, int]:
    scale = min(1, max_long_edge / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def normalize_mode(image: Image.Image) -> Image.Image:
    """Convert to 8 bits per channel, with transparency as an alpha channel."""
    if image.mode == "I;16":
        # `convert` alone clips 16-bit values instead of scaling them.
        transparent_value = image.info.pop("transparency", None)
        image = image.point(lambda value: value / 256).convert("L")
        if transparent_value is not None:
            image.info["transparency"] = transparent_value // 256
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Apply `icc_profile`, because the stored file has none. An unusable profile is ignored."""
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if not icc_profile:
        return image.convert(output_mode)
    try:
        transform = ImageCms.buildTransform(
            BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
        )
    except ImageCms.PyCMSError:
        return image.convert(output_mode)
    return transform.apply(image)


def get_transposition(image: Image.Image) -> Image.Transpose | None:
    """Return what makes `image` upright. Malformed EXIF data counts as no orientation."""
    try:
        return ORIENTATION_TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except DECODING_ERRORS:
        return None


def decode_photo(source: Image.Image) -> Image.Image:
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise create_resolution_error()
    size = scale_size(source.size, PHOTO_LONG_EDGE)
    source.draft(None, size)
    image = normalize_mode(source).resize(size, Image.Resampling.LANCZOS, reducing_gap=2)
    image = convert_to_srgb(image, source.info.get("icc_profile"))
    if (transposition := get_transposition(source)) is not None:
        image = image.transpose(transposition)
    # The encoders copy comments and profiles from `info`.
    image.info.clear()
    return image


def save_thumbnail(image: Image.Image, thumbnail_path: Path) -> None:
    thumbnail = image.resize(scale_size(image.size, THUMBNAIL_LONG_EDGE), Image.Resampling.LANCZOS)
    thumbnail.save(thumbnail_path, "WEBP", quality=THUMBNAIL_QUALITY)


def process_photo(source_path: Path, media_path: Path, thumbnail_path: Path) -> MediaProperties:
    try:
        with Image.open(source_path, formats=["JPEG", "PNG"]) as source:
            image = decode_photo(source)
    except Image.DecompressionBombError as error:
        raise create_resolution_error() from error
    except DECODING_ERRORS as error:
        raise create_corruption_error("photo") from error

    if source.format == "PNG":
        content_type = "image/png"
        image.save(media_path, "PNG")
    else:
        content_type = "image/jpeg"
        image.save(media_path, "JPEG", quality=PHOTO_QUALITY, optimize=True)
    save_thumbnail(image, thumbnail_path)
    return MediaProperties("photo", content_type, image.width, image.height)
