"""What the students have submitted."""

from dataclasses import dataclass
from datetime import timedelta

from dev.demo_school import scenes
from dev.demo_school.canvas import Scene
from dev.demo_school.people import CLASS_5A, CLASS_5B
from dev.demo_school.rendering import render_photo, render_video
from dev.demo_school.school import Renderer, School
from kindpatch.submissions.models import SubmissionStatus


@dataclass(frozen=True)
class AttemptSample:
    first_name: str
    title: str
    age_hours: float
    status: SubmissionStatus
    text: str
    scene: Scene | None = None
    feedback: str | None = None
    attempt: int = 1
    share_on_mural: bool = False
    render: Renderer = render_photo
    class_name: str = CLASS_5A


# The students whose written proof was approved, by class and mission.
APPROVED_FIRST_NAMES = {
    (CLASS_5A, "Greet someone new"): (
        "Alice Ben Chloe Davi Felix Imani Lena Maya Noor Ravi Theo Zoe"
    ),
    (CLASS_5A, "Pack your own bag"): "Alice Ben Chloe Elif Imani José Maya Ravi Theo",
    (CLASS_5A, "Sort the recycling"): "Alice Ben Chloe Davi Elif Imani Maya Noor Theo",
    (CLASS_5A, "Ask a big question"): "Alice Chloe Felix Imani Lena Maya Noor Ravi Theo Zoe",
    (CLASS_5A, "Keep a promise"): "Alice Ben Chloe Elif Imani Lena Maya Noor Theo",
    (CLASS_5A, "Help out"): "Alice Ben Chloe Elif Felix Imani José Maya Noor Theo Zoe",
    (CLASS_5A, "Speak up for a friend"): "Alice Imani Ravi",
    (CLASS_5A, "Solve it together"): "Chloe Imani Lena",
    (CLASS_5B, "Greet someone new"): "Amara Hugo Ivy Kai Lucía",
    (CLASS_5B, "Help out"): "Amara Ivy Sam",
}
WRITTEN_PROOFS = {
    "Greet someone new": "I said hello to a girl in year 4. She has a pet tortoise called Turbo!",
    "Pack your own bag": "I drew a checklist and stuck it on my door. I forgot nothing all week.",
    "Sort the recycling": "We had eleven bottles and a mountain of cardboard. I rinsed the jars.",
    "Ask a big question": "I asked why the moon changes shape. My tummy felt funny but I did it.",
    "Keep a promise": "I promised to read to my brother every night, even when I was sleepy.",
    "Help out": "I carried our neighbour's shopping up the stairs and she told me a joke.",
    "Speak up for a friend": "Someone was left out of tag, so I said that everybody gets to play.",
    "Solve it together": "We finished a huge puzzle. I did the edges and my partner did the sky.",
}
APPROVAL_FEEDBACK = ["That was really thoughtful.", "Well done!", "I am so proud of you.", None]

CARD_TITLE = "Write a thank-you card"
PLANT_TITLE = "Care for a plant"
SHELF_TITLE = "Tidy a shared space"
RECENT_ATTEMPTS = [
    AttemptSample(
        "Maya",
        PLANT_TITLE,
        75,
        "approved",
        "I named them Pip, Pop and Bean.",
        scenes.draw_plants,
        "They look so happy, Maya!",
    ),
    AttemptSample(
        "Theo",
        PLANT_TITLE,
        3.2,
        "approved",
        "I watered them every day for a week.",
        scenes.draw_plants,
        "Look how tall!",
        share_on_mural=True,
    ),
    AttemptSample(
        "Imani",
        CARD_TITLE,
        52,
        "approved",
        "For our caretaker, who fixes everything.",
        scenes.draw_card,
        "That will make his day.",
        share_on_mural=True,
    ),
    AttemptSample("Alice", CARD_TITLE, 60, "approved", "For the crossing guard.", scenes.draw_card),
    AttemptSample(
        "Maya",
        CARD_TITLE,
        6,
        "redo",
        "For the cook who always smiles.",
        scenes.draw_card,
        "Lovely start! Can you add why you are thankful?",
    ),
    AttemptSample(
        "Chloe",
        CARD_TITLE,
        70,
        "redo",
        "For the librarian.",
        scenes.draw_card,
        "So pretty! Remember to sign your name.",
    ),
    AttemptSample(
        "Davi", "Help out", 260, "redo", "I helped.", feedback="Tell me more! Who did you help?"
    ),
    AttemptSample(
        "Davi", "Help out", 240, "redo", "My cousin.", feedback="Good. What did you do?", attempt=2
    ),
    AttemptSample(
        "Davi",
        "Help out",
        220,
        "redo",
        "Stuff.",
        feedback="Let's talk about this one in class.",
        attempt=3,
    ),
    AttemptSample(
        "Chloe",
        CARD_TITLE,
        27,
        "submitted",
        "For the librarian who finds the best books. I signed it now!",
        scenes.draw_card,
        attempt=2,
        share_on_mural=True,
    ),
    AttemptSample(
        "Ben",
        "Speak up for a friend",
        22,
        "submitted",
        "Some kids laughed at my friend's drawing. I said I liked it, and they stopped.",
    ),
    AttemptSample(
        "Noor",
        CARD_TITLE,
        19,
        "submitted",
        "For our bus driver, who waits when I run.",
        scenes.draw_card,
    ),
    AttemptSample(
        "Ravi",
        "Teach someone a game",
        8,
        "submitted",
        "I taught my sister hot potato.",
        scenes.draw_ball_game,
        share_on_mural=True,
        render=render_video,
    ),
    AttemptSample(
        "Zoe",
        SHELF_TITLE,
        7,
        "submitted",
        "The reading corner, with every book standing up.",
        scenes.draw_bookshelf,
    ),
    AttemptSample(
        "Maya",
        "Solve it together",
        4,
        "submitted",
        "Zoe and I built a bridge. It fell twice, then it worked!",
        scenes.draw_bridge,
    ),
    AttemptSample(
        "Elif",
        CARD_TITLE,
        0.7,
        "submitted",
        "For the nurse. She has the best plasters.",
        scenes.draw_card,
    ),
]


def list_earlier_attempts(school: School) -> list[AttemptSample]:
    attempts = []
    for (class_name, title), first_names in APPROVED_FIRST_NAMES.items():
        opens_at = school.releases[class_name, title].opens_at
        open_hours = (school.current_time - opens_at) / timedelta(hours=1)
        attempts += [
            AttemptSample(
                first_name,
                title,
                open_hours - 26 - index * 7,
                "approved",
                WRITTEN_PROOFS[title],
                feedback=APPROVAL_FEEDBACK[index % len(APPROVAL_FEEDBACK)],
                class_name=class_name,
            )
            for index, first_name in enumerate(first_names.split())
        ]
    return attempts
