import { useController } from "react-hook-form"
import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { FormCard } from "../../../components/admin/FormCard"
import { FormLoader } from "../../../components/admin/FormLoader"
import { ValueField } from "../../../components/admin/ValueField"
import { Chip } from "../../../components/ui/Chip"
import { FieldMessage } from "../../../components/ui/FieldMessage"
import { FormTextField } from "../../../components/ui/FormTextField"
import type { IconName } from "../../../components/ui/Icon"
import { Column, Row } from "../../../components/ui/Stack"
import { JOURNEY_URLS, toggleItem } from "../../../helpers/content"
import { CONTENT_LIMITS, missionSchema } from "../../../helpers/contentSchemas"
import type { ProofType } from "../../../helpers/proof"
import { MAX_LENGTHS } from "../../../helpers/validation"
import { selectRecord } from "../../../hooks/selectRecord"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useInitialValueId } from "../../../hooks/useInitialValueId"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

const PROOF_OPTIONS: { proofType: ProofType; label: string; icon: IconName }[] = [
	{ proofType: "photo", label: "Photo", icon: "camera" },
	{ proofType: "text", label: "Text", icon: "create" },
	{ proofType: "video", label: "Video", icon: "videocam" },
]

export function MissionFormScreen({ route }: ScreenProps<"MissionForm">) {
	const { missionId, valueId } = route.params
	const query = useApiQuery("/missions", missionId ? {} : null)
	if (!missionId) return <MissionForm initialValueId={valueId} />
	return (
		<FormLoader title="Edit mission" query={selectRecord(query, missionId, "mission")}>
			{(mission) => <MissionForm mission={mission} initialValueId={mission.valueId} />}
		</FormLoader>
	)
}

interface MissionFormProps {
	mission?: Schemas["MissionRecord"]
	initialValueId: string | undefined
}

function MissionForm({ mission, initialValueId }: MissionFormProps) {
	const { api } = useSession()
	const path = mission && { mission_id: mission.id }
	const defaultValueId = useInitialValueId(initialValueId)
	const form = useAdminForm({
		schema: missionSchema,
		defaultValues: {
			valueId: defaultValueId,
			title: mission?.title ?? "",
			instructions: mission?.instructions ?? "",
			points: mission?.points ?? 10,
			proofTypes: mission?.proofTypes ?? ["photo", "text"],
		},
		affectedUrls: JOURNEY_URLS,
		onSave: (body, idempotencyKey) =>
			path
				? api.request("patch", "/missions/{mission_id}", { path, body })
				: api.request("post", "/missions", { idempotencyKey, body }),
		getSavedMessage: () => "Mission saved",
	})
	const { control } = form
	const { field: proofField, fieldState: proofState } = useController({
		control,
		name: "proofTypes",
	})

	return (
		<AdminFormScreen
			title={mission ? "Edit mission" : "New mission"}
			form={form}
			deletion={
				path && {
					noun: "mission",
					onDelete: () => api.request("delete", "/missions/{mission_id}", { path }),
				}
			}
		>
			<FormCard>
				<ValueField control={control} name="valueId" />
				<FormTextField
					control={control}
					name="title"
					label="Title"
					characterLimit={MAX_LENGTHS.name}
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("instructions")}
				/>
				<FormTextField
					control={control}
					name="instructions"
					label="Instructions"
					multiline
					characterLimit={CONTENT_LIMITS.instructionsLength}
				/>
				<FormTextField
					control={control}
					name="points"
					label="Points"
					hint={
						mission?.releaseCount
							? "From 1 to 100. A change also applies to students who already finished."
							: "From 1 to 100"
					}
					inputMode="numeric"
					returnKeyType="done"
				/>
			</FormCard>
			<FormCard title="Proof" hint="Students send any one of these.">
				<Column>
					<Row wrap>
						{PROOF_OPTIONS.map(({ proofType, label, icon }) => {
							const isSelected = proofField.value.includes(proofType)
							return (
								<Chip
									key={proofType}
									label={label}
									icon={isSelected ? "checkmark" : icon}
									selectionRole="checkbox"
									isSelected={isSelected}
									onPress={() => proofField.onChange(toggleItem(proofField.value, proofType))}
								/>
							)
						})}
					</Row>
					<FieldMessage error={proofState.error?.message} />
				</Column>
			</FormCard>
		</AdminFormScreen>
	)
}
