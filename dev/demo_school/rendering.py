"""Writes a scene as a JPEG photo or an H.264 video."""

from math import tau
from pathlib import Path

import av
from PIL import Image

from dev.demo_school.canvas import Canvas, Scene

PHOTO_SIZE = (960, 720)
VIDEO_SIZE = (640, 360)
FRAME_RATE = 12
LOOP_FRAME_COUNT = 2 * FRAME_RATE
MIN_LOOP_COUNT = 4


def render_frame(scene: Scene, size: tuple[int, int], variant: int, phase: float) -> Image.Image:
    canvas = Canvas(size, variant, phase)
    scene(canvas)
    return canvas.export_image()


def render_photo(scene: Scene, variant: int, output_path: Path) -> None:
    render_frame(scene, PHOTO_SIZE, variant, phase=0).save(output_path, "JPEG", quality=95)


def render_video(scene: Scene, variant: int, output_path: Path) -> None:
    """`variant` also varies the duration, from 8 to 12 seconds."""
    images = (
        render_frame(scene, VIDEO_SIZE, variant, tau * index / LOOP_FRAME_COUNT)
        for index in range(LOOP_FRAME_COUNT)
    )
    frames = [av.VideoFrame.from_image(image).reformat(format="yuv420p") for image in images]
    with av.open(output_path, "w", "mp4") as container:
        stream = container.add_stream(
            "libx264",
            FRAME_RATE,
            {"preset": "ultrafast", "crf": "20"},
            width=VIDEO_SIZE[0],
            height=VIDEO_SIZE[1],
        )
        for index, frame in enumerate(frames * (MIN_LOOP_COUNT + variant % 3)):
            frame.pts = index
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
