import { render, screen } from "@testing-library/react-native"
import { TextField } from "../../components/ui/TextField"

test("a hidden label becomes the placeholder and still names the field", () => {
	render(<TextField label="Comment" isLabelHidden value="" />)

	expect(screen.getByPlaceholderText("Comment")).toHaveAccessibleName("Comment")
})

test("a screen reader gets the error with the field", () => {
	render(<TextField label="Phone" value="x" hint="Optional" error="Use digits" />)

	expect(screen.getByHintText("Use digits")).toHaveDisplayValue("x")
})
