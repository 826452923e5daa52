import { useController } from "react-hook-form"
import { object, string } from "yup"
import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { ClassSelectField } from "../../../components/admin/ClassSelectField"
import { FormCard } from "../../../components/admin/FormCard"
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from "../../../components/people/inputProps"
import { Button } from "../../../components/ui/Button"
import { FieldLabel } from "../../../components/ui/FieldLabel"
import { FieldMessage } from "../../../components/ui/FieldMessage"
import { FormTextField } from "../../../components/ui/FormTextField"
import { SegmentedControl } from "../../../components/ui/SegmentedControl"
import { Column } from "../../../components/ui/Stack"
import { getInviteeName } from "../../../helpers/invites"
import { emailSchema, PEOPLE_URLS, ROLE_OPTIONS, roleSchema } from "../../../helpers/people"
import { createTextSchema, MAX_LENGTHS } from "../../../helpers/validation"
import { useWritableClasses } from "../../../hooks/useActiveClass"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useSession } from "../../../hooks/useSession"
import type { RootParams, ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

const inviteSchema = object({
	role: roleSchema,
	name: createTextSchema(MAX_LENGTHS.name).when(["role", "email"], ([role, email], name) =>
		role === "student" && !email ? name.required("Enter a name or an e-mail address") : name,
	),
	email: emailSchema.when("role", ([role], email) =>
		role === "student" ? email : email.required("Enter an e-mail address"),
	),
	classId: string()
		.nullable()
		.defined()
		.when("role", ([role], classId) =>
			role === "student" ? classId.required("Choose a class") : classId,
		),
})

function getDefaultValues({ classId, previousInvite }: RootParams["InviteForm"]) {
	if (!previousInvite) {
		return { role: "student" as const, name: "", email: "", classId: classId ?? null }
	}
	return {
		role: previousInvite.role,
		name: previousInvite.name ?? "",
		email: previousInvite.isEmailGenerated ? "" : previousInvite.email,
		classId: previousInvite.isClassArchived ? null : previousInvite.classId,
	}
}

function describeOutcome(invite: Schemas["InviteResult"]): string {
	const name = getInviteeName(invite)
	if (invite.outcome === "invite") return "The invite is ready"
	if (invite.outcome === "enroll") return `${name} has an account and joined ${invite.className}`
	return `${name} ${invite.status === "open" ? "already has this invite" : "has already joined"}`
}

export function InviteFormScreen({ navigation, route }: ScreenProps<"InviteForm">) {
	const { api } = useSession()
	const hasActiveClass = useWritableClasses().length > 0
	const form = useAdminForm({
		schema: inviteSchema,
		defaultValues: getDefaultValues(route.params),
		affectedUrls: PEOPLE_URLS,
		onSave: ({ name, email, ...body }, idempotencyKey) =>
			api.request("post", "/invites", {
				idempotencyKey,
				body: { ...body, name: name || null, email: email || null },
			}),
		getSavedMessage: describeOutcome,
		onSaved: ({ id, status }) =>
			status === "open"
				? navigation.replace("InviteDetail", { inviteId: id })
				: navigation.goBack(),
	})
	const { control } = form
	const role = useController({ control, name: "role" })
	const classId = useController({ control, name: "classId" })
	const isStudent = role.field.value === "student"

	function handleRoleChange(value: string): void {
		role.field.onChange(value)
		form.clearErrors()
	}

	return (
		<AdminFormScreen title="Invite someone" form={form} saveLabel="Create invite">
			<SegmentedControl
				segments={ROLE_OPTIONS}
				value={role.field.value}
				onChange={handleRoleChange}
			/>
			<FieldMessage error={role.fieldState.error?.message} />
			<FormCard>
				<FormTextField
					control={control}
					name="name"
					{...NAME_INPUT_PROPS}
					onSubmitEditing={() => form.setFocus("email")}
				/>
				<FormTextField
					control={control}
					name="email"
					{...EMAIL_INPUT_PROPS}
					hint={isStudent ? "No e-mail? Leave it empty to get a sign-in address." : undefined}
					// An address makes the name optional.
					onChange={() => form.clearErrors("name")}
				/>
				{hasActiveClass ? (
					<ClassSelectField
						label="Class"
						emptyLabel={isStudent ? undefined : "No class"}
						value={classId.field.value}
						onChange={classId.field.onChange}
						error={classId.fieldState.error?.message}
					/>
				) : (
					<Column>
						<FieldLabel label="Class" />
						<Button
							label="Create a class"
							variant="tonal"
							onPress={() => navigation.navigate("ClassForm", {})}
						/>
						<FieldMessage
							error={classId.fieldState.error?.message}
							hint="Students need a class to join."
						/>
					</Column>
				)}
			</FormCard>
		</AdminFormScreen>
	)
}
