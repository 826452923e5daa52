import { addEventListener, getInitialURL } from "expo-linking"
import { createLinks } from "../../services/device/links"

jest.mock("expo-linking", () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }))

const INVITE_LINK = "kindpatch://invite/ABCD-EFGH-JKMN"
const removeListener = jest.fn()

beforeEach(() => {
	jest.resetAllMocks()
	jest.mocked(addEventListener).mockReturnValue({ remove: removeListener } as never)
	jest.mocked(getInitialURL).mockResolvedValue(null)
})

test("the launch URL is delivered once", async () => {
	jest.mocked(getInitialURL).mockResolvedValue(INVITE_LINK)
	const links = createLinks()
	const listener = jest.fn()

	links.subscribe(listener)
	links.subscribe(listener)
	await getInitialURL()

	expect(listener.mock.calls).toEqual([[INVITE_LINK]])
})

test("the launch URL of a recreated Android activity is delivered too", async () => {
	const links = createLinks()
	const listener = jest.fn()

	for (const launchUrl of ["kindpatch://invite/OLD", INVITE_LINK]) {
		jest.mocked(getInitialURL).mockResolvedValue(launchUrl)
		links.subscribe(listener)
		await getInitialURL()
	}

	expect(listener).toHaveBeenLastCalledWith(INVITE_LINK)
})

test("the launch URL skips a listener that has unsubscribed", async () => {
	jest.mocked(getInitialURL).mockResolvedValue(INVITE_LINK)
	const links = createLinks()
	const listener = jest.fn()

	links.subscribe(jest.fn())()
	links.subscribe(listener)
	await getInitialURL()

	expect(listener).toHaveBeenCalledWith(INVITE_LINK)
	expect(removeListener).toHaveBeenCalledTimes(1)
})

test("a URL that arrives while the app runs is delivered", () => {
	const listener = jest.fn()
	createLinks().subscribe(listener)

	jest.mocked(addEventListener).mock.lastCall?.[1]({ url: INVITE_LINK })

	expect(listener).toHaveBeenCalledWith(INVITE_LINK)
})
