import { act, render } from "@testing-library/react-native"
import { GestureHandlerRootView, State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { Portal } from "react-native-paper"
import { Sheet } from "../../components/ui/Sheet"

const onClose = jest.fn()

beforeEach(() => {
	onClose.mockClear()
	render(
		<GestureHandlerRootView>
			<Portal.Host>
				<Sheet title="Class" isOpen onClose={onClose}>
					{null}
				</Sheet>
			</Portal.Host>
		</GestureHandlerRootView>,
	)
})

async function dragHeader(translationY: number): Promise<void> {
	await act(async () =>
		fireGestureHandler(getByGestureTestId("sheet-drag"), [
			{ state: State.ACTIVE, translationY },
			{ state: State.END, translationY },
		]),
	)
}

test("a long drag on the header closes the sheet", async () => {
	await dragHeader(120)

	expect(onClose).toHaveBeenCalledTimes(1)
})

test("a short drag leaves the sheet open", async () => {
	await dragHeader(20)

	expect(onClose).not.toHaveBeenCalled()
})
