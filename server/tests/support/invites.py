"""Fixtures for invites."""

from datetime import timedelta
from uuid import uuid4

import pytest

from kindpatch.core.codes import generate_code
from kindpatch.core.models import get_current_time
from kindpatch.invites.models import Invite


@pytest.fixture
def create_invite(factory):
    """Return a function that stores an open student invite. Keywords override any column."""

    async def create(school_class, **overrides):
        invite = Invite(
            email=f"{uuid4().hex}@school.example",
            name="Ana Reis",
            role="student",
            class_id=school_class.id,
            code=generate_code(),
            expires_at=get_current_time() + timedelta(days=14),
        )
        return await factory.save_record(invite, **overrides)

    return create


@pytest.fixture
async def invite(create_invite, school_class):
    return await create_invite(school_class)
