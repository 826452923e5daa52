import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { FormCard } from "../../../components/admin/FormCard"
import { FormLoader } from "../../../components/admin/FormLoader"
import { UploadField } from "../../../components/admin/UploadField"
import { ValueField } from "../../../components/admin/ValueField"
import { IconPicker } from "../../../components/admin/journey/IconPicker"
import { PatchPreview } from "../../../components/admin/journey/PatchPreview"
import { Button } from "../../../components/ui/Button"
import { FormTextField } from "../../../components/ui/FormTextField"
import { Notice } from "../../../components/ui/Notice"
import { JOURNEY_URLS } from "../../../helpers/content"
import { patchSchema } from "../../../helpers/contentSchemas"
import { formatCount } from "../../../helpers/text"
import { MAX_LENGTHS } from "../../../helpers/validation"
import { selectRecord } from "../../../hooks/selectRecord"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useInitialValueId } from "../../../hooks/useInitialValueId"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

export function PatchFormScreen({ route }: ScreenProps<"PatchForm">) {
	const { patchId, valueId } = route.params
	const query = useApiQuery("/patches", patchId ? {} : null)
	if (!patchId) return <PatchForm initialValueId={valueId} />
	return (
		<FormLoader title="Edit patch" query={selectRecord(query, patchId, "patch")}>
			{(patch) => <PatchForm patch={patch} initialValueId={patch.valueId} />}
		</FormLoader>
	)
}

interface PatchFormProps {
	patch?: Schemas["PatchRecord"]
	initialValueId: string | undefined
}

function PatchForm({ patch, initialValueId }: PatchFormProps) {
	const { api } = useSession()
	const path = patch && { patch_id: patch.id }
	const defaultValueId = useInitialValueId(initialValueId)
	const form = useAdminForm({
		schema: patchSchema,
		defaultValues: {
			valueId: defaultValueId,
			name: patch?.name ?? "",
			ruleMissionsApproved: patch?.ruleMissionsApproved ?? 1,
			icon: patch?.icon,
			imageKey: patch?.imageKey ?? null,
			hasPendingUpload: false,
		},
		affectedUrls: JOURNEY_URLS,
		onSave: ({ hasPendingUpload: _, ...body }, idempotencyKey) =>
			path
				? api.request("patch", "/patches/{patch_id}", { path, body })
				: api.request("post", "/patches", { idempotencyKey, body }),
		getSavedMessage: () => "Patch saved",
	})
	const { control, setValue } = form
	const { valueId, name, ruleMissionsApproved, icon: pickedIcon, imageKey } = form.watch()
	const value = useApiQuery("/values", {}).data?.items.find(({ id }) => id === valueId)
	const icon = pickedIcon ?? value?.icon ?? "heart"
	const accent = value?.accentColor ?? "rose"
	// The field holds text while it is being edited.
	const requiredCount = Number(ruleMissionsApproved)
	const setImageKey = (key: string | null) => setValue("imageKey", key, { shouldDirty: true })

	return (
		<AdminFormScreen
			title={patch ? "Edit patch" : "New patch"}
			form={form}
			deletion={
				path && {
					noun: "patch",
					onDelete: () => api.request("delete", "/patches/{patch_id}", { path }),
				}
			}
		>
			<FormCard>
				<ValueField control={control} name="valueId" />
				<FormTextField
					control={control}
					name="name"
					label="Name"
					characterLimit={MAX_LENGTHS.name}
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("ruleMissionsApproved")}
				/>
				<FormTextField
					control={control}
					name="ruleMissionsApproved"
					label="Approved missions needed"
					hint="Past approvals count too"
					inputMode="numeric"
					returnKeyType="done"
				/>
				{value && requiredCount > value.missionCount && (
					<Notice
						accent="amber"
						isAnnounced
						message={`${value.name} has ${formatCount(value.missionCount, "mission")}, so nobody can earn this patch yet.`}
					/>
				)}
			</FormCard>
			<FormCard title="Icon or picture">
				<PatchPreview
					name={name.trim() || "Your patch"}
					caption={
						value && requiredCount > 0
							? `For ${formatCount(requiredCount, `${value.name} mission`)}`
							: "It takes the colour of its value."
					}
					icon={icon}
					accent={accent}
					imageKey={imageKey}
				/>
				{imageKey ? (
					<Button
						label="Remove picture"
						icon="trash-outline"
						variant="tonal"
						isCompact
						onPress={() => setImageKey(null)}
					/>
				) : (
					<IconPicker
						value={icon}
						accent={accent}
						onChange={(nextIcon) => setValue("icon", nextIcon, { shouldDirty: true })}
					/>
				)}
				<UploadField
					control={control}
					name="hasPendingUpload"
					mediaType="photo"
					isFull={!!imageKey}
					onUploaded={({ mediaKey }) => setImageKey(mediaKey)}
				/>
			</FormCard>
		</AdminFormScreen>
	)
}
