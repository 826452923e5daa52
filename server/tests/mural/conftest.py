import pytest

from kindpatch.mural.service import create_submission_card


@pytest.fixture
async def second_class(factory, other_class, teacher):
    """`other_class`, which `teacher` also teaches."""
    await factory.add_member(other_class, teacher)
    return other_class


@pytest.fixture
async def share(factory, post, second_class, teacher):
    return await factory.create_post(second_class, teacher, text="", shared_from_post_id=post.id)


@pytest.fixture
async def submission(factory, release, student):
    photo = await factory.create_photo(student)
    return await factory.create_submission(
        release, student, status="approved", media_key=photo.key, feedback="Private feedback"
    )


@pytest.fixture
async def card_id(database, submission):
    async with database.begin_transaction() as session:
        return await create_submission_card(session, submission)


@pytest.fixture
def mute_path(school_class, student):
    return f"/classes/{school_class.id}/members/{student.id}/mute"
