import { useNavigation } from "@react-navigation/native"
import { screen } from "@testing-library/react-native"
import { MediaView } from "../../components/media/MediaView"
import { addMedia } from "../../dev/fakeServer/routes/media"
import { pressButton, runAndFlush } from "../support/renderApp"
import { createTestEnvironment } from "../support/testEnvironment"
import { renderInApp } from "./support"

const queryLightStatusBar = () => screen.UNSAFE_queryByProps({ barStyle: "light-content" })

test("the viewer's light status bar ends when another screen covers it", async () => {
	const environment = createTestEnvironment()
	const photo = addMedia(environment.state, "photo")
	const openInbox = jest.fn()
	await renderInApp(environment, function PhotoTab() {
		const navigation = useNavigation()
		openInbox.mockImplementation(() => navigation.navigate("Inbox"))
		return <MediaView media={photo} label="class photo" />
	})
	await pressButton("Open class photo")
	expect(queryLightStatusBar()).not.toBeNull()

	await runAndFlush(openInbox)

	expect(queryLightStatusBar()).toBeNull()
})
