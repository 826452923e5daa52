import { MAX_LENGTHS } from "../../helpers/validation"

// A coordinator types another person's details, so autofill must not offer their own.
const WITHOUT_SUGGESTIONS = { autoComplete: "off", autoCorrect: false } as const

export const NAME_INPUT_PROPS = {
	...WITHOUT_SUGGESTIONS,
	label: "Name",
	characterLimit: MAX_LENGTHS.name,
	autoCapitalize: "words",
	returnKeyType: "next",
	submitBehavior: "submit",
} as const

export const EMAIL_INPUT_PROPS = {
	...WITHOUT_SUGGESTIONS,
	label: "E-mail",
	inputMode: "email",
	autoCapitalize: "none",
	returnKeyType: "done",
} as const
