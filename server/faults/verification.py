"""Compares the database and the media directory with the acknowledged writes."""

from collections import Counter
from collections.abc import Mapping

import psycopg
from PIL import Image

from kindpatch.media.storage import get_media_path, get_thumbnail_path
from kindpatch.settings import Settings

# An approval counts once only if it has exactly one mural card and one notification.
SELECT_STORED_TEXTS = {
    "post": "SELECT text FROM posts WHERE media_key IS NULL",
    "comment": "SELECT text FROM comments",
    "photo": "SELECT text FROM posts WHERE media_key IS NOT NULL",
    "approval": """
        SELECT submissions.text FROM submissions
        JOIN posts ON posts.submission_id = submissions.id
        JOIN notifications ON notifications.submission_id = submissions.id
        WHERE status = 'approved' AND notifications.kind = 'submission_approved'
    """,
}


def count_defects(
    settings: Settings, acknowledged_texts: Mapping[str, list[str]]
) -> dict[str, int]:
    defect_counts = {"lost writes": 0, "duplicated writes": 0, "missing or corrupt files": 0}
    with psycopg.connect(settings.database_url) as connection:
        for kind, statement in SELECT_STORED_TEXTS.items():
            row_counts = Counter(text for (text,) in connection.execute(statement))
            for text in acknowledged_texts[kind]:
                defect_counts["lost writes"] += row_counts[text] == 0
                defect_counts["duplicated writes"] += row_counts[text] > 1
        media_keys = [key for (key,) in connection.execute("SELECT key FROM media_files")]
    for key in media_keys:
        for get_path in (get_media_path, get_thumbnail_path):
            try:
                with Image.open(get_path(settings.media_directory, key)) as image:
                    image.load()
            except OSError:
                defect_counts["missing or corrupt files"] += 1
    return defect_counts
