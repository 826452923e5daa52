"""Requests that create and review a submission."""


async def post_submission(client, release, headers=None, **fields):
    body = {"releaseId": str(release.id), "text": "Done", **fields}
    return await client.post("/submissions", json=body, headers=headers)


async def post_review(client, submission_id, outcome="approve", feedback=None, headers=None):
    body = {"outcome": outcome, "feedback": feedback}
    return await client.post(f"/submissions/{submission_id}/review", json=body, headers=headers)
