"""Compares the server with a model of the rules over seeded random sequences of actions."""

import random
from dataclasses import dataclass, field

import pytest

from kindpatch.releases.models import Release
from tests.support.missions import post_review, post_submission
from tests.support.responses import get_profile, list_items

MISSION_POINTS = (5, 20, 100)
PATCH_RULES = (1, 2, 3)
ACTION_WEIGHTS = {"submit": 6, "withdraw": 2, "redo": 4, "approve": 2}
ACTION_COUNT = 50


@dataclass
class MissionModel:
    release: Release
    points: int
    attempt_ids: list[str] = field(default_factory=list)
    statuses: list[str] = field(default_factory=list)

    async def submit_attempt(self, client):
        response = await post_submission(client, self.release)
        if "submitted" in self.statuses or "approved" in self.statuses:
            assert response.status_code == 409
        elif len(self.statuses) == 3:
            assert response.status_code == 403
        else:
            self.attempt_ids.append(response.json()["id"])
            self.statuses.append("submitted")

    async def withdraw_attempt(self, client):
        response = await client.delete(f"/submissions/{self.attempt_ids[-1]}")
        if self.statuses[-1] == "submitted":
            del self.attempt_ids[-1], self.statuses[-1]
        else:
            assert response.status_code == 403

    async def review_attempt(self, client, outcome):
        response = await post_review(client, self.attempt_ids[-1], outcome, "Feedback")
        if self.statuses[-1] == "submitted":
            self.statuses[-1] = "approved" if outcome == "approve" else "redo"
        else:
            assert response.status_code == 409


async def assert_state_matches(student_client, school_class, models):
    approved_models = [model for model in models if "approved" in model.statuses]
    profile = await get_profile(student_client)
    assert profile["totalPoints"] == sum(model.points for model in approved_models)
    assert [patch["awardedAt"] is not None for patch in profile["patches"]] == [
        len(approved_models) >= rule for rule in PATCH_RULES
    ]
    items = await list_items(student_client, "/me/missions", classId=school_class.id)
    assert {
        item["releaseId"]: [(attempt["attempt"], attempt["status"]) for attempt in item["attempts"]]
        for item in items
    } == {str(model.release.id): list(enumerate(model.statuses, start=1)) for model in models}


@pytest.mark.parametrize("seed", range(8))
async def test_points_attempts_and_awards_match_the_model(
    student_client, teacher_client, school_class, release_new_mission, factory, value, seed
):
    generator = random.Random(seed)
    models = [
        MissionModel(await release_new_mission(points=points), points) for points in MISSION_POINTS
    ]
    for rule in PATCH_RULES:
        await factory.create_patch(value, rule_missions_approved=rule)

    actions = generator.choices(list(ACTION_WEIGHTS), ACTION_WEIGHTS.values(), k=ACTION_COUNT)
    for action in actions:
        model = generator.choice(models)
        if action == "submit" or not model.attempt_ids:
            await model.submit_attempt(student_client)
        elif action == "withdraw":
            await model.withdraw_attempt(student_client)
        else:
            await model.review_attempt(teacher_client, action)
        await assert_state_matches(student_client, school_class, models)
