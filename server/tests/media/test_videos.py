from io import BytesIO

import av
import pytest

from kindpatch.media import videos
from tests.media.samples import (
    encode_video,
    read_fixture,
    upload_and_decode,
    upload_and_download,
    upload_file,
)
from tests.support.responses import get_error


async def test_index_is_moved_before_the_data(student_client):
    content = read_fixture("moov-last-with-gps.mp4")

    stored = await upload_and_download(student_client, content)

    assert content.index(b"moov") > content.index(b"mdat")
    assert stored.index(b"moov") < stored.index(b"mdat")


async def test_every_audio_and_video_packet_is_kept(student_client):
    content = read_fixture("moov-last-with-gps.mp4")

    stored = await upload_and_download(student_client, content)

    with av.open(BytesIO(content)) as source, av.open(BytesIO(stored)) as video:
        assert [stream.type for stream in video.streams] == ["video", "audio"]
        assert sorted(map(bytes, video.demux())) == sorted(map(bytes, source.demux()))


async def test_location_is_removed(student_client):
    content = read_fixture("moov-last-with-gps.mp4")

    stored = await upload_and_download(student_client, content)

    with av.open(BytesIO(content)) as source, av.open(BytesIO(stored)) as video:
        assert "location" in source.metadata
        assert not [name for name in video.metadata if "location" in name]


async def test_track_metadata_is_removed(student_client):
    content = encode_video(metadata={"title": "Elm Street", "handler_name": "Elm Street"})

    stored = await upload_and_download(student_client, content)

    assert b"Elm Street" in content
    assert b"Elm Street" not in stored


async def test_portrait_video_reports_upright_size(student_client):
    media = (await upload_file(student_client, read_fixture("portrait-hevc.mov"))).json()

    assert (media["mediaType"], media["width"], media["height"]) == ("video", 180, 320)


async def test_portrait_video_has_upright_thumbnail(student_client):
    content = read_fixture("portrait-hevc.mov")
    with av.open(BytesIO(content)) as source:
        frame = next(source.decode(video=0))
        expected = frame.to_image().rotate(frame.rotation, expand=True)

    thumbnail = await upload_and_decode(student_client, content, "/thumbnail")

    assert thumbnail.size == (180, 320)
    assert thumbnail.getpixel((20, 20)) == pytest.approx(expected.getpixel((20, 20)), abs=25)


async def test_rotation_is_kept(student_client):
    content = read_fixture("portrait-hevc.mov")

    stored = await upload_and_download(student_client, content)

    with av.open(BytesIO(content)) as source, av.open(BytesIO(stored)) as video:
        assert next(video.decode(video=0)).rotation == next(source.decode(video=0)).rotation != 0


async def test_hevc_is_stored_with_the_hvc1_tag(student_client):
    stored = await upload_and_download(student_client, read_fixture("portrait-hevc.mov"))

    with av.open(BytesIO(stored)) as video:
        assert video.streams.video[0].cctx.codec_tag == "hvc1"


@pytest.mark.parametrize("duration_sec", [180, 181])
async def test_duration_is_reported(student_client, duration_sec):
    response = await upload_file(student_client, read_fixture(f"duration-{duration_sec}s.mp4"))

    assert response.json()["durationSec"] == duration_sec


@pytest.mark.parametrize(("frame_count", "expected_seconds"), [(2, 1), (24, 2), (26, 3)])
async def test_duration_is_rounded_to_whole_seconds(student_client, frame_count, expected_seconds):
    response = await upload_file(student_client, encode_video(frame_count=frame_count))

    assert response.json()["durationSec"] == expected_seconds


@pytest.mark.parametrize("container_format", ["mp4", "mov", "3gp", "ismv"])
@pytest.mark.parametrize("codec_name", ["libx264", "mpeg4"])
async def test_container_variants_are_accepted(student_client, codec_name, container_format):
    response = await upload_file(student_client, encode_video(codec_name, container_format))

    assert (response.json()["width"], response.json()["durationSec"]) == (64, 2)


async def test_truncated_video_with_intact_index_is_refused(student_client):
    stored = await upload_and_download(student_client, read_fixture("moov-last-with-gps.mp4"))

    response = await upload_file(student_client, stored[:-2000])

    assert get_error(response) == (422, "corrupt_file")


async def test_undecodable_video_is_refused(student_client):
    stored = await upload_and_download(student_client, encode_video())
    data_offset = stored.index(b"mdat") + 4

    response = await upload_file(student_client, stored[:data_offset].ljust(len(stored), b"\0"))

    assert get_error(response) == (422, "corrupt_file")


@pytest.mark.parametrize(
    ("limit_name", "expected_code"),
    [("MAX_FRAME_PIXEL_COUNT", "too_many_pixels"), ("MAX_PACKET_COUNT", "video_too_long")],
)
async def test_video_past_a_limit_is_refused(
    student_client, monkeypatch, limit_name, expected_code
):
    monkeypatch.setattr(videos, limit_name, 10)

    response = await upload_file(student_client, encode_video())

    assert get_error(response) == (422, expected_code)
