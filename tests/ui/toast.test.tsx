import { fireEvent, render, screen } from "@testing-library/react-native"
import { Button } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { ToastProvider } from "../../components/ui/ToastProvider"
import { useOverlayRegistration } from "../../hooks/useOpenOverlays"
import { useToast, type Toast } from "../../hooks/useOverlays"

const MESSAGE = "Class saved"

function OpenOverlay() {
	useOverlayRegistration()
	return null
}

function ToastButton({ action }: Pick<Toast, "action">) {
	const showToast = useToast()
	return <Button title="Show" onPress={() => showToast({ message: MESSAGE, action })} />
}

function ToastHost({ hasOverlay, action }: { hasOverlay: boolean; action?: Toast["action"] }) {
	return (
		<SafeAreaProvider>
			<ToastProvider>
				<ToastButton action={action} />
				{hasOverlay && <OpenOverlay />}
			</ToastProvider>
		</SafeAreaProvider>
	)
}

test("opening an overlay dismisses a toast", () => {
	render(<ToastHost hasOverlay={false} />)
	fireEvent.press(screen.getByRole("button"))

	screen.rerender(<ToastHost hasOverlay />)

	expect(screen.queryByText(MESSAGE)).toBeNull()
})

test("opening an overlay keeps a toast that has an action", () => {
	render(<ToastHost hasOverlay={false} action={{ label: "Undo", onPress: jest.fn() }} />)
	fireEvent.press(screen.getByRole("button"))

	screen.rerender(<ToastHost hasOverlay />)

	expect(screen.getByText(MESSAGE)).toBeOnTheScreen()
})

test("a toast shows over an overlay that is already open", () => {
	render(<ToastHost hasOverlay />)

	fireEvent.press(screen.getByRole("button"))

	expect(screen.getByText(MESSAGE)).toBeOnTheScreen()
})
