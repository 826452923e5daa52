"""Reads a class's schedule."""

from tests.support.responses import list_items


async def list_lessons(client, school_class):
    return await list_items(client, "/lessons", classId=school_class.id)
