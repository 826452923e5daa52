"""Writers that behave like the app's queue: each retries a write until it is acknowledged."""

import asyncio
import itertools
import secrets
from collections import Counter, defaultdict
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import httpx

from kindpatch.auth.sessions import start_session
from kindpatch.core.database import Database
from kindpatch.settings import Settings
from kindpatch.users.models import User
from tests.media.samples import PHOTO
from tests.support.factory import Factory
from tests.support.processes import POLL_INTERVAL_SECONDS

STUDENT_COUNT = 100
MISSION_COUNT = 100
WRITERS_PER_KIND = 2
WRITE_KINDS = ("post", "comment", "photo", "approval")
RETRY_DELAY_SECONDS = 0.1
RETRIED_STATUS_CODES = (429, 503, 507)


@dataclass(frozen=True)
class School:
    class_id: str
    post_id: str
    release_ids: list[str]
    teacher_token: str
    student_tokens: list[str]


async def create_school(database: Database, settings: Settings) -> School:
    async def sign_in(user: User) -> str:
        async with database.begin_transaction() as session:
            return await start_session(session, settings, user.id)

    factory = Factory(database)
    school_class = await factory.create_class()
    teacher = await factory.create_user("teacher", school_class)
    students = [await factory.create_user("student", school_class) for _ in range(STUDENT_COUNT)]
    value = await factory.create_value()
    releases = [
        await factory.create_release(await factory.create_mission(value), school_class, teacher)
        for _ in range(MISSION_COUNT)
    ]
    return School(
        class_id=str(school_class.id),
        post_id=str((await factory.create_post(school_class, teacher)).id),
        release_ids=[str(release.id) for release in releases],
        teacher_token=await sign_in(teacher),
        student_tokens=[await sign_in(student) for student in students],
    )


class WriteLoad:
    """Every write carries a unique text, by which its rows are counted afterwards."""

    def __init__(self, client: httpx.AsyncClient, server_urls: list[str], school: School) -> None:
        self.client = client
        self.server_urls = server_urls
        self.school = school
        self.student_tokens = itertools.cycle(school.student_tokens)
        self.unsubmitted_missions = itertools.product(school.release_ids, school.student_tokens)
        self.acknowledged_texts: defaultdict[str, list[str]] = defaultdict(list)
        self.retry_counts: Counter[str] = Counter()
        self.is_running = True

    async def send_write(self, token: str, path: str, **request_options: Any) -> Any:
        """Raise on an error status outside `RETRIED_STATUS_CODES`, 500 included."""
        headers = {"Authorization": f"Bearer {token}", "Idempotency-Key": str(uuid4())}
        while True:
            url = secrets.choice(self.server_urls) + path
            try:
                response = await self.client.post(url, headers=headers, **request_options)
            except httpx.TransportError as error:
                self.retry_counts[type(error).__name__] += 1
            else:
                if response.status_code not in RETRIED_STATUS_CODES:
                    return response.raise_for_status().json()
                self.retry_counts[str(response.status_code)] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def write_post(self, text: str) -> None:
        body = {"classId": self.school.class_id, "text": text}
        await self.send_write(next(self.student_tokens), "/posts", json=body)

    async def write_comment(self, text: str) -> None:
        path = f"/posts/{self.school.post_id}/comments"
        await self.send_write(next(self.student_tokens), path, json={"text": text})

    async def write_photo(self, text: str) -> None:
        token = next(self.student_tokens)
        media = await self.send_write(token, "/media", files={"file": ("photo.jpg", PHOTO)})
        body = {"classId": self.school.class_id, "text": text, "mediaKey": media["mediaKey"]}
        await self.send_write(token, "/posts", json=body)

    async def write_approval(self, text: str) -> None:
        release_id, token = next(self.unsubmitted_missions)
        body = {"releaseId": release_id, "text": text, "shareOnMural": True}
        submission = await self.send_write(token, "/submissions", json=body)
        path = f"/submissions/{submission['id']}/review"
        await self.send_write(self.school.teacher_token, path, json={"outcome": "approve"})

    async def run_writer(self, kind: str, write: Callable[[str], Awaitable[None]]) -> None:
        while self.is_running:
            text = str(uuid4())
            await write(text)
            self.acknowledged_texts[kind].append(text)

    def start_writers(self, task_group: asyncio.TaskGroup) -> None:
        writes = (self.write_post, self.write_comment, self.write_photo, self.write_approval)
        for kind, write in zip(WRITE_KINDS, writes, strict=True):
            for _ in range(WRITERS_PER_KIND):
                task_group.create_task(self.run_writer(kind, write))

    async def wait_for_writes(self, write_count: int, kinds: Iterable[str] = WRITE_KINDS) -> None:
        """Return once each of `kinds` has `write_count` more acknowledged writes."""
        expected_counts = {kind: len(self.acknowledged_texts[kind]) + write_count for kind in kinds}
        for kind, expected_count in expected_counts.items():
            while len(self.acknowledged_texts[kind]) < expected_count:  # noqa: ASYNC110
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
