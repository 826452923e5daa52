import tracemalloc

from kindpatch.privacy.archive import stream_archive


def test_64_megabyte_file_streams_in_under_10_megabytes_of_memory(tmp_path):
    path = tmp_path / "video.mp4"
    path.write_bytes(bytes(64 * 2**20))

    tracemalloc.start()
    byte_count = sum(map(len, stream_archive({}, {"video.mp4": path})))
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert byte_count > 64 * 2**20
    assert peak_byte_count < 10 * 2**20
