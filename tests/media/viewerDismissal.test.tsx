import { act, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { MediaView } from "../../components/media/MediaView"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { pressButton } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"
import { renderInApp } from "./support"

function dragDown(translationY: number, numberOfPointers = 1): Promise<void> {
	return act(async () =>
		fireGestureHandler(getByGestureTestId("photo-pan"), [
			{ numberOfPointers, translationY: 0 },
			{ numberOfPointers, translationY: 0 },
			{ numberOfPointers, translationY },
		]),
	)
}

const queryViewer = () => screen.queryByRole("img", { name: "Class photo" })

beforeEach(async () => {
	const environment = createTestEnvironment()
	const photo = addMedia(environment.state, "photo")
	await renderInApp(environment, () => <MediaView media={photo} label="class photo" />)
	await pressButton("Open class photo")
	await screen.findByRole("img", { name: "Class photo" })
})

test("a long drag closes the viewer", async () => {
	await dragDown(200)

	expect(queryViewer()).toBeNull()
})

test("a short drag leaves the viewer open", async () => {
	await dragDown(40)

	expect(queryViewer()).toBeOnTheScreen()
})

test("a drag with two fingers leaves the viewer open", async () => {
	await dragDown(200, 2)

	expect(queryViewer()).toBeOnTheScreen()
})

test("a drag of a zoomed photo leaves the viewer open", async () => {
	const focus = { focalX: 0, focalY: 0, state: State.ACTIVE }
	fireGestureHandler(getByGestureTestId("photo-pinch"), [
		{ ...focus, scale: 1 },
		{ ...focus, scale: 2 },
	])

	await dragDown(200)

	expect(queryViewer()).toBeOnTheScreen()
})
