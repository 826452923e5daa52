import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { Dimensions } from "react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { getAnimatedStyle } from "react-native-reanimated"
import { MediaView } from "../../components/media/MediaView"
import { Button } from "../../components/ui/Button"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { usePrefetchMedia } from "../../hooks/usePrefetchMedia"
import { pressButton } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import { renderInApp } from "./support"

let environment: TestEnvironment

beforeEach(() => {
	environment = createTestEnvironment()
})

test("prefetching requests the thumbnail with the user's token", async () => {
	const photo = addMedia(environment.state, "photo")

	await renderInApp(environment, function Prefetcher() {
		usePrefetchMedia(photo)
		return <Button label="Next" />
	})

	expect(environment.services.prefetchImage).toHaveBeenCalledWith({
		uri: `${environment.services.apiUrl}/media/${photo.mediaKey}/thumbnail`,
		headers: { Authorization: expect.stringMatching(/^Bearer /) },
	})
})

describe("photo viewer", () => {
	const { width, height } = Dimensions.get("window")
	const center = { x: width / 2, y: height / 2 }

	function tapTwice() {
		fireGestureHandler(getByGestureTestId("photo-double-tap"), [{ ...center, state: State.ACTIVE }])
	}

	function waitForTransform(translateX: number, scale: number) {
		const transform = [{ translateX }, { translateY: expect.closeTo(0) }, { scale }]
		return waitFor(() =>
			expect(getAnimatedStyle(screen.getByTestId("zoomed-content"))).toMatchObject({ transform }),
		)
	}

	beforeEach(async () => {
		const photo = addMedia(environment.state, "photo")
		await renderInApp(environment, () => <MediaView media={photo} label="class photo" />)
		await pressButton("Open class photo")
		await screen.findByRole("img", { name: "Class photo" })
	})

	test("Close returns to the previous screen", async () => {
		await pressButton("Close")

		expect(screen.queryByRole("img", { name: "Class photo" })).toBeNull()
	})

	test("a double tap zooms in, and another zooms out", async () => {
		tapTwice()
		await waitForTransform(0, 2.5)

		tapTwice()
		await waitForTransform(0, 1)
	})

	test("a pinch stops at five times the size", async () => {
		const focus = { focalX: center.x, focalY: center.y }

		fireGestureHandler(getByGestureTestId("photo-pinch"), [
			{ ...focus, scale: 1 },
			{ ...focus, scale: 1 },
			{ ...focus, scale: 9 },
		])

		await waitForTransform(0, 5)
	})

	test("a drag stops at the photo's edge", async () => {
		tapTwice()
		await waitForTransform(0, 2.5)

		fireGestureHandler(getByGestureTestId("photo-pan"), [
			{ translationX: 0 },
			{ translationX: 0 },
			{ translationX: 9000 },
		])

		await waitForTransform(width * 0.75, 2.5)
	})

	test("a photo that fails to load offers Retry", async () => {
		fireEvent(screen.getByTestId("photo-preview"), "error", { nativeEvent: { error: "404" } })

		await pressButton("Retry")

		expect(screen.getByLabelText("Loading photo")).toBeOnTheScreen()
	})
})
