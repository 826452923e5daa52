import type { ReactNode } from "react"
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

/** A failed save shows in the footer, which is visible wherever the form is scrolled to. */
export function AdminFormScreen({
	title,
	form,
	saveLabel = "Save",
	deletion,
	children,
}: AdminFormScreenProps) {
	const isOnline = useIsOnline()
	const saveError = form.hasFieldErrors ? "Check the fields marked above." : form.formError

	return (
		<DetailScreen
			title={title}
			footer={
				<>
					<ErrorNotice message={saveError} />
					<Button label={saveLabel} isLoading={form.isSubmitting} onPress={form.submit} />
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
				{deletion && <DeleteButton {...deletion} onDeleted={form.finishDeletion} />}
			</ScrollContent>
		</DetailScreen>
	)
}
