"""Creates committed records with valid defaults. Keyword arguments override any column."""

from datetime import timedelta
from typing import Any, TypeVar
from uuid import uuid4

from sqlalchemy import ColumnElement, delete, select

from kindpatch.auth.passwords import PASSWORD_CONTEXT
from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.content_reports.models import ContentReport
from kindpatch.core.codes import generate_code
from kindpatch.core.database import Database
from kindpatch.core.models import Base, apply_changes, get_current_time
from kindpatch.invites.models import Invite
from kindpatch.journey.models import Mission, Patch, Value
from kindpatch.lessons.models import Lesson
from kindpatch.media.models import MediaFile
from kindpatch.media_items.models import MediaItem
from kindpatch.mural.models import Comment, Post
from kindpatch.releases.models import Release
from kindpatch.submissions.models import Submission
from kindpatch.users.models import Role, User

PASSWORD = "correct horse"

RecordT = TypeVar("RecordT", bound=Base)


class Factory:
    def __init__(self, database: Database) -> None:
        self.database = database

    async def save_record(self, record: RecordT, **changes: Any) -> RecordT:
        """Insert or update `record` with `changes` applied."""
        apply_changes(record, changes)
        async with self.database.begin_transaction() as session:
            session.add(record)
        return record

    async def list_records(
        self, model: type[RecordT], *conditions: ColumnElement[bool]
    ) -> list[RecordT]:
        async with self.database.open_read_session() as session:
            return list(await session.scalars(select(model).where(*conditions)))

    async def create_class(self, **overrides: Any) -> SchoolClass:
        return await self.save_record(SchoolClass(name="Class 5A", term="Spring"), **overrides)

    async def create_user(self, role: Role, *classes: SchoolClass, **overrides: Any) -> User:
        user = User(
            role=role,
            name=f"Test {role}",
            email=f"{uuid4().hex}@school.example",
            password_hash=PASSWORD_CONTEXT.hash(PASSWORD),
        )
        await self.save_record(user, **overrides)
        for school_class in classes:
            await self.add_member(school_class, user)
        return user

    async def add_member(self, school_class: SchoolClass, user: User) -> None:
        await self.save_record(ClassMember(class_id=school_class.id, user_id=user.id))

    async def remove_memberships(self, user: User) -> None:
        async with self.database.begin_transaction() as session:
            await session.execute(delete(ClassMember).where(ClassMember.user_id == user.id))

    async def mute_student(self, student: User) -> None:
        [membership] = await self.list_records(ClassMember, ClassMember.user_id == student.id)
        await self.save_record(membership, muted=True)

    async def create_invite(self, school_class: SchoolClass, **overrides: Any) -> Invite:
        invite = Invite(
            email=f"{uuid4().hex}@school.example",
            name="Ana Reis",
            role="student",
            class_id=school_class.id,
            code=generate_code(),
            expires_at=get_current_time() + timedelta(days=14),
        )
        return await self.save_record(invite, **overrides)

    async def create_value(self, **overrides: Any) -> Value:
        value = Value(name="Kindness", description="", order=0, icon="heart", accent_color="rose")
        return await self.save_record(value, **overrides)

    async def create_mission(self, value: Value, **overrides: Any) -> Mission:
        mission = Mission(
            value_id=value.id,
            title="Write a card",
            instructions="Thank someone.",
            points=20,
            proof_types=["text"],
            stage_order=0,
        )
        return await self.save_record(mission, **overrides)

    async def create_patch(self, value: Value, **overrides: Any) -> Patch:
        patch = Patch(value_id=value.id, name="Kind Heart", icon="heart", rule_missions_approved=1)
        return await self.save_record(patch, **overrides)

    async def create_release(
        self, mission: Mission, school_class: SchoolClass, teacher: User, **overrides: Any
    ) -> Release:
        opens_at = get_current_time() - timedelta(days=7)
        release = Release(
            mission_id=mission.id,
            class_id=school_class.id,
            sent_by=teacher.id,
            opens_at=opens_at,
            notified_at=opens_at,
        )
        return await self.save_record(release, **overrides)

    async def create_submission(
        self, release: Release, student: User, **overrides: Any
    ) -> Submission:
        submission = Submission(
            release_id=release.id,
            mission_id=release.mission_id,
            class_id=release.class_id,
            student_id=student.id,
            attempt=1,
            text="Done",
            share_on_mural=False,
            status="submitted",
            queued_at=get_current_time(),
        )
        return await self.save_record(submission, **overrides)

    async def create_post(self, school_class: SchoolClass, author: User, **overrides: Any) -> Post:
        post = Post(class_id=school_class.id, author_id=author.id, text="Hello")
        return await self.save_record(post, **overrides)

    async def create_comment(self, post: Post, author: User, **overrides: Any) -> Comment:
        comment = Comment(post_id=post.id, author_id=author.id, text="Nice")
        return await self.save_record(comment, **overrides)

    async def create_report(self, post: Post, reporter: User, **overrides: Any) -> ContentReport:
        report = ContentReport(
            class_id=post.class_id,
            content_type="post",
            post_id=post.id,
            reporter_id=reporter.id,
            author_id=post.author_id,
            reason="unkind",
            text=post.text,
            media_key=post.media_key,
        )
        return await self.save_record(report, **overrides)

    async def create_photo(self, owner: User, **overrides: Any) -> MediaFile:
        """Create the row only. Upload through `POST /media` when a test needs the file."""
        media_file = MediaFile(
            owner_id=owner.id,
            media_type="photo",
            content_type="image/jpeg",
            byte_count=1000,
            width=400,
            height=300,
        )
        return await self.save_record(media_file, **overrides)

    async def create_video(self, owner: User, **overrides: Any) -> MediaFile:
        defaults = {"media_type": "video", "content_type": "video/mp4", "duration_sec": 10}
        return await self.create_photo(owner, **(defaults | overrides))

    async def create_lesson(self, school_class: SchoolClass, **overrides: Any) -> Lesson:
        lesson = Lesson(
            class_id=school_class.id,
            starts_at=get_current_time(),
            duration_min=50,
            title="Friendship",
            objectives="Listen",
            steps="Sit in a circle",
        )
        return await self.save_record(lesson, **overrides)

    async def create_media_item(self, video: MediaFile, **overrides: Any) -> MediaItem:
        media_item = MediaItem(
            section="value",
            title="The first step",
            description="",
            video_key=video.key,
            published_at=get_current_time(),
        )
        return await self.save_record(media_item, **overrides)
