"""Three weeks of lessons."""

from dataclasses import dataclass
from datetime import timedelta

from dev.demo_school import scenes
from dev.demo_school.canvas import Scene
from dev.demo_school.people import CLASS_5A, CLASS_5B
from dev.demo_school.rendering import render_video
from dev.demo_school.school import School
from kindpatch.lessons.models import Lesson, LessonVideo


@dataclass(frozen=True)
class LessonSample:
    # Days after the Monday of the current week.
    day_offset: int
    title: str
    value_name: str | None
    objectives: list[str]
    steps: list[str]
    video_scenes: tuple[Scene, ...] = ()


LESSONS = [
    LessonSample(
        -7,
        "Our class promises",
        None,
        ["Agree on five promises for the term"],
        ["Collect ideas in pairs.", "Vote with stickers.", "Sign the poster together."],
    ),
    LessonSample(
        -4,
        "Where does rubbish go?",
        "Responsibility",
        ["Sort everyday waste", "Name one way to make less of it"],
        [
            "Empty a bag of clean packaging onto a mat.",
            "Sort it in teams against the clock.",
            "Choose one thing to reuse this week.",
        ],
    ),
    LessonSample(
        0,
        "What makes a good friend?",
        "Kindness",
        ["Name three things that good friends do", "Practise inviting someone into a game"],
        [
            "Sit in a circle and share a time when a friend helped you.",
            "Watch the first video and list what the friends do.",
            "Play the passing game from the second video in pairs.",
            "Finish with one kind word for your partner.",
        ],
        (scenes.draw_friends, scenes.draw_ball_game),
    ),
    LessonSample(
        2,
        "Our class garden",
        "Responsibility",
        ["Explain what a seed needs to grow", "Share a daily job fairly"],
        [
            "Look at the bean sprouts and measure them.",
            "Move each sprout into its own jar.",
            "Draw up a watering rota.",
        ],
    ),
    LessonSample(
        4,
        "The gratitude circle",
        "Kindness",
        ["Say thank you and give a reason"],
        [
            "Pass a ball of wool to someone you want to thank.",
            "Look at the web that the class has made.",
            "Start the thank-you cards.",
        ],
    ),
    LessonSample(
        7,
        "Mistakes help us learn",
        "Courage",
        ["Talk about a mistake without shame", "Turn “I can't” into “I can't yet”"],
        [
            "Tell the class about a mistake of your own.",
            "Turn a scribble into a picture.",
            "Write one thing to try again.",
        ],
    ),
    LessonSample(
        9,
        "Build a bridge together",
        "Teamwork",
        ["Give everyone a job", "Improve a design after a test"],
        [
            "Make teams of three.",
            "Build for twenty minutes with paper and tape.",
            "Test with books, then change one thing.",
        ],
    ),
    LessonSample(
        11,
        "Standing up, kindly",
        "Courage",
        ["Know three safe ways to help someone"],
        [
            "Act out a playground scene.",
            "Freeze it and try different endings.",
            "List the adults who can help.",
        ],
    ),
]
# The time of day at which each class has its lessons.
START_TIMES = {CLASS_5A: timedelta(hours=9), CLASS_5B: timedelta(hours=10, minutes=15)}


async def create_lessons(school: School) -> None:
    weekday = school.current_time.astimezone().weekday()
    for sample in LESSONS:
        video_keys = [
            await school.upload_media(school.users["Grace"], scene, render_video, variant=2)
            for scene in sample.video_scenes
        ]
        for class_name, start_time in START_TIMES.items():
            lesson = Lesson(
                class_id=school.classes[class_name].id,
                value_id=school.values[sample.value_name].id if sample.value_name else None,
                starts_at=school.get_local_midnight(sample.day_offset - weekday) + start_time,
                duration_min=50,
                title=sample.title,
                objectives="\n".join(sample.objectives),
                steps="\n".join(sample.steps),
            )
            await school.insert_record(lesson)
            school.session.add_all(
                LessonVideo(lesson_id=lesson.id, position=position, media_key=key)
                for position, key in enumerate(video_keys)
            )
