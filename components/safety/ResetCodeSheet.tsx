import { useState } from "react"
import { formatDateTime } from "../../helpers/dates"
import { getFirstName } from "../../helpers/text"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useSession } from "../../hooks/useSession"
import { useSingleFlight } from "../../hooks/useSingleFlight"
import { getErrorMessage } from "../../services/api/errors"
import type { Schemas } from "../../types/records"
import { Button } from "../ui/Button"
import { CodeDisplay } from "../ui/CodeDisplay"
import { ErrorNotice } from "../ui/Notice"
import { Sheet } from "../ui/Sheet"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"

interface ResetCodeSheetProps {
	userId: string
	userName: string
	isOpen: boolean
	onClose: () => void
}

interface IssueState {
	isLoading?: boolean
	issuedCode?: Schemas["IssuedResetCode"]
	errorMessage?: string
}

function ResetCodeContent({ userId, userName, onClose }: Omit<ResetCodeSheetProps, "isOpen">) {
	const { api } = useSession()
	const runOnce = useSingleFlight()
	const [{ isLoading, issuedCode, errorMessage }, setState] = useState<IssueState>({})
	const firstName = getFirstName(userName)
	// The spaces make a screen reader spell the code.
	useAnnouncement(issuedCode && `The code is ${[...issuedCode.code].join(" ")}`)

	function issueCode(): Promise<void> {
		setState({ isLoading: true })
		return api
			.request("post", "/users/{user_id}/password-reset", { path: { user_id: userId } })
			.then(
				(code) => setState({ issuedCode: code }),
				(error: unknown) => setState({ errorMessage: getErrorMessage(error) }),
			)
	}

	return issuedCode ? (
		<Column gap="md">
			<CodeDisplay code={issuedCode.code} />
			<Text color="textMuted">
				{firstName} taps “Forgot your password?” and types this code. It works once, until{" "}
				{formatDateTime(issuedCode.expiresAt)}.
			</Text>
			<Button label="Done" onPress={onClose} />
		</Column>
	) : (
		<Column gap="md">
			<Text color="textMuted">
				With a code, {firstName} chooses a new password. Give it to nobody else. Earlier codes stop
				working.
			</Text>
			<ErrorNotice message={errorMessage} />
			<Button
				label="Create code"
				icon="key"
				isLoading={isLoading}
				onPress={() => runOnce(issueCode)}
			/>
		</Column>
	)
}

/** Issues a password reset code. Closing the sheet unmounts its content, and so drops the code. */
export function ResetCodeSheet({ isOpen, ...props }: ResetCodeSheetProps) {
	return (
		<Sheet
			title={`Reset code for ${getFirstName(props.userName)}`}
			isOpen={isOpen}
			onClose={props.onClose}
		>
			<ResetCodeContent {...props} />
		</Sheet>
	)
}
