"""Values, patches, missions and their releases."""

from dataclasses import dataclass
from datetime import timedelta

from dev.demo_school.people import CLASS_5A, CLASS_5B
from dev.demo_school.school import School
from kindpatch.journey.models import AccentColor, Icon, Mission, Patch, ProofType, Value
from kindpatch.releases.models import Release


@dataclass(frozen=True)
class MissionSample:
    title: str
    points: int
    proof_types: list[ProofType]
    instructions: str


VALUES: list[tuple[str, Icon, AccentColor, str]] = [
    ("Kindness", "heart", "rose", "We notice other people and make their day better."),
    ("Responsibility", "leaf", "mint", "We look after our things, our school and our planet."),
    ("Courage", "flame", "violet", "We try, even when something feels hard."),
    ("Teamwork", "people", "sky", "We can do more together."),
]
# Value, name, icon and the number of approved missions that earns the patch.
PATCHES: list[tuple[str, str, Icon, int]] = [
    ("Kindness", "Kind Heart", "heart", 2),
    ("Kindness", "Sunshine", "sunny", 5),
    ("Responsibility", "Caretaker", "leaf", 3),
    ("Courage", "Brave Voice", "flame", 2),
    ("Teamwork", "Team Player", "people", 2),
]
MISSIONS = {
    "Kindness": [
        MissionSample(
            "Greet someone new",
            10,
            ["text"],
            "Say hello to someone you have never talked to. What did you learn about them?",
        ),
        MissionSample(
            "Help out",
            20,
            ["photo", "text"],
            "Help someone before they ask. Show us or tell us what you did.",
        ),
        MissionSample(
            "Write a thank-you card",
            20,
            ["photo"],
            "Pick someone who helps our school every day. Make a card and take a photo of it.",
        ),
        MissionSample(
            "Share your snack",
            10,
            ["photo", "text"],
            "Bring a little extra and offer it to a friend. Ask about allergies first!",
        ),
        MissionSample(
            "Listen first",
            15,
            ["text"],
            "Let a friend tell a whole story without stopping them. How did it feel?",
        ),
    ],
    "Responsibility": [
        MissionSample(
            "Pack your own bag",
            10,
            ["text"],
            "Pack your school bag by yourself for five days. What helped you remember everything?",
        ),
        MissionSample(
            "Sort the recycling",
            25,
            ["photo", "text", "video"],
            "Sort paper, plastic and glass at home. Show us or tell us what you found.",
        ),
        MissionSample(
            "Keep a promise",
            25,
            ["text"],
            "Make one promise on Monday and keep it all week. What was the hardest part?",
        ),
        MissionSample(
            "Care for a plant",
            20,
            ["photo", "video"],
            "Give a plant water and light for a week, then show us how it is doing.",
        ),
        MissionSample(
            "Tidy a shared space",
            15,
            ["photo"],
            "Find a corner that everyone uses and leave it better than you found it.",
        ),
    ],
    "Courage": [
        MissionSample(
            "Ask a big question",
            30,
            ["text"],
            "Put your hand up and ask about something you do not understand yet. What did you ask?",
        ),
        MissionSample(
            "Speak up for a friend",
            30,
            ["text", "video"],
            "Tell us about a time you stood up for someone. Leave out their name.",
        ),
        MissionSample(
            "Try something new",
            25,
            ["photo", "text", "video"],
            "Try a food, a sport or a hobby for the very first time.",
        ),
    ],
    "Teamwork": [
        MissionSample(
            "Solve it together",
            20,
            ["photo", "text"],
            "Finish a puzzle or a tricky problem with a partner. Who did what?",
        ),
        MissionSample(
            "Teach someone a game",
            25,
            ["video"],
            "Teach the rules of a game you love, then film a little of your first round.",
        ),
        MissionSample(
            "Build a paper bridge",
            40,
            ["photo", "video"],
            "In a team of three, build a bridge from ten sheets of paper. Can it hold a book?",
        ),
    ],
}
# Class, mission, and the opening and due days relative to today. Other missions are unsent.
RELEASES: list[tuple[str, str, int, int | None]] = [
    (CLASS_5A, "Greet someone new", -44, -37),
    (CLASS_5A, "Pack your own bag", -40, -33),
    (CLASS_5A, "Sort the recycling", -33, -26),
    (CLASS_5A, "Ask a big question", -28, -21),
    (CLASS_5A, "Keep a promise", -23, -16),
    (CLASS_5A, "Help out", -16, -9),
    (CLASS_5A, "Care for a plant", -12, 1),
    (CLASS_5A, "Speak up for a friend", -10, -3),
    (CLASS_5A, "Solve it together", -7, 6),
    (CLASS_5A, "Write a thank-you card", -6, 4),
    (CLASS_5A, "Tidy a shared space", -5, 11),
    (CLASS_5A, "Teach someone a game", -4, None),
    (CLASS_5A, "Share your snack", 7, 14),
    (CLASS_5B, "Greet someone new", -20, -13),
    (CLASS_5B, "Help out", -8, 5),
    (CLASS_5B, "Care for a plant", 3, 17),
]


async def create_values(school: School) -> None:
    for order, (name, icon, accent_color, description) in enumerate(VALUES):
        value = Value(
            name=name, description=description, order=order, icon=icon, accent_color=accent_color
        )
        school.values[name] = await school.insert_record(value)
    school.session.add_all(
        Patch(
            value_id=school.values[value_name].id, name=name, icon=icon, rule_missions_approved=rule
        )
        for value_name, name, icon, rule in PATCHES
    )


async def create_releases(school: School, missions: dict[str, Mission]) -> None:
    for class_name, title, opening_day, due_day in RELEASES:
        release = Release(
            mission_id=missions[title].id,
            class_id=school.classes[class_name].id,
            sent_by=school.users["Helena"].id,
            opens_at=school.get_local_midnight(opening_day) + timedelta(hours=8),
        )
        if due_day is not None:
            release.due_at = school.get_local_midnight(due_day + 1) - timedelta(seconds=1)
        school.releases[class_name, title] = await school.insert_record(release)
        if release.opens_at > school.current_time:
            continue
        release.notified_at = release.opens_at
        for student in school.students[class_name]:
            school.add_notification(
                student.id,
                "mission_released",
                release.opens_at,
                sender_id=release.sent_by,
                class_id=release.class_id,
                release_id=release.id,
            )


async def create_journey(school: School) -> None:
    await create_values(school)
    missions = {
        sample.title: await school.insert_record(
            Mission(value_id=school.values[value_name].id, stage_order=stage_order, **vars(sample))
        )
        for value_name, samples in MISSIONS.items()
        for stage_order, sample in enumerate(samples)
    }
    await create_releases(school, missions)
