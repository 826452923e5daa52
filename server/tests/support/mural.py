"""Requests and fixtures for the mural."""

import pytest

from tests.support.responses import list_items


async def list_posts(client, school_class, **parameters):
    return await list_items(client, "/posts", classId=str(school_class.id), **parameters)


async def send_comment(client, post):
    response = await client.post(f"/posts/{post.id}/comments", json={"text": "Wow"})
    return response.raise_for_status().json()


@pytest.fixture
async def post(factory, school_class, student):
    return await factory.create_post(school_class, student)


@pytest.fixture
async def comment(factory, post, classmate):
    return await factory.create_comment(post, classmate)
