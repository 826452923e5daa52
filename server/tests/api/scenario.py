"""A school with one record of each kind, which tests restore after each write."""

from dataclasses import dataclass
from typing import Any

from fastapi import FastAPI
from sqlalchemy import text

from kindpatch.auth.reset_codes import create_reset_code
from kindpatch.auth.sessions import start_session
from kindpatch.core.models import Base, get_current_time
from kindpatch.notifications.models import Notification
from tests.media.samples import PHOTO
from tests.support.clients import create_asgi_client
from tests.support.databases import delete_all_rows
from tests.support.factory import Factory
from tests.support.media import write_media_files


@dataclass(frozen=True)
class Scenario:
    """`values` holds the ids and codes that the route table refers to."""

    app: FastAPI
    values: dict[str, Any]
    tokens: dict[str, str]
    insert_script: str

    def get_headers(self, actor_name):
        is_anonymous = actor_name == "anonymous"
        return {} if is_anonymous else {"Authorization": f"Bearer {self.tokens[actor_name]}"}

    def create_client(self, actor_name):
        return create_asgi_client(self.app, self.get_headers(actor_name))

    async def restore_records(self):
        async with self.app.state.database.write_engine.begin() as connection:
            await delete_all_rows(connection)
            await connection.exec_driver_sql(
                self.insert_script, execution_options={"no_parameters": True}
            )
        write_media_files(self.app.state.settings.media_directory, self.values["key"], PHOTO)


async def create_content(factory, school_class, users):
    """`owner` is the author of the post, comment, photo and submissions."""
    owner, teacher = users["owner"], users["teacher"]
    value, released_value = await factory.create_value(), await factory.create_value(name="Care")
    missions = [await factory.create_mission(released_value) for _ in range(3)]
    releases = [
        await factory.create_release(mission, school_class, teacher) for mission in missions
    ]
    photo = await factory.create_photo(owner)
    await factory.save_record(owner, photo_key=photo.key)
    video = await factory.create_video(users["coordinator"])
    post = await factory.create_post(school_class, owner, media_key=photo.key)
    approval = {"status": "approved", "reviewed_by": teacher.id, "reviewed_at": get_current_time()}
    notification = Notification(
        user_id=owner.id,
        kind="mission_released",
        class_id=school_class.id,
        release_id=releases[0].id,
    )
    records = {
        "value_id": value,
        "released_value_id": released_value,
        "unused_value_id": await factory.create_value(name="Courage", order=1),
        "mission_id": await factory.create_mission(value),
        "patch_id": await factory.create_patch(value, rule_missions_approved=3),
        "release_id": releases[0],
        "submission_id": await factory.create_submission(releases[1], owner),
        "approved_submission_id": await factory.create_submission(releases[2], owner, **approval),
        "post_id": post,
        "comment_id": await factory.create_comment(post, owner),
        "report_id": await factory.create_report(post, users["classmate"], media_key=None),
        "notification_id": await factory.save_record(notification),
        "lesson_id": await factory.create_lesson(school_class),
        "item_id": await factory.create_media_item(video),
    }
    ids = {name: record.id for name, record in records.items()}
    return ids | {"key": photo.key, "video_key": video.key}


async def create_scenario(app):
    database, settings = app.state.database, app.state.settings
    async with database.write_engine.begin() as connection:
        await delete_all_rows(connection)
    factory = Factory(database)
    school_class, second_class, other_class, unused_class = [
        await factory.create_class(name=name) for name in ("5A", "5B", "6A", "6B")
    ]
    users = {
        "outsider": await factory.create_user("student", other_class),
        "classmate": await factory.create_user("student", school_class),
        "owner": await factory.create_user("student", school_class),
        "teacher": await factory.create_user("teacher", school_class, second_class),
        "other_teacher": await factory.create_user("teacher", other_class),
        "coordinator": await factory.create_user("coordinator"),
    }
    invite = await factory.create_invite(school_class)
    async with database.begin_transaction() as session:
        tokens = {
            name: await start_session(session, settings, user.id) for name, user in users.items()
        }
        reset_code = create_reset_code(session, settings, users["owner"].id)
    values = await create_content(factory, school_class, users) | {
        "class_id": school_class.id,
        "second_class_id": second_class.id,
        "unused_class_id": unused_class.id,
        "user_id": users["owner"].id,
        "unused_user_id": (await factory.create_user("student")).id,
        "email": users["owner"].email,
        "invite_id": invite.id,
        "code": invite.code,
        "reset_code": reset_code.code,
    }
    return Scenario(app, values, tokens, await dump_all_rows(database))


async def dump_all_rows(database):
    """Return SQL that inserts the current rows. It runs in one round trip."""
    statements = []
    async with database.read_engine.connect() as connection:
        for table in Base.metadata.sorted_tables:
            rows = await connection.scalar(
                text(f"SELECT quote_literal(json_agg(record)) FROM {table.name} AS record")
            )
            if rows:
                statements.append(
                    f"INSERT INTO {table.name}"
                    f" SELECT * FROM json_populate_recordset(NULL::{table.name}, {rows})"
                )
    return "; ".join(statements)
