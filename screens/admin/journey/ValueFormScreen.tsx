import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { FormCard } from "../../../components/admin/FormCard"
import { FormLoader } from "../../../components/admin/FormLoader"
import { ColorPicker } from "../../../components/admin/journey/ColorPicker"
import { IconPicker } from "../../../components/admin/journey/IconPicker"
import { PatchPreview } from "../../../components/admin/journey/PatchPreview"
import { FormTextField } from "../../../components/ui/FormTextField"
import { JOURNEY_URLS } from "../../../helpers/content"
import { CONTENT_LIMITS, valueSchema } from "../../../helpers/contentSchemas"
import { MAX_LENGTHS } from "../../../helpers/validation"
import { selectRecord } from "../../../hooks/selectRecord"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

export function ValueFormScreen({ route }: ScreenProps<"ValueForm">) {
	const { valueId } = route.params
	const query = useApiQuery("/values", valueId ? {} : null)
	if (!valueId) return <ValueForm />
	return (
		<FormLoader title="Edit value" query={selectRecord(query, valueId, "value")}>
			{(value) => <ValueForm value={value} />}
		</FormLoader>
	)
}

function ValueForm({ value }: { value?: Schemas["ValueRecord"] }) {
	const { api } = useSession()
	const path = value && { value_id: value.id }
	const form = useAdminForm({
		schema: valueSchema,
		defaultValues: {
			name: value?.name ?? "",
			description: value?.description ?? "",
			icon: value?.icon ?? "heart",
			accentColor: value?.accentColor ?? "rose",
		},
		affectedUrls: JOURNEY_URLS,
		onSave: (body, idempotencyKey) =>
			path
				? api.request("patch", "/values/{value_id}", { path, body })
				: api.request("post", "/values", { idempotencyKey, body }),
		getSavedMessage: () => "Value saved",
	})
	const { control, setValue } = form
	const [name, icon, accentColor] = form.watch(["name", "icon", "accentColor"])

	return (
		<AdminFormScreen
			title={value ? "Edit value" : "New value"}
			form={form}
			deletion={
				path && {
					noun: "value",
					inUseAdvice: "Move those to another value, or delete them first.",
					onDelete: () => api.request("delete", "/values/{value_id}", { path }),
				}
			}
		>
			<FormCard>
				<FormTextField
					control={control}
					name="name"
					label="Name"
					characterLimit={MAX_LENGTHS.name}
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("description")}
				/>
				<FormTextField
					control={control}
					name="description"
					label="Description (optional)"
					multiline
					characterLimit={CONTENT_LIMITS.valueDescriptionLength}
				/>
			</FormCard>
			<FormCard title="Colour and icon">
				<PatchPreview
					name={name.trim() || "Your value"}
					caption="Its missions and patches share this look."
					icon={icon}
					accent={accentColor}
				/>
				<ColorPicker
					value={accentColor}
					onChange={(accent) => setValue("accentColor", accent, { shouldDirty: true })}
				/>
				<IconPicker
					value={icon}
					accent={accentColor}
					onChange={(pickedIcon) => setValue("icon", pickedIcon, { shouldDirty: true })}
				/>
			</FormCard>
		</AdminFormScreen>
	)
}
