import { screen, waitFor } from "@testing-library/react-native"
import { addRelease } from "../../dev/fakeServer/missionRecords"
import { addPost } from "../../dev/fakeServer/routes/mural"
import {
	approveSubmission,
	releaseMission,
	startOnMission,
	submitMission,
} from "../missions/missionScenarios"
import { advanceAppTime, pressButton, renderApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { addStudentWork, openReview } from "../teaching/reviewScenarios"
import { addNotification, listUnreadIds } from "./support"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

function addSubmissionNotification(studentName: string) {
	const release = environment.state.releases[0] ?? addRelease(environment.state)
	const submissionId = addStudentWork(environment, release, studentName).id
	return addNotification(environment, { kind: "submission_received", submissionId })
}

test("opening a submission marks only its notification as read", async () => {
	addSubmissionNotification("Ana Reis")
	const otherNotification = addSubmissionNotification("Ben Novak")

	await openReview(environment, "Ana Reis")

	await waitFor(() => expect(listUnreadIds(environment)).toEqual([otherNotification.id]))
})

test("opening a mission marks its notification as read", async () => {
	const releaseId = releaseMission(environment).id
	const userId = environment.student.id
	addNotification(environment, { kind: "mission_released", releaseId, userId })

	await startOnMission(environment)

	await waitFor(() => expect(listUnreadIds(environment)).toEqual([]))
})

test("opening a post marks the notification of its comment as read", async () => {
	const postId = addPost(environment.state, environment.teacher).id
	addNotification(environment, { kind: "comment_added", postId })
	await renderApp(environment, environment.teacher)

	await pressButton(/^Comment/)

	await waitFor(() => expect(listUnreadIds(environment)).toEqual([]))
})

test("a celebration marks the notification of its approval as read", async () => {
	const submission = submitMission(environment, "Help out")
	await approveSubmission(environment, submission)
	addNotification(environment, {
		kind: "submission_approved",
		submissionId: submission.id,
		userId: environment.student.id,
	})

	await renderApp(environment, environment.student)

	await screen.findByRole("button", { name: "See my journey" })
	await waitFor(() => expect(listUnreadIds(environment)).toEqual([]))
})

test("a refused write is not repeated", async () => {
	const requestLine = "POST /notifications/read"
	environment.respondWith(requestLine, 422, { code: "invalid_input", message: "Invalid" })
	addSubmissionNotification("Ana Reis")
	await openReview(environment, "Ana Reis")

	await advanceAppTime(1000)

	expect(environment.requestLines.filter((line) => line === requestLine)).toHaveLength(1)
})
