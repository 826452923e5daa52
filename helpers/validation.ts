import { string } from "yup"
import { countCharacters, formatNumber } from "./text"

/** Maximum lengths in code points. The server enforces the same values. */
export const MAX_LENGTHS = {
	name: 100,
	post: 1000,
	comment: 500,
	proof: 2000,
	feedback: 500,
	password: 128,
	phone: 30,
}

const MIN_PASSWORD_LENGTH = 8

function createLimitedString(maxLength: number) {
	return string()
		.defined()
		.test(
			"maxLength",
			`Use at most ${formatNumber(maxLength)} characters`,
			(text) => countCharacters(text) <= maxLength,
		)
}

/** A trimmed string, which may be empty unless `.required(message)` follows. */
export function createTextSchema(maxLength: number) {
	return createLimitedString(maxLength).trim()
}

export const newPasswordSchema = createLimitedString(MAX_LENGTHS.password).test(
	"minLength",
	`Use at least ${MIN_PASSWORD_LENGTH} characters`,
	(password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
)

export const phoneSchema = createTextSchema(MAX_LENGTHS.phone).matches(
	/^[0-9+()./ -]*$/,
	"Use only numbers, spaces and + ( ) - . /",
)
