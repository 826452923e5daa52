import pytest
from PIL import Image

from tests.media.samples import (
    encode_image,
    encode_video,
    list_files,
    read_fixture,
    upload_file,
)
from tests.support.responses import get_error

REFUSED_FILES = {
    "HEIC": (read_fixture("heic-content.jpg"), "unsupported_format"),
    "GIF": (encode_image(Image.new("P", (8, 8)), "GIF"), "unsupported_format"),
    "playlist": (b"#EXTM3U\n#EXTINF:1,\nsegment.ts\n#EXT-X-ENDLIST\n", "unsupported_format"),
    "one byte": (b"a", "unsupported_format"),
    "empty": (read_fixture("empty.jpg"), "empty_file"),
    "truncated JPEG": (read_fixture("truncated.jpg"), "corrupt_file"),
    "truncated PNG": (read_fixture("transparent.png")[:2000], "corrupt_file"),
    "truncated MP4": (read_fixture("moov-last-with-gps.mp4")[:9000], "corrupt_file"),
    "audio": (read_fixture("audio-only.mp4"), "no_video_track"),
    "MPEG-2": (encode_video("mpeg2video", "mov"), "unsupported_codec"),
}


@pytest.mark.parametrize(("content", "expected_code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
async def test_refused_file_leaves_nothing(student_client, media_directory, content, expected_code):
    response = await upload_file(student_client, content)

    assert get_error(response) == (422, expected_code)
    assert list_files(media_directory) == []


async def test_heic_refusal_names_the_accepted_formats(student_client):
    response = await upload_file(student_client, read_fixture("heic-content.jpg"))

    assert "Photos must be JPEG or PNG" in response.json()["message"]
