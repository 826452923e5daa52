"""Remuxes a video without re-encoding: index first, rotation kept, metadata dropped."""

from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import InputContainer
from av.stream import Disposition, Stream
from av.video.stream import VideoStream

from kindpatch.core.errors import InvalidInputError
from kindpatch.media.formats import MediaProperties, create_corruption_error
from kindpatch.media.photos import THUMBNAIL_LONG_EDGE, save_thumbnail, scale_size
from kindpatch.media.storage import DISK_FULL_ERRNOS

# The codecs that both Android and iOS play, with their MP4 tags. Apple's players refuse `hev1`.
VIDEO_CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1", "mpeg4": "mp4v"}
AUDIO_CODEC_NAMES = {"aac", "mp3", "ac3", "eac3", "alac", "opus", "flac", "pcm_s16le", "pcm_s16be"}
MAX_FRAME_PIXEL_COUNT = 7680 * 4320
MAX_PACKET_COUNT = 1_000_000
# The poster is the last keyframe before this fraction of the duration, which skips a fade-in.
POSTER_POSITION = 0.1


def open_video(path: Path) -> InputContainer:
    # With format detection, an uploaded playlist could make FFmpeg open other files.
    return av.open(path, "r", format="mp4")


def get_codec_name(stream: Stream) -> str | None:
    return stream.cctx.codec.canonical_name if stream.cctx else None


def create_codec_error() -> InvalidInputError:
    return InvalidInputError(
        "unsupported_codec", "Phones cannot play this video. Save it as H.264 with AAC sound."
    )


def select_video_stream(source: InputContainer) -> VideoStream:
    streams = [
        stream
        for stream in source.streams.video
        if Disposition.attached_pic not in stream.disposition
    ]
    if not streams:
        raise InvalidInputError("no_video_track", "This file has no picture. Choose a video.")
    if get_codec_name(streams[0]) not in VIDEO_CODEC_TAGS:
        raise create_codec_error()
    if streams[0].cctx.width * streams[0].cctx.height > MAX_FRAME_PIXEL_COUNT:
        raise InvalidInputError("too_many_pixels", "A video can be up to 8K")
    return streams[0]


def select_audio_streams(source: InputContainer) -> list[AudioStream]:
    """Return the first playable track, or no track for a silent video."""
    streams = [
        stream for stream in source.streams.audio if get_codec_name(stream) in AUDIO_CODEC_NAMES
    ]
    if source.streams.audio and not streams:
        raise create_codec_error()
    return streams[:1]


def validate_index(stream: Stream, byte_count: int) -> None:
    """Refuse a truncated file, which FFmpeg would copy up to its end without an error."""
    if len(stream.index_entries) > MAX_PACKET_COUNT:
        raise InvalidInputError("video_too_long", "This video is too long. Choose a shorter one.")
    if any(entry.pos + entry.size > byte_count for entry in stream.index_entries):
        raise create_corruption_error("video")


def remux_video(source_path: Path, media_path: Path) -> None:
    """Copy one video and one audio track. Location tags and timed metadata tracks are left out."""
    with (
        open_video(source_path) as source,
        av.open(media_path, "w", "mp4", container_options={"movflags": "+faststart"}) as output,
    ):
        video_stream = select_video_stream(source)
        streams: list[Stream] = [video_stream, *select_audio_streams(source)]
        output_streams = {}
        for stream in streams:
            validate_index(stream, source_path.stat().st_size)
            output_streams[stream.index] = output.add_stream_from_template(stream, opaque=True)
        output.streams.video[0].cctx.codec_tag = VIDEO_CODEC_TAGS[video_stream.cctx.name]
        output.start_encoding()
        for packet in source.demux(*streams):
            # The demuxer ends each stream with an empty packet.
            if packet.size:
                packet.stream = output_streams[packet.stream_index]
                output.mux(packet)


def inspect_video(media_path: Path, thumbnail_path: Path) -> MediaProperties:
    """Read the remuxed file, whose duration comes from its packets and not from the upload."""
    with open_video(media_path) as video:
        if not video.streams.video or not video.duration:
            raise create_corruption_error("video")
        stream = video.streams.video[0]
        # Each decoding thread holds its own frame buffers.
        stream.cctx.thread_count = 1
        video.seek(int(video.duration * POSTER_POSITION))
        frame = next(video.decode(stream), None)
        if frame is None:
            raise create_corruption_error("video")
        width = max(1, round(frame.width * float(stream.sample_aspect_ratio or 1)))
        height = frame.height
        poster_width, poster_height = scale_size((width, height), THUMBNAIL_LONG_EDGE)
        poster = frame.to_image(
            width=poster_width, height=poster_height, interpolation="AREA", threads=1
        )
        save_thumbnail(poster.rotate(frame.rotation, expand=True), thumbnail_path)
        if frame.rotation % 180 == 90:
            width, height = height, width
        duration_sec = max(1, round(video.duration / av.time_base))
    return MediaProperties("video", "video/mp4", width, height, duration_sec)


def process_video(source_path: Path, media_path: Path, thumbnail_path: Path) -> MediaProperties:
    try:
        remux_video(source_path, media_path)
        return inspect_video(media_path, thumbnail_path)
    except (av.FFmpegError, ValueError) as error:
        if isinstance(error, OSError) and error.errno in DISK_FULL_ERRNOS:
            raise
        raise create_corruption_error("video") from error
