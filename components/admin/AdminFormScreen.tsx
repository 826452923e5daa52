import { useState, type ReactNode } from "react"
import type { AdminFormState } from "../../hooks/useAdminForm"
import { useIsOnline } from "../../hooks/useSession"
import { DetailScreen } from "../layout/DetailScreen"
import { Button } from "../ui/Button"
import { ErrorNotice, Notice } from "../ui/Notice"
import { ScrollContent } from "../ui/ScrollContent"
import { DeleteButton, type Deletion } from "./DeleteButton"

interface AdminFormScreenProps {
	title: string
	/** From `useAdminForm`. */
	form: AdminFormState
	saveLabel?: string

	/** Omit it while the record does not exist yet. */
	deletion?: Deletion
	/** The form's cards. */
	children: ReactNode
}

/** Failures show in the footer, which is visible wherever the form is scrolled to. */
export function AdminFormScreen({
	title,
	form,
	saveLabel = "Save",
	deletion,
	children,
}: AdminFormScreenProps) {
	const isOnline = useIsOnline()
	const [deletionError, setDeletionError] = useState<string>()
	const saveError = form.hasFieldErrors ? "Check the fields marked above." : form.formError

	function handleSave(): void {
		setDeletionError(undefined)
		form.submit()
	}

	return (
		<DetailScreen
			title={title}
			footer={
				<>
					<ErrorNotice message={deletionError ?? saveError} />
					<Button
						label={saveLabel}
						isLoading={form.isSubmitting}

						onPress={handleSave}
					/>
				</>
			}
		>
			<ScrollContent>
				{!isOnline && (
					<Notice
						icon="cloud-offline"
						accent="amber"
						message="Saving needs a connection. What you type stays here."
					/>
				)}
				{children}
				{deletion && (
					<DeleteButton
						{...deletion}
						onDeleted={form.finishDeletion}
						onErrorChange={setDeletionError}
					/>
				)}
			</ScrollContent>
		</DetailScreen>
	)
}
