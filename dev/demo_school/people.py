"""Classes, accounts and invites."""

import json
from pathlib import Path

from dev.demo_school.scenes import draw_portrait
from dev.demo_school.school import School
from kindpatch.auth.passwords import hash_password
from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.core.codes import generate_code
from kindpatch.invites.enrollment import INVITE_LIFETIME
from kindpatch.invites.models import Invite
from kindpatch.users.models import Role, User

TEST_LOGINS = json.loads((Path(__file__).parents[1] / "testLogins.json").read_text())

CLASS_5A = "Class 5A"
CLASS_5B = "Class 5B"
ARCHIVED_CLASS = "Class 4A"

# The teachers of each class, then its students.
MEMBER_NAMES = {
    CLASS_5A: (
        ["Helena Rocha"],
        [
            "Alice Barros", "Ben Novak", "Chloe Sato", "Davi Alves", "Elif Demir", "Felix Wagner",
            "Imani Kariuki", "José Peña", "Lena Kowalski", "Maya Okafor", "Noor Haddad",
            "Ravi Menon", "Theo Lima", "Zoe Park",
        ],
    ),
    CLASS_5B: (
        ["Helena Rocha", "Omar Aziz"],
        ["Amara Diallo", "Hugo Martin", "Ivy Chen", "Kai Nakamura", "Lucía Torres", "Sam Reid"],
    ),
    ARCHIVED_CLASS: (["Omar Aziz"], ["Alice Barros", "Ben Novak", "Chloe Sato"]),
}  # fmt: skip
PHONE_NUMBERS = {"Maya": "555 0142", "Helena": "555 0117", "Grace": "555 0100"}
FIRST_NAMES_WITH_PHOTO = ["Imani", "Felix", "Noor", "Ravi"]
# Name, role, class and age in days.
INVITES: list[tuple[str, Role, str, int]] = [
    ("Olivia Brandt", "student", CLASS_5A, 1),
    ("Mateo Silva", "student", CLASS_5A, 2),
    ("Yara Nasser", "student", CLASS_5B, 4),
    ("Paul Fischer", "teacher", CLASS_5B, 6),
]


def get_email(name: str) -> str:
    first_name = name.split()[0].lower().translate(str.maketrans("éí", "ei"))
    return f"{first_name}@school.example"


async def get_or_create_user(school: School, name: str, role: Role) -> User:
    first_name = name.split()[0]
    if first_name not in school.users:
        user = User(
            name=name,
            role=role,
            email=get_email(name),
            phone=PHONE_NUMBERS.get(first_name),
            created_at=school.get_past_time(days=200),
        )
        school.users[first_name] = await school.insert_record(user)
    return school.users[first_name]


async def create_test_logins(school: School) -> None:
    """Only these accounts have a password."""
    passwords = {login["password"] for login in TEST_LOGINS}
    password_hashes = {password: await hash_password(password) for password in passwords}
    for login in TEST_LOGINS:
        user = await get_or_create_user(school, login["name"], login["role"])
        user.email = login["email"]
        user.password_hash = password_hashes[login["password"]]


async def create_people(school: School) -> None:
    await create_test_logins(school)
    season = "Spring" if school.current_time.month <= 7 else "Autumn"
    for class_name, (teacher_names, student_names) in MEMBER_NAMES.items():
        is_archived = class_name == ARCHIVED_CLASS
        term = (
            f"{season} {school.current_time.year - 1 if is_archived else school.current_time.year}"
        )
        school_class = SchoolClass(name=class_name, term=term, archived=is_archived)
        school.classes[class_name] = await school.insert_record(school_class)
        teachers = [await get_or_create_user(school, name, "teacher") for name in teacher_names]
        students = [await get_or_create_user(school, name, "student") for name in student_names]
        school.students[class_name] = students
        school.session.add_all(
            ClassMember(class_id=school_class.id, user_id=user.id) for user in teachers + students
        )
    for variant, first_name in enumerate(FIRST_NAMES_WITH_PHOTO):
        user = school.users[first_name]
        user.photo_key = await school.upload_media(user, draw_portrait, variant=variant)


async def create_invites(school: School) -> None:
    for name, role, class_name, age_days in INVITES:
        created_at = school.get_past_time(days=age_days)
        invite = Invite(
            name=name,
            email=get_email(name),
            role=role,
            class_id=school.classes[class_name].id,
            code=generate_code(),
            created_at=created_at,
            expires_at=created_at + INVITE_LIFETIME,
        )
        await school.insert_record(invite)
