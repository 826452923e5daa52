import type { Schemas } from "../../types/records"

/** The server answered with its error format. */
export class ApiError extends Error {
	readonly status: number
	readonly code: string
	readonly fieldErrors: Record<string, string>

	constructor(status: number, body: Schemas["ErrorResponse"]) {
		super(body.message)
		this.status = status
		this.code = body.code
		this.fieldErrors = body.fieldErrors ?? {}
	}
}

/** No valid API response arrived, so the request may or may not have taken effect. */
export class ConnectionError extends Error {}

/** The device could not store something. */
export class StorageError extends Error {
	constructor(cause: unknown) {
		super("This phone is out of space. Free some space, then try again.", { cause })
	}
}

/** A rejection handler for a storage write whose loss is acceptable. Any other error is rethrown. */
export function ignoreStorageError(error: unknown): void {
	if (!(error instanceof StorageError)) throw error
}

/** The server decided against the request, so sending it again unchanged would not help. */
export function isRefusal(error: unknown): error is ApiError {
	return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status)
}

/** The message to show to the user. */
export function getErrorMessage(error: unknown): string {
	const isKnown =
		error instanceof ApiError || error instanceof ConnectionError || error instanceof StorageError
	return isKnown ? error.message : "Something went wrong. Try again."
}
