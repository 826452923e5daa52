from tests.support.responses import get_error


async def test_card_shows_the_mission_and_the_proof(classmate_client, card_id, submission):
    card = (await classmate_client.get(f"/posts/{card_id}")).json()

    assert (card["kind"], card["author"]["name"]) == ("submission", "Maya Okafor")
    assert (card["text"], card["mediaKey"]) == ("Done", str(submission.media_key))
    assert card["mission"]["title"] == "Write a card"
    assert card["mission"]["value"]["accentColor"] == "rose"


async def test_card_omits_feedback_attempt_and_lateness(classmate_client, card_id, submission):
    response = await classmate_client.get(f"/posts/{card_id}")

    assert submission.feedback not in response.raise_for_status().text
    assert response.json().keys().isdisjoint({"attempt", "late", "isLate"})


async def test_card_cannot_be_edited(student_client, card_id):
    response = await student_client.patch(f"/posts/{card_id}", json={"text": "Changed"})

    assert get_error(response) == (403, "post_not_editable")


async def test_card_cannot_be_shared(teacher_client, card_id, second_class):
    body = {"classId": str(second_class.id)}

    response = await teacher_client.post(f"/posts/{card_id}/share", json=body)

    assert get_error(response) == (403, "post_not_shareable")


async def test_deleting_a_card_keeps_the_points(student_client, card_id):
    response = await student_client.delete(f"/posts/{card_id}")

    assert response.status_code == 204
    assert (await student_client.get("/me")).json()["totalPoints"] == 20


async def test_hiding_a_card_keeps_the_students_own_proof(
    teacher_client, student_client, card_id, submission
):
    (await teacher_client.post(f"/posts/{card_id}/hide")).raise_for_status()

    response = await student_client.get(f"/submissions/{submission.id}")

    assert response.json()["mediaKey"] == str(submission.media_key)
