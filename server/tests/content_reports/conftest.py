import pytest


@pytest.fixture
def report_post(post):
    """Return a function that reports `post` as a client's user."""

    async def report_post(client, **options):
        body = {"postId": str(post.id), "reason": "unkind"}
        return await client.post("/content-reports", json=body, **options)

    return report_post


@pytest.fixture
def report_comment(comment):
    """Return a function that reports `comment` as a client's user."""

    async def report_comment(client):
        body = {"commentId": str(comment.id), "reason": "unsafe"}
        return await client.post("/content-reports", json=body)

    return report_comment


@pytest.fixture
async def report_id(report_post, classmate_client, teacher):
    return (await report_post(classmate_client)).json()["id"]
