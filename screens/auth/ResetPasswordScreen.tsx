import { useState } from "react"
import { object, string } from "yup"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { FormTextField } from "../../components/ui/FormTextField"
import { ErrorNotice, Notice } from "../../components/ui/Notice"
import { PatchHeading } from "../../components/ui/PatchHeading"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { newPasswordSchema } from "../../helpers/validation"
import { useAppRuntime } from "../../hooks/useAppRuntime"
import { useServerForm } from "../../hooks/useServerForm"

const requestSchema = object({ email: string().trim().required("Enter your e-mail") })
const resetSchema = object({
	code: string().trim().required("Enter your reset code").max(64, "This code is too long"),
	password: newPasswordSchema,
})

export function ResetPasswordScreen() {
	const { anonymousApi, signIn } = useAppRuntime()
	const { control, setFocus, submit, isSubmitting, formError } = useServerForm({
		schema: resetSchema,
		defaultValues: { code: "", password: "" },
		onSubmit: async (body) =>
			signIn(await anonymousApi.request("post", "/auth/password-reset/accept", { body })),
	})
	return (
		<DetailScreen title="Reset password">
			<ScrollContent>
				<PatchHeading
					icon="key"
					accent="violet"
					title="Get back in"
					message="Your teacher or coordinator can give you a reset code."
				/>
				<Card>
					<FormTextField
						control={control}
						name="code"
						label="Reset code"
						placeholder="XXXX-XXXX-XXXX"
						autoCapitalize="characters"
						autoComplete="one-time-code"
						autoCorrect={false}
						returnKeyType="next"
						submitBehavior="submit"
						onSubmitEditing={() => setFocus("password")}
					/>
					<FormTextField
						control={control}
						name="password"
						label="New password"
						hint="At least 8 characters"
						isPassword
						autoComplete="new-password"
						returnKeyType="go"
						onSubmitEditing={submit}
					/>
					<ErrorNotice message={formError} />
					<Button label="Save and sign in" isLoading={isSubmitting} onPress={submit} />
				</Card>
				<CodeRequestCard />
			</ScrollContent>
		</DetailScreen>
	)
}

function CodeRequestCard() {
	const { anonymousApi } = useAppRuntime()
	const [isMailEnabled, setIsMailEnabled] = useState<boolean>()
	const { control, submit, isSubmitting, formError } = useServerForm({
		schema: requestSchema,
		defaultValues: { email: "" },
		async onSubmit(body) {
			const receipt = await anonymousApi.request("post", "/auth/password-reset/request", { body })
			setIsMailEnabled(receipt.isMailEnabled)
		},
	})
	if (isMailEnabled === false) {
		return (
			<Notice
				isAnnounced
				accent="amber"
				message="Your school does not send e-mail. Ask your teacher for a code."
			/>
		)
	}
	return (
		<Card>
			<SectionHeader title="Or get a code by e-mail" />
			<FormTextField
				control={control}
				name="email"
				label="Your e-mail"
				inputMode="email"
				autoComplete="username"
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="send"
				onSubmitEditing={submit}
			/>
			<ErrorNotice message={formError} />
			{isMailEnabled && (
				<Notice
					isAnnounced
					accent="green"
					icon="mail"
					message="If that address has an account, a code is on its way."
				/>
			)}
			<Button label="Send me a code" variant="tonal" isLoading={isSubmitting} onPress={submit} />
		</Card>
	)
}
