"""Fixtures for one post and one comment, and a function that reads the feed."""

import pytest

from tests.support.responses import list_items


async def list_posts(client, school_class, **parameters):
    return await list_items(client, "/posts", classId=str(school_class.id), **parameters)


@pytest.fixture
async def post(factory, school_class, student):
    return await factory.create_post(school_class, student)


@pytest.fixture
async def comment(factory, post, classmate):
    return await factory.create_comment(post, classmate)
