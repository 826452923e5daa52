from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps
from PIL.PngImagePlugin import PngInfo

from tests.media.samples import (
    encode_image,
    read_fixture,
    upload_and_decode,
    upload_and_download,
    upload_file,
)
from tests.support.responses import get_error

RED = pytest.approx((255, 0, 0), abs=40)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
RED_BLUE_SWAP_PROFILE = (
    SRGB_PROFILE.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ").replace(b"swap", b"bXYZ")
)


async def test_upload_reports_upright_size(student_client):
    response = await upload_file(student_client, read_fixture("rotated-with-gps.jpg"))

    assert response.status_code == 201
    assert response.json() == {
        "mediaKey": response.json()["mediaKey"],
        "mediaType": "photo",
        "width": 300,
        "height": 400,
        "durationSec": None,
    }


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
async def test_rotated_photo_is_stored_upright(student_client, path_suffix):
    image = await upload_and_decode(
        student_client, read_fixture("rotated-with-gps.jpg"), path_suffix
    )

    assert image.size == (300, 400)
    assert image.getpixel((150, 10)) == RED


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
async def test_exif_is_removed(student_client, path_suffix):
    content = read_fixture("rotated-with-gps.jpg")

    image = await upload_and_decode(student_client, content, path_suffix)

    assert ExifTags.IFD.GPSInfo in Image.open(BytesIO(content)).getexif()
    assert not image.getexif()


@pytest.mark.parametrize("orientation", range(10))
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_exif_orientation_is_applied(student_client, orientation, image_format):
    source = Image.new("RGB", (64, 32), "blue")
    source.paste("red", (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(source, image_format, exif=exif)
    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    image = await upload_and_decode(student_client, content)

    assert image.size == expected.size
    corners = [(x, y) for x in (4, image.width - 4) for y in (4, image.height - 4)]
    for corner in corners:
        assert image.getpixel(corner) == pytest.approx(expected.getpixel(corner), abs=20)


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_text_metadata_is_removed(student_client, image_format, path_suffix):
    text_chunks = PngInfo()
    text_chunks.add_text("Author", "Elm Street")
    metadata = {"comment": "Elm Street", "xmp": b"Elm Street", "pnginfo": text_chunks}
    content = encode_image(Image.new("RGB", (8, 8)), image_format, **metadata)

    stored = await upload_and_download(student_client, content + b"Elm Street", path_suffix)

    assert b"Elm Street" in content
    assert b"Elm Street" not in stored


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
@pytest.mark.parametrize(
    "content",
    [
        read_fixture("transparent.png"),
        encode_image(Image.new("P", (8, 8), 0), "PNG", transparency=0),
        encode_image(Image.new("LA", (8, 8), (90, 0)), "PNG"),
        encode_image(Image.new("RGB", (8, 8), "red"), "PNG", transparency=(255, 0, 0)),
        encode_image(Image.new("I;16", (8, 8), 0x8080), "PNG", transparency=0x8080),
        encode_image(Image.new("RGBA", (8, 8)), "PNG", icc_profile=SRGB_PROFILE),
    ],
    ids=["alpha", "palette", "grayscale", "color key", "16-bit", "profile"],
)
async def test_transparency_is_kept(student_client, content, path_suffix):
    image = await upload_and_decode(student_client, content, path_suffix)

    assert image.getchannel("A").getextrema()[0] == 0


@pytest.mark.filterwarnings("ignore::UserWarning")
async def test_unreadable_orientation_tag_is_ignored(student_client):
    content = bytearray(read_fixture("rotated-with-gps.jpg"))
    value_count_offset = content.index(b"\x01\x12\x00\x03") + 4
    content[value_count_offset] = 0x94

    response = await upload_file(student_client, bytes(content))

    assert (response.status_code, response.json()["width"]) == (201, 400)


async def test_content_decides_the_format(student_client):
    image = await upload_and_decode(student_client, read_fixture("png-content.jpg"))

    assert image.format == "PNG"


RED_IMAGE = Image.new("RGB", (32, 32), "red")
COLOR_SAMPLES = {
    "progressive": (encode_image(RED_IMAGE, progressive=True), (255, 0, 0)),
    "CMYK": (encode_image(RED_IMAGE.convert("CMYK")), (255, 0, 0)),
    "MPO": (encode_image(RED_IMAGE, "MPO", save_all=True, append_images=[RED_IMAGE]), (255, 0, 0)),
    "palette": (encode_image(RED_IMAGE.convert("P"), "PNG"), (255, 0, 0)),
    "grayscale": (encode_image(Image.new("L", (32, 32), 128)), (128, 128, 128)),
    "16-bit": (encode_image(Image.new("I;16", (32, 32), 0x8000), "PNG"), (128, 128, 128)),
    "1-bit": (encode_image(Image.new("1", (32, 32), 1), "PNG"), (255, 255, 255)),
    "corrupt profile": (encode_image(RED_IMAGE, icc_profile=b"corrupt"), (255, 0, 0)),
    "corrupt EXIF": (encode_image(RED_IMAGE, exif=b"Exif\0\0corrupt"), (255, 0, 0)),
    "corrupt PNG EXIF": (encode_image(RED_IMAGE, "PNG", exif=b"Exif\0\0corrupt"), (255, 0, 0)),
}


@pytest.mark.parametrize(("content", "expected_color"), COLOR_SAMPLES.values(), ids=COLOR_SAMPLES)
async def test_color_is_kept(student_client, content, expected_color):
    image = await upload_and_decode(student_client, content)

    assert image.getpixel((16, 16)) == pytest.approx(expected_color, abs=4)


async def test_color_profile_is_applied(student_client):
    content = encode_image(Image.new("RGB", (8, 8), "blue"), icc_profile=RED_BLUE_SWAP_PROFILE)

    assert (await upload_and_decode(student_client, content)).getpixel((4, 4)) == RED


async def test_color_profile_is_removed(student_client):
    content = encode_image(RED_IMAGE, icc_profile=RED_BLUE_SWAP_PROFILE)

    assert "icc_profile" not in (await upload_and_decode(student_client, content)).info


@pytest.mark.parametrize(
    ("size", "path_suffix", "expected_size"),
    [
        ((4000, 3000), "", (1600, 1200)),
        ((4000, 3000), "/thumbnail", (800, 600)),
        ((1, 5000), "", (1, 1600)),
        ((20, 10), "/thumbnail", (20, 10)),
    ],
)
async def test_long_edge_is_bounded(student_client, size, path_suffix, expected_size):
    content = encode_image(Image.new("RGB", size))

    image = await upload_and_decode(student_client, content, path_suffix)

    assert image.size == expected_size


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge_length", [13_000, 20_000])
async def test_huge_image_is_refused_before_decoding(student_client, edge_length):
    header = encode_image(Image.new("1", (edge_length, edge_length)), "PNG")[:200]

    response = await upload_file(student_client, header)

    assert get_error(response) == (422, "too_many_pixels")
