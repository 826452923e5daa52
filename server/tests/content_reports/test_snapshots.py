from kindpatch.content_reports.models import ContentReport
from tests.support.reports import list_reports, resolve_report


async def test_snapshot_survives_an_edit(
    report_post, classmate_client, student_client, teacher_client, post
):
    await report_post(classmate_client)

    (await student_client.patch(f"/posts/{post.id}", json={"text": "Changed"})).raise_for_status()

    [report] = await list_reports(teacher_client)
    assert (report["text"], report["isContentDeleted"]) == ("Hello", False)


async def test_snapshot_survives_deletion(
    report_post, classmate_client, student_client, teacher_client, post, student, factory
):
    photo = await factory.create_photo(student)
    await factory.save_record(post, media_key=photo.key)
    await report_post(classmate_client)

    await student_client.delete(f"/posts/{post.id}")

    [report] = await list_reports(teacher_client)
    assert (report["media"]["mediaKey"], report["isContentDeleted"]) == (str(photo.key), True)


async def test_report_of_a_share_holds_the_original(
    outsider_client, other_teacher_client, coordinator, other_class, post, factory
):
    share = await factory.create_post(
        other_class, coordinator, text="", shared_from_post_id=post.id
    )

    await outsider_client.post(
        "/content-reports", json={"postId": str(share.id), "reason": "other"}
    )

    [report] = await list_reports(other_teacher_client)
    assert (report["author"]["name"], report["text"]) == ("Maya Okafor", "Hello")


async def test_resolution_clears_the_snapshot(teacher_client, report_id, student, factory):
    [report] = await factory.list_records(ContentReport)
    await factory.save_record(report, media_key=(await factory.create_photo(student)).key)

    await resolve_report(teacher_client, report_id, "dismissed")

    [report] = await factory.list_records(ContentReport)
    assert (report.text, report.media_key) == (None, None)
