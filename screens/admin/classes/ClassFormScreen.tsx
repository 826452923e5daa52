import { useNavigation } from "@react-navigation/native"
import { object } from "yup"
import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { FormCard } from "../../../components/admin/FormCard"
import { FormLoader } from "../../../components/admin/FormLoader"
import { ArchiveCard } from "../../../components/people/ArchiveCard"
import { FormTextField } from "../../../components/ui/FormTextField"
import { PEOPLE_URLS } from "../../../helpers/people"
import { createTextSchema, MAX_LENGTHS } from "../../../helpers/validation"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

const classSchema = object({
	name: createTextSchema(MAX_LENGTHS.name).required("Enter a name"),
	term: createTextSchema(MAX_LENGTHS.name),
})

function ClassForm({ schoolClass }: { schoolClass?: Schemas["ClassDetail"] }) {
	const navigation = useNavigation<ScreenProps<"ClassForm">["navigation"]>()
	const { api } = useSession()
	const path = schoolClass && { class_id: schoolClass.id }
	const form = useAdminForm({
		schema: classSchema,
		defaultValues: { name: schoolClass?.name ?? "", term: schoolClass?.term ?? "" },
		affectedUrls: PEOPLE_URLS,
		onSave: (body, idempotencyKey) =>
			path
				? api.request("patch", "/classes/{class_id}", { path, body })
				: api.request("post", "/classes", { idempotencyKey, body }),
		getSavedMessage: ({ name }) => `${name} was saved`,
		onSaved: path ? undefined : ({ id }) => navigation.replace("ClassDetail", { classId: id }),
		// The class's own screen, under this form, closes too.
		onDeleted: () => navigation.pop(2),
	})
	return (
		<AdminFormScreen
			title={schoolClass ? "Edit class" : "New class"}
			form={form}
			deletion={
				path && {
					noun: "class",
					inUseAdvice: schoolClass?.archived ? undefined : "You can archive it instead.",
					onDelete: () => api.request("delete", "/classes/{class_id}", { path }),
				}
			}
		>
			<FormCard>
				<FormTextField
					control={form.control}
					name="name"
					label="Name"
					placeholder="Class 5A"
					characterLimit={MAX_LENGTHS.name}
					autoFocus={!schoolClass}
					autoCapitalize="words"
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("term")}
				/>
				<FormTextField
					control={form.control}
					name="term"
					label="Term (optional)"
					hint="It tells apart classes with the same name."
					characterLimit={MAX_LENGTHS.name}
					autoCapitalize="words"
					returnKeyType="done"
					onSubmitEditing={form.submit}
				/>
			</FormCard>
			{schoolClass && <ArchiveCard schoolClass={schoolClass} />}
		</AdminFormScreen>
	)
}

export function ClassFormScreen({ route }: ScreenProps<"ClassForm">) {
	const { classId } = route.params
	const query = useApiQuery("/classes/{class_id}", classId ? { path: { class_id: classId } } : null)
	if (!classId) return <ClassForm />
	return (
		<FormLoader title="Edit class" query={query}>
			{(schoolClass) => <ClassForm schoolClass={schoolClass} />}
		</FormLoader>
	)
}
