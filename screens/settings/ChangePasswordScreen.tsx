import { object, string } from "yup"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { FormTextField } from "../../components/ui/FormTextField"
import { ErrorNotice } from "../../components/ui/Notice"
import { PatchHeading } from "../../components/ui/PatchHeading"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { UsernameField } from "../../components/ui/UsernameField"
import { newPasswordSchema } from "../../helpers/validation"
import { useToast } from "../../hooks/useOverlays"
import { useProfile } from "../../hooks/useProfile"
import { useServerForm } from "../../hooks/useServerForm"
import { useSession } from "../../hooks/useSession"
import type { ScreenProps } from "../../types/navigation"

const passwordChangeSchema = object({
	currentPassword: string().required("Enter your current password"),
	newPassword: newPasswordSchema,
})

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
	const { api } = useSession()
	const { email } = useProfile()
	const showToast = useToast()
	const { control, setFocus, submit, isSubmitting, formError } = useServerForm({
		schema: passwordChangeSchema,
		defaultValues: { currentPassword: "", newPassword: "" },
		async onSubmit(body) {
			await api.request("post", "/me/password", { body })
			showToast({ message: "Your password is changed" })
			navigation.goBack()
		},
	})
	return (
		<DetailScreen
			title="Change password"
			footer={
				<>
					<ErrorNotice message={formError} />
					<Button label="Save password" isLoading={isSubmitting} onPress={submit} />
				</>
			}
		>
			<ScrollContent>
				<PatchHeading
					icon="key"
					accent="violet"
					title="Keep it secret"
					message="You will be signed out on your other phones."
				/>
				<Card>
					<UsernameField email={email} />
					<FormTextField
						control={control}
						name="currentPassword"
						label="Current password"
						isPassword
						autoComplete="current-password"
						returnKeyType="next"
						submitBehavior="submit"
						onSubmitEditing={() => setFocus("newPassword")}
					/>
					<FormTextField
						control={control}
						name="newPassword"
						label="New password"
						hint="At least 8 characters"
						isPassword
						autoComplete="new-password"
						returnKeyType="go"
						onSubmitEditing={submit}
					/>
				</Card>
			</ScrollContent>
		</DetailScreen>
	)
}
