import { useNavigation } from "@react-navigation/native"
import { useController } from "react-hook-form"
import { object } from "yup"
import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { FormCard } from "../../../components/admin/FormCard"
import { FormLoader } from "../../../components/admin/FormLoader"
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from "../../../components/people/inputProps"
import { FormTextField } from "../../../components/ui/FormTextField"
import { Notice } from "../../../components/ui/Notice"
import { SelectField } from "../../../components/ui/SelectField"
import { emailSchema, PEOPLE_URLS, ROLE_OPTIONS, roleSchema } from "../../../helpers/people"
import { createTextSchema, MAX_LENGTHS } from "../../../helpers/validation"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useProfile } from "../../../hooks/useProfile"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Profile } from "../../../types/records"

const userSchema = object({
	name: createTextSchema(MAX_LENGTHS.name).required("Enter a name"),
	email: emailSchema.required("Enter an e-mail address"),
	role: roleSchema,
})

function UserForm({ user }: { user: Profile }) {
	const navigation = useNavigation<ScreenProps<"UserForm">["navigation"]>()
	const { api } = useSession()
	const isOwnAccount = useProfile().id === user.id
	const form = useAdminForm({
		schema: userSchema,
		defaultValues: { name: user.name, email: user.email, role: user.role },
		affectedUrls: PEOPLE_URLS,
		onSave: (body) =>
			api.request("patch", "/users/{user_id}", { path: { user_id: user.id }, body }),
		getSavedMessage: ({ name }) => `${name} was saved`,
		onSaved: ({ role }) =>
			isOwnAccount && role !== "coordinator" ? navigation.popToTop() : navigation.goBack(),
	})
	const { field: role, fieldState } = useController({ control: form.control, name: "role" })
	const losesClasses =
		user.classes.length > 0 && (role.value === "student") !== (user.role === "student")
	return (
		<AdminFormScreen title="Edit user" form={form}>
			<FormCard>
				<FormTextField
					control={form.control}
					name="name"
					{...NAME_INPUT_PROPS}
					onSubmitEditing={() => form.setFocus("email")}
				/>
				<FormTextField
					control={form.control}
					name="email"
					{...EMAIL_INPUT_PROPS}
					hint="They sign in with this address."
				/>
				<SelectField
					label="Role"
					options={ROLE_OPTIONS}
					value={role.value}
					onChange={role.onChange}
					error={fieldState.error?.message}
				/>
				{losesClasses && (
					<Notice
						accent="amber"
						icon="warning"
						isAnnounced
						message={`Saving removes ${user.name} from all their classes.`}
					/>
				)}
				{isOwnAccount && role.value !== "coordinator" && (
					<Notice
						accent="amber"
						icon="warning"
						isAnnounced
						message="You will lose the Admin tab."
					/>
				)}
			</FormCard>
		</AdminFormScreen>
	)
}

export function UserFormScreen({ route }: ScreenProps<"UserForm">) {
	const query = useApiQuery("/users/{user_id}", { path: { user_id: route.params.userId } })
	return (
		<FormLoader title="Edit user" query={query}>
			{(user) => <UserForm user={user} />}
		</FormLoader>
	)
}
