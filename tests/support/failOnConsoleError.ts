import { format } from "node:util"

const errors: Error[] = []

// Throwing here would reach the app's error boundary or a `catch`, and not the test.
// A test that expects an error replaces this function with `jest.spyOn`.
console.error = (...args: unknown[]) => {
	errors.push(new Error(`Unexpected console.error: ${format(...args)}`))
}

afterEach(() => {
	const [firstError] = errors.splice(0)
	if (firstError) throw firstError
})
