import pytest


@pytest.fixture
def report_post(post):
    """Return a function that reports `post` as a client's user."""

    async def send(client, **options):
        body = {"postId": str(post.id), "reason": "unkind"}
        return await client.post("/content-reports", json=body, **options)

    return send


@pytest.fixture
def report_comment(comment):
    """Return a function that reports `comment` as a client's user."""

    async def send(client):
        body = {"commentId": str(comment.id), "reason": "unsafe"}
        return await client.post("/content-reports", json=body)

    return send
