"""The media library."""

from dataclasses import dataclass

from dev.demo_school import scenes
from dev.demo_school.canvas import Scene
from dev.demo_school.rendering import render_video
from dev.demo_school.school import School
from kindpatch.media_items.models import MediaItem, MediaSection


@dataclass(frozen=True)
class LibrarySample:
    section: MediaSection
    value_name: str | None
    title: str
    description: str
    scene: Scene
    is_published: bool = True


LIBRARY_ITEMS = [
    LibrarySample(
        "value",
        "Courage",
        "The first step",
        "A story about trying something new",
        scenes.draw_balloon,
    ),
    LibrarySample(
        "value",
        "Kindness",
        "Why we say thank you",
        "Two small words that go a long way",
        scenes.draw_card,
    ),
    LibrarySample(
        "value",
        "Responsibility",
        "What a seed needs",
        "Water, light and someone who cares",
        scenes.draw_plants,
    ),
    LibrarySample(
        "value",
        "Teamwork",
        "The bridge we built",
        "Two friends and one wide river",
        scenes.draw_bridge,
    ),
    LibrarySample(
        "technical",
        "Responsibility",
        "How to sort recycling",
        "Paper, plastic or glass?",
        scenes.draw_recycling_bins,
    ),
    LibrarySample(
        "technical",
        None,
        "Finding a library book",
        "How the shelves are sorted",
        scenes.draw_bookshelf,
    ),
    LibrarySample(
        "value",
        "Kindness",
        "After the rain",
        "How to cheer up a friend",
        scenes.draw_rainbow,
        is_published=False,
    ),
]


async def create_library(school: School) -> None:
    for index, sample in enumerate(LIBRARY_ITEMS):
        created_at = school.get_past_time(days=2 + 3 * index)
        item = MediaItem(
            section=sample.section,
            value_id=school.values[sample.value_name].id if sample.value_name else None,
            title=sample.title,
            description=sample.description,
            video_key=await school.upload_media(
                school.users["Grace"], sample.scene, render_video, index
            ),
            published_at=created_at if sample.is_published else None,
            created_at=created_at,
        )
        await school.insert_record(item)
