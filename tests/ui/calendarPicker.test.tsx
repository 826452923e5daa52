import { render, screen } from "@testing-library/react-native"
import { CalendarPicker } from "../../components/ui/CalendarPicker"
import { chooseOption, pressButtons } from "../support/renderApp"

const onChange = jest.fn()

beforeEach(() => {
	onChange.mockClear()
	render(<CalendarPicker value={new Date(2027, 0, 31)} onChange={onChange} />)
})

test("the title leads to a day of another year", async () => {
	await pressButtons("January 2027. Choose month and year", "Next year")
	await chooseOption("February 2028")
	await chooseOption("Tuesday, February 29, 2028")

	expect(onChange.mock.calls).toEqual([[new Date(2028, 1, 29)]])
})

test("pressing the title again returns to the days", async () => {
	await pressButtons(/Choose month and year/, /Choose month and year/)

	expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("31")
})
