import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useRef } from "react"
import type { DefaultValues, FieldValues } from "react-hook-form"
import uuid from "react-native-uuid"
import type { ObjectSchema } from "yup"
import { ConnectionError } from "../services/api/errors"
import { useDiscardGuard } from "./useDiscardGuard"
import { useToast } from "./useOverlays"
import { useServerForm } from "./useServerForm"
import { useSession } from "./useSession"

interface AdminFormOptions<Values extends FieldValues, Result> {
	schema: ObjectSchema<Values>
	/** When these change, the fields that the user has not edited follow. */
	defaultValues: NoInfer<DefaultValues<Values>>
	/** The URL prefixes of the reads that a save or a deletion changes. */
	affectedUrls: string[]
	/** A create must send `idempotencyKey`, which is the same for each save of the same values. */
	onSave(values: Values, idempotencyKey: string): Promise<Result>
	/** The toast after a save. */
	getSavedMessage(result: Result): string
	/** Replaces going back after a save. */
	onSaved?(result: Result): void
	/** Replaces going back after a deletion. */
	onDeleted?(): void
}

/** What `AdminFormScreen` needs of a form. */
export interface AdminFormState {
	submit(): void
	isSubmitting: boolean
	formError: string | undefined
	hasFieldErrors: boolean
	/** Goes back without the discard question, and refetches the affected reads. */
	finishDeletion(): void
}

/** A server form that guards its edits, and closes its screen once it is saved. */
export function useAdminForm<Values extends FieldValues, Result>({
	schema,
	defaultValues,
	affectedUrls,
	onSave,
	getSavedMessage,
	onSaved,
	onDeleted,
}: AdminFormOptions<Values, Result>) {
	const navigation = useNavigation()
	const { invalidate } = useSession()
	const showToast = useToast()
	const form = useServerForm({ schema, defaultValues, onSubmit: saveValues })
	const allowLeaving = useDiscardGuard(form.formState.isDirty)
	const idempotencyKeysByValues = useRef(new Map<string, string>())
	const refetchAffectedReads = () => invalidate(...affectedUrls, "/school/summary")

	// A form can open from the cache. Without this, a save would write the stale fields back.
	const resetUneditedFields = useEffectEvent(() => {
		if (form.isSubmitting) return
		form.reset(defaultValues, { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true })
	})
	const defaultsFingerprint = JSON.stringify(defaultValues)
	useEffect(() => resetUneditedFields(), [defaultsFingerprint])

	// The user can leave while a request runs, and a second `goBack` would close another screen.
	function leaveScreen(navigate: () => void): void {
		allowLeaving()
		if (navigation.isFocused()) navigate()
	}

	function getIdempotencyKey(values: Values): string {
		const fingerprint = JSON.stringify(values)
		const key = idempotencyKeysByValues.current.get(fingerprint) ?? uuid.v4()
		idempotencyKeysByValues.current.set(fingerprint, key)
		return key
	}

	async function saveValues(values: Values): Promise<void> {
		const result = await onSave(values, getIdempotencyKey(values)).catch((error: unknown) => {
			// The save may have taken effect, and the list under this form must then show it.
			if (error instanceof ConnectionError) void refetchAffectedReads()
			throw error
		})
		await refetchAffectedReads()
		showToast({ message: getSavedMessage(result) })
		leaveScreen(onSaved ? () => onSaved(result) : navigation.goBack)
	}

	function finishDeletion(): void {
		leaveScreen(onDeleted ?? navigation.goBack)
		void refetchAffectedReads()
	}

	const hasFieldErrors = Object.keys(form.formState.errors).some((name) => name !== "root")
	return { ...form, hasFieldErrors, finishDeletion }
}
