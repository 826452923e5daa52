"""Posts with their likes and comments, a share and an open report."""

from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import select

from dev.demo_school import scenes
from dev.demo_school.canvas import Scene
from dev.demo_school.people import ARCHIVED_CLASS, CLASS_5A, CLASS_5B
from dev.demo_school.rendering import render_photo, render_video
from dev.demo_school.school import Renderer, School
from kindpatch.content_reports.models import ContentReport
from kindpatch.mural.models import Comment, Like, Post

COMMENT_INTERVAL = timedelta(minutes=3)


@dataclass(frozen=True)
class PostSample:
    first_name: str
    age_hours: float
    text: str
    like_count: int
    # The first name of each comment's author, and its text.
    comments: dict[str, str] = field(default_factory=dict)
    scene: Scene | None = None
    render: Renderer = render_photo
    class_name: str = CLASS_5A


PINNED_POST = PostSample(
    "Helena",
    120,
    "Our garden picnic is next Friday! Bring a hat, a water bottle and a snack to share.",
    12,
    {"Zoe": "Can we bring a blanket?", "Helena": "Yes please, Zoe!"},
)
SHARED_POST = PostSample(
    "Helena",
    30,
    "Look at our new recycling corner. Blue is for paper, orange for plastic and red for glass.",
    10,
    {"Felix": "The bins have faces 😄"},
    scenes.draw_recycling_bins,
)
REPORTED_POST = PostSample(
    "Felix", 47, "Party at my house on Saturday! I live at 12 Maple Lane, my number is 555 0199.", 1
)
POSTS = [
    PostSample(
        "Helena",
        0.2,
        "Our bean sprouts made it through the weekend. Bring an empty jar tomorrow!",
        13,
        {
            "Alice": "Mine has two leaves already!",
            "Maya": "I can bring a spare jar for someone.",
            "Ben": "Yes please, Maya 🙏",
        },
    ),
    PostSample(
        "Maya",
        2.5,
        "I painted this after the rain on Sunday 🌈",
        9,
        {"Chloe": "The clouds are so cute!"},
        scenes.draw_rainbow,
    ),
    PostSample(
        "Helena",
        9,
        "Today's team game: 42 catches without a single drop. A new class record!",
        11,
        {"Ravi": "Next time we get 50!", "Imani": "Best lesson ever"},
        scenes.draw_ball_game,
        render_video,
    ),
    PostSample(
        "Noor",
        25,
        "Thank you to whoever found my scarf and hung it on my peg. You made my day 💛",
        8,
        {"Theo": "It was under the bench!"},
    ),
    PostSample(
        "Grace",
        74,
        "Kindness Week starts soon! Every class will add paper hearts to the big tree in the hall."
        "\n\nEach heart tells about one kind thing that you saw somebody else do. It can be "
        "tiny, like holding a door, or big, like helping a new friend all week."
        "\n\nYour teacher has the hearts and the pens. Let's see if we can cover every branch "
        "before Friday. Families are welcome to come and read them after school.",
        12,
        scene=scenes.draw_friends,
    ),
    PostSample(
        "Lena",
        98,
        "Does anyone know a good book about space? I finished all of mine.",
        4,
        {"José": "I have one about Mars. I will bring it!"},
    ),
    PostSample(
        "Omar",
        3,
        "Good morning, 5B! Our class library is open. Borrow one book at a time.",
        5,
        {"Ivy": "I want the dragon one!"},
        scenes.draw_bookshelf,
        class_name=CLASS_5B,
    ),
    PostSample(
        "Kai", 21, "I scored my first goal today and everyone cheered ⚽", 4, class_name=CLASS_5B
    ),
    PostSample(
        "Omar", 4500, "What a year, 4A. Have a wonderful holiday!", 3, class_name=ARCHIVED_CLASS
    ),
]
SUBMISSION_CARD_COMMENTS = {"Maya": "Wow, that is so good!", "Noor": "Well done 👏"}


async def add_reactions(
    school: School, post: Post, class_name: str, like_count: int, comments: dict[str, str]
) -> None:
    school.session.add_all(
        Like(post_id=post.id, user_id=student.id)
        for student in school.students[class_name][:like_count]
    )
    for index, (first_name, text) in enumerate(comments.items(), start=1):
        comment = Comment(
            post_id=post.id,
            author_id=school.users[first_name].id,
            text=text,
            created_at=post.created_at + index * COMMENT_INTERVAL,
        )
        await school.insert_record(comment)
        if comment.author_id != post.author_id:
            school.add_notification(
                post.author_id,
                "comment_added",
                comment.created_at,
                sender_id=comment.author_id,
                class_id=post.class_id,
                post_id=post.id,
                comment_id=comment.id,
            )


async def create_post(school: School, sample: PostSample) -> Post:
    author = school.users[sample.first_name]
    post = Post(
        class_id=school.classes[sample.class_name].id,
        author_id=author.id,
        text=sample.text,
        created_at=school.get_past_time(hours=sample.age_hours),
    )
    if sample.scene:
        post.media_key = await school.upload_media(author, sample.scene, sample.render)
    await school.insert_record(post)
    await add_reactions(school, post, sample.class_name, sample.like_count, sample.comments)
    return post


async def create_report(school: School, post: Post) -> None:
    report = ContentReport(
        class_id=post.class_id,
        content_type="post",
        post_id=post.id,
        reporter_id=school.users["Alice"].id,
        author_id=post.author_id,
        reason="private_information",
        text=post.text,
        created_at=school.get_past_time(hours=5),
    )
    await school.insert_record(report)
    for first_name in ("Helena", "Grace"):
        school.add_notification(
            school.users[first_name].id,
            "content_reported",
            report.created_at,
            sender_id=report.reporter_id,
            report_id=report.id,
            class_id=post.class_id,
        )


async def create_mural(school: School) -> None:
    for card in await school.session.scalars(select(Post).where(Post.kind == "submission")):
        await add_reactions(school, card, CLASS_5A, 8, SUBMISSION_CARD_COMMENTS)
    for sample in POSTS:
        await create_post(school, sample)
    pinned_post = await create_post(school, PINNED_POST)
    pinned_post.pinned_at = pinned_post.created_at
    source_post = await create_post(school, SHARED_POST)
    share = Post(
        class_id=school.classes[CLASS_5B].id,
        author_id=source_post.author_id,
        shared_from_post_id=source_post.id,
        created_at=source_post.created_at + timedelta(hours=1),
    )
    await school.insert_record(share)
    await create_report(school, await create_post(school, REPORTED_POST))
