import { StyleSheet } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { object, string } from "yup"
import { BrandMark } from "../../components/layout/BrandMark"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { FormTextField } from "../../components/ui/FormTextField"
import { ErrorNotice, Notice } from "../../components/ui/Notice"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { Column } from "../../components/ui/Stack"
import { spacing } from "../../helpers/theme"
import { useAppRuntime, useAuthSnapshot } from "../../hooks/useAppRuntime"
import { useIsShortLayout } from "../../hooks/useIsShortLayout"
import { useServerForm } from "../../hooks/useServerForm"
import type { ScreenProps } from "../../types/navigation"

const credentialsSchema = object({
	email: string().trim().required("Enter your e-mail"),
	password: string().required("Enter your password"),
})

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
	const { anonymousApi, signIn } = useAppRuntime()
	const { hasSessionExpired } = useAuthSnapshot()
	const { control, setFocus, submit, isSubmitting, formError } = useServerForm({
		schema: credentialsSchema,
		defaultValues: { email: "", password: "" },
		onSubmit: async (body) => signIn(await anonymousApi.request("post", "/auth/login", { body })),
	})
	const isShort = useIsShortLayout()
	return (
		<SafeAreaView style={styles.screen}>
			<ScrollContent>
				<Column justify="center" gap={isShort ? "sm" : "lg"} style={styles.content}>
					<BrandMark isCompact={isShort} />
					<Card style={[styles.form, !isShort && styles.spaciousForm]}>
						{hasSessionExpired && (
							<Notice
								isAnnounced
								message="Please sign in again. Anything you had not sent is still saved."
							/>
						)}
						<FormTextField
							control={control}
							name="email"
							label="E-mail"
							inputMode="email"
							autoComplete="username"
							autoCapitalize="none"
							autoCorrect={false}
							returnKeyType="next"
							submitBehavior="submit"
							onSubmitEditing={() => setFocus("password")}
						/>
						<FormTextField
							control={control}
							name="password"
							label="Password"
							isPassword
							autoComplete="current-password"
							returnKeyType="go"
							onSubmitEditing={submit}
						/>
						<ErrorNotice message={formError} />
						<Button label="Sign in" isLoading={isSubmitting} onPress={submit} />
						<Button
							label="Forgot your password?"
							variant="text"
							isCompact
							onPress={() => navigation.navigate("ResetPassword")}
						/>
					</Card>
				</Column>
				<Button
					label="I have an invite code"
					icon="ticket-outline"
					variant="surface"
					onPress={() => navigation.navigate("AcceptInvite", {})}
				/>
			</ScrollContent>
		</SafeAreaView>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	content: { flexGrow: 1 },
	form: { paddingBottom: spacing.xxs },
	spaciousForm: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
})
