"""Requests and set-up steps that the release, submission and roster tests share."""

from datetime import timedelta

from sqlalchemy import delete

from kindpatch.classes.models import ClassMember
from kindpatch.core.models import get_current_time


def get_relative_time(**offset):
    return get_current_time() + timedelta(**offset)


async def post_submission(client, release, headers=None, **fields):
    body = {"releaseId": str(release.id), "text": "Done", **fields}
    return await client.post("/submissions", json=body, headers=headers)


async def post_review(client, submission_id, outcome="approve", feedback=None, headers=None):
    body = {"outcome": outcome, "feedback": feedback}
    return await client.post(f"/submissions/{submission_id}/review", json=body, headers=headers)


async def get_profile(client):
    return (await client.get("/me")).raise_for_status().json()


async def add_member(factory, school_class, user):
    await factory.save_record(ClassMember(class_id=school_class.id, user_id=user.id))


async def remove_memberships(database, user):
    async with database.begin_transaction() as session:
        await session.execute(delete(ClassMember).where(ClassMember.user_id == user.id))


async def mute_student(factory, student):
    [membership] = await factory.list_records(ClassMember, ClassMember.user_id == student.id)
    await factory.save_record(membership, muted=True)
