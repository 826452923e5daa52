import { useController } from "react-hook-form"
import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { AttachedVideo } from "../../../components/admin/AttachedVideo"
import { FormCard } from "../../../components/admin/FormCard"
import { FormLoader } from "../../../components/admin/FormLoader"
import { UploadField } from "../../../components/admin/UploadField"
import { ValueField } from "../../../components/admin/ValueField"
import { FormTextField } from "../../../components/ui/FormTextField"
import { SelectField } from "../../../components/ui/SelectField"
import { SwitchRow } from "../../../components/ui/SwitchRow"
import { LIBRARY_SECTIONS } from "../../../helpers/content"
import { CONTENT_LIMITS, mediaItemSchema } from "../../../helpers/contentSchemas"
import { MAX_LENGTHS } from "../../../helpers/validation"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

export function MediaItemFormScreen({ route }: ScreenProps<"MediaItemForm">) {
	const { itemId } = route.params
	const query = useApiQuery("/media-items/{item_id}", itemId ? { path: { item_id: itemId } } : null)
	if (!itemId) return <MediaItemForm />
	return (
		<FormLoader title="Edit video" query={query}>
			{(item) => <MediaItemForm item={item} />}
		</FormLoader>
	)
}

function getSaveLabel(wasPublished: boolean, isPublished: boolean): string {
	if (!isPublished) return "Save as draft"
	return wasPublished ? "Save" : "Save and publish"
}

function MediaItemForm({ item }: { item?: Schemas["MediaItemRecord"] }) {
	const { api } = useSession()
	const path = item && { item_id: item.id }
	const wasPublished = !!item?.publishedAt
	const form = useAdminForm({
		schema: mediaItemSchema,
		defaultValues: {
			video: item?.video ?? null,
			title: item?.title ?? "",
			description: item?.description ?? "",
			section: item?.section ?? "value",
			valueId: item?.valueId ?? null,
			isPublished: wasPublished,
			hasPendingUpload: false,
		},
		affectedUrls: ["/media-items"],
		onSave({ video, isPublished, hasPendingUpload: _, ...fields }, idempotencyKey) {
			const publishedAt = isPublished ? (item?.publishedAt ?? new Date().toISOString()) : null
			// The schema refuses a null video.
			const body = { ...fields, videoKey: video!.mediaKey, publishedAt }
			return path
				? api.request("patch", "/media-items/{item_id}", { path, body })
				: api.request("post", "/media-items", { idempotencyKey, body })
		},
		getSavedMessage({ publishedAt }) {
			if (!publishedAt) return "Draft saved"
			return wasPublished ? "Video saved" : "Video published"
		},
	})
	const { control } = form
	const video = useController({ control, name: "video" })
	const section = useController({ control, name: "section" }).field
	const isPublished = useController({ control, name: "isPublished" }).field

	return (
		<AdminFormScreen
			title={item ? "Edit video" : "New video"}
			form={form}
			saveLabel={getSaveLabel(wasPublished, isPublished.value)}
			deletion={
				path && {
					noun: "video",
					onDelete: () => api.request("delete", "/media-items/{item_id}", { path }),
				}
			}
		>
			<FormCard>
				{video.field.value && (
					<AttachedVideo
						video={video.field.value}
						title="Video"
						onRemove={() => video.field.onChange(null)}
					/>
				)}
				<UploadField
					control={control}
					name="hasPendingUpload"
					mediaType="video"
					isFull={!!video.field.value}
					onUploaded={video.field.onChange}
					error={video.fieldState.error?.message}
				/>
			</FormCard>
			<FormCard>
				<FormTextField
					control={control}
					name="title"
					label="Title"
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
					characterLimit={CONTENT_LIMITS.mediaDescriptionLength}
				/>
				<SelectField
					label="Section"
					options={LIBRARY_SECTIONS}
					value={section.value}
					onChange={section.onChange}
				/>
				<ValueField control={control} name="valueId" isOptional />
			</FormCard>
			<FormCard>
				<SwitchRow
					title="Published"
					subtitle={
						isPublished.value
							? "Everyone at school can watch it."
							: "Only coordinators see a draft."
					}
					value={isPublished.value}
					onChange={isPublished.onChange}
				/>
			</FormCard>
		</AdminFormScreen>
	)
}
