import { get, set, type FieldErrors, type FieldValues, type Resolver } from "react-hook-form"
import { ValidationError, type Schema } from "yup"

/**
 * Validates a form with `schema`, and reports each field's first error. The resolver from
 * @hookform/resolvers would bundle a second, CommonJS copy of react-hook-form.
 */
export function createResolver<Values extends FieldValues>(
	schema: Pick<Schema<Values>, "validate">,
): Resolver<Values> {
	return async (values) => {
		try {
			return { values: await schema.validate(values, { abortEarly: false }), errors: {} }
		} catch (error) {
			if (!ValidationError.isError(error)) throw error
			const errors: FieldErrors<Values> = {}
			for (const { path = "root", type, message } of error.inner) {
				if (!get(errors, path)) set(errors, path, { type, message })
			}
			return { values: {}, errors }
		}
	}
}
