import {
	useForm,
	type DefaultValues,
	type FieldPath,
	type FieldValues,
	type UseFormReturn,
} from "react-hook-form"
import type { ObjectSchema, Schema } from "yup"
import { createResolver } from "../helpers/formResolver"
import { ApiError, getErrorMessage } from "../services/api/errors"
import { useSingleFlight } from "./useSingleFlight"

interface ServerFormOptions<Values extends FieldValues> {
	schema: ObjectSchema<Values>
	defaultValues: DefaultValues<Values>
	onSubmit(values: Values): Promise<unknown>
}

type ServerForm<Values extends FieldValues> = UseFormReturn<Values> & {
	submit(): void
	isSubmitting: boolean
	/** A failure that belongs to no field. Show it with `ErrorNotice`. */
	formError: string | undefined
}

/** A form that waits for the server. A failure keeps what was typed and shows beside its field. */
export function useServerForm<Values extends FieldValues>({
	schema,
	defaultValues,
	onSubmit,
}: ServerFormOptions<Values>): ServerForm<Values> {
	const form = useForm<Values>({
		resolver: createResolver(schema as Schema<Values>),
		defaultValues,
	})
	const runOnce = useSingleFlight()
	const { isSubmitting, errors } = form.formState

	function showFailure(error: unknown): void {
		const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
			([name]) => name in schema.fields,
		)
		for (const [name, message] of fieldErrors) form.setError(name as FieldPath<Values>, { message })
		if (fieldErrors.length === 0) form.setError("root", { message: getErrorMessage(error) })
	}

	const submitValues = form.handleSubmit((values) => onSubmit(values).catch(showFailure))
	return {
		...form,
		submit: () => void runOnce(submitValues),
		isSubmitting,
		formError: errors.root?.message,
	}
}
