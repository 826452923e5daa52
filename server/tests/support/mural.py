"""Fixtures for one post and one comment, and functions that read a list route."""

import pytest


async def list_items(client, path, **parameters):
    response = await client.get(path, params=parameters)
    return response.raise_for_status().json()["items"]


async def list_posts(client, school_class, **parameters):
    return await list_items(client, "/posts", classId=str(school_class.id), **parameters)


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.fixture
async def post(factory, school_class, student):
    return await factory.create_post(school_class, student)


@pytest.fixture
async def comment(factory, post, classmate):
    return await factory.create_comment(post, classmate)
