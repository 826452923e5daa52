import { act, renderHook } from "@testing-library/react-native"
import { Portal } from "react-native-paper"
import { ConfirmProvider } from "../../components/ui/ConfirmProvider"
import { useConfirm } from "../../hooks/useOverlays"

test("a dialog that another one replaces counts as cancelled", async () => {
	const { result } = renderHook(useConfirm, {
		wrapper: ({ children }) => (
			<Portal.Host>
				<ConfirmProvider>{children}</ConfirmProvider>
			</Portal.Host>
		),
	})
	const onAnswer = jest.fn()
	await act(async () => void result.current({ title: "First", confirmLabel: "Yes" }).then(onAnswer))

	await act(async () => void result.current({ title: "Second", confirmLabel: "Yes" }))

	expect(onAnswer.mock.calls).toEqual([[false]])
})
