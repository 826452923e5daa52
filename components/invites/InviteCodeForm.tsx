import { useEffect, useEffectEvent } from "react"
import { StyleSheet } from "react-native"
import { object, string } from "yup"
import { INVITE_CODE_LENGTH, normalizeInviteCode } from "../../helpers/invites"
import { fonts } from "../../helpers/theme"
import { useAppRuntime } from "../../hooks/useAppRuntime"
import { useServerForm } from "../../hooks/useServerForm"
import type { Schemas } from "../../types/records"
import { DetailScreen } from "../layout/DetailScreen"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { FormTextField } from "../ui/FormTextField"
import { ErrorNotice } from "../ui/Notice"
import { PatchHeading } from "../ui/PatchHeading"
import { ScrollContent } from "../ui/ScrollContent"

export type VerifiedInvite = Schemas["InvitePreview"] & { code: string }

const codeSchema = object({
	code: string()
		.transform(normalizeInviteCode)
		.defined()
		.length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} letters and numbers`),
})

interface InviteCodeFormProps {
	/** A code from a link, which is looked up at once. */
	linkCode: string | undefined
	onVerified: (invite: VerifiedInvite) => void
}

export function InviteCodeForm({ linkCode, onVerified }: InviteCodeFormProps) {
	const { anonymousApi } = useAppRuntime()
	const { control, submit, isSubmitting, formError } = useServerForm({
		schema: codeSchema,
		defaultValues: { code: linkCode ?? "" },
		async onSubmit(body) {
			const preview = await anonymousApi.request("post", "/auth/invite/lookup", { body })
			onVerified({ ...preview, ...body })
		},
	})

	const submitLinkCode = useEffectEvent(submit)
	useEffect(() => {
		if (linkCode) submitLinkCode()
	}, [linkCode])

	return (
		<DetailScreen
			title="Your invite"
			footer={<Button label="Continue" isLoading={isSubmitting} onPress={submit} />}
		>
			<ScrollContent>
				<PatchHeading
					icon="ticket"
					accent="amber"
					title="Type your code"
					message="Find it in your e-mail or on your invite card."
				/>
				<Card>
					<FormTextField
						control={control}
						name="code"
						label="Invite code"
						placeholder="XXXX-XXXX-XXXX"
						hint="Big or small letters both work."
						autoFocus={!linkCode}
						autoCapitalize="characters"
						autoComplete="off"
						autoCorrect={false}
						returnKeyType="go"
						onSubmitEditing={submit}
						maxFontSizeMultiplier={1.3}
						contentStyle={styles.code}
					/>
					<ErrorNotice message={formError} />
				</Card>
			</ScrollContent>
		</DetailScreen>
	)
}

const styles = StyleSheet.create({
	code: { fontFamily: fonts.extraBold, fontSize: 20, letterSpacing: 1.5 },
})
