import { object } from "yup"
import { ROLE_LABELS } from "../../helpers/text"
import { createTextSchema, MAX_LENGTHS, newPasswordSchema } from "../../helpers/validation"
import { useAppRuntime } from "../../hooks/useAppRuntime"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import { useServerForm } from "../../hooks/useServerForm"
import { DetailScreen } from "../layout/DetailScreen"
import { ClassRulesAndPrivacy } from "../safety/ClassRulesAndPrivacy"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { FormTextField } from "../ui/FormTextField"
import { ErrorNotice } from "../ui/Notice"
import { PatchHeading } from "../ui/PatchHeading"
import { ScrollContent } from "../ui/ScrollContent"
import { UsernameField } from "../ui/UsernameField"
import type { VerifiedInvite } from "./InviteCodeForm"

const accountSchema = object({
	name: createTextSchema(MAX_LENGTHS.name).required("Enter your name"),
	password: newPasswordSchema,
})

export function InviteAccountForm({ invite }: { invite: VerifiedInvite }) {
	const { anonymousApi, signIn } = useAppRuntime()
	const { control, formState, setFocus, submit, isSubmitting, formError } = useServerForm({
		schema: accountSchema,
		defaultValues: { name: invite.name ?? "", password: "" },
		async onSubmit(values) {
			const body = { ...values, code: invite.code }
			await signIn(await anonymousApi.request("post", "/auth/invite/accept", { body }))
		},
	})
	useDiscardGuard(formState.isDirty)

	return (
		<DetailScreen
			title="Your invite"
			footer={
				<>
					<ErrorNotice message={formError} />
					<Button label="Join" isLoading={isSubmitting} onPress={submit} />
				</>
			}
		>
			<ScrollContent>
				<PatchHeading
					icon="happy"
					accent="mint"
					title={`Welcome to ${invite.className ?? "Kindpatch"}!`}
					message={`You are joining as a ${ROLE_LABELS[invite.role].toLowerCase()}.`}
				/>
				<Card>
					<FormTextField
						control={control}
						name="name"
						label="Your name"
						characterLimit={MAX_LENGTHS.name}
						autoComplete="name"
						autoCapitalize="words"
						autoCorrect={false}
						returnKeyType="next"
						submitBehavior="submit"
						onSubmitEditing={() => setFocus("password")}
					/>
					<UsernameField email={invite.email} hint={`Next time, sign in with ${invite.email}`} />
					<FormTextField
						control={control}
						name="password"
						label="Choose a password"
						hint="8 or more characters. Keep it secret."
						isPassword
						autoComplete="new-password"
						returnKeyType="done"
					/>
				</Card>
				<ClassRulesAndPrivacy />
			</ScrollContent>
		</DetailScreen>
	)
}
