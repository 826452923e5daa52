import pytest

from kindpatch.audit.models import AuditEntry


@pytest.mark.parametrize(
    ("path", "expected_actions"),
    [
        ("/posts/{post.id}/hide", ["post_hidden", "post_unhidden"]),
        ("/comments/{comment.id}/hide", ["comment_hidden", "comment_unhidden"]),
        ("{mute_path}", ["student_muted", "student_unmuted"]),
    ],
)
async def test_each_change_is_audited_once(
    teacher_client, post, comment, mute_path, factory, path, expected_actions
):
    url = path.format(post=post, comment=comment, mute_path=mute_path)

    for method in ("POST", "POST", "DELETE", "DELETE"):
        await teacher_client.request(method, url)

    entries = await factory.list_records(AuditEntry)
    assert sorted(entry.action for entry in entries) == expected_actions
