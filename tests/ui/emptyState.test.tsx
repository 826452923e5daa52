import { render } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { EmptyState } from "../../components/ui/EmptyState"

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)

beforeEach(() => announce.mockClear())

test("a failure is announced", () => {
	render(<EmptyState icon="rainy" title="This didn’t load" isFailure />)

	expect(announce.mock.calls).toEqual([["This didn’t load"]])
})

test("an empty list is not announced", () => {
	render(<EmptyState icon="flag" title="No missions yet" />)

	expect(announce).not.toHaveBeenCalled()
})
