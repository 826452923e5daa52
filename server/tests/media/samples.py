"""Sample files, and helpers that upload them."""

from io import BytesIO
from pathlib import Path

import av
from PIL import Image

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


def read_fixture(name):
    return (FIXTURE_DIRECTORY / name).read_bytes()


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_video(codec_name="libx264", container_format="mp4", frame_count=20, metadata=None):
    """The video is 64 by 48 pixels, at 10 frames a second."""
    size = (64, 48)
    buffer = BytesIO()
    with av.open(buffer, "w", container_format) as container:
        stream = container.add_stream(codec_name, rate=10, width=size[0], height=size[1])
        stream.metadata.update(metadata or {})
        for _ in range(frame_count):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", size, "red"))))
        container.mux(stream.encode())
    return buffer.getvalue()


PHOTO = encode_image(Image.new("RGB", (40, 30), "red"))


async def upload_file(client, content=PHOTO):
    """The name and the declared type are always those of a JPEG: only the content may matter."""
    return await client.post("/media", files={"file": ("upload.jpg", content, "image/jpeg")})


async def upload_and_download(client, content, path_suffix=""):
    media = (await upload_file(client, content)).raise_for_status().json()
    response = await client.get(f"/media/{media['mediaKey']}{path_suffix}")
    return response.raise_for_status().content


async def upload_and_decode(client, content, path_suffix=""):
    return Image.open(BytesIO(await upload_and_download(client, content, path_suffix)))


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
