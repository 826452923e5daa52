"""The rules that the database enforces itself, whatever a service writes."""

import pytest
from sqlalchemy.exc import IntegrityError


async def test_email_is_unique(factory, student):
    with pytest.raises(IntegrityError, match="uq_users_email"):
        await factory.create_user("teacher", email=student.email)


@pytest.mark.parametrize("email", ["Ana@school.example", " ana@school.example"])
async def test_email_is_stored_trimmed_and_in_lower_case(factory, email):
    with pytest.raises(IntegrityError, match="ck_users_email_normalized"):
        await factory.create_user("teacher", email=email)


@pytest.mark.parametrize("status", ["submitted", "approved"])
async def test_student_has_one_pending_or_approved_attempt_per_mission(
    factory, submission, other_release, student, status
):
    with pytest.raises(IntegrityError, match="uq_submissions_pending_or_approved"):
        await factory.create_submission(other_release, student, attempt=2, status=status)


async def test_fourth_attempt_is_refused(factory, release, student):
    with pytest.raises(IntegrityError, match="ck_submissions_attempt"):
        await factory.create_submission(release, student, attempt=4)
