import { useState } from "react"
import { useForm } from "react-hook-form"
import { object } from "yup"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { MediaPickerPanel } from "../../components/media/MediaPickerPanel"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { FormTextField } from "../../components/ui/FormTextField"
import { ErrorNotice } from "../../components/ui/Notice"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { Column, Row } from "../../components/ui/Stack"
import { Text } from "../../components/ui/Text"
import { createResolver } from "../../helpers/formResolver"
import { phoneSchema } from "../../helpers/validation"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import {
	applyPhotoChange,
	useDisplayedProfile,
	type PhotoChange,
} from "../../hooks/useDisplayedProfile"
import { useMediaPicker } from "../../hooks/useMediaPicker"
import { useToast } from "../../hooks/useOverlays"
import { useIsOnline, useSession } from "../../hooks/useSession"
import { useSingleFlight } from "../../hooks/useSingleFlight"
import { useEnqueue, useQueueItems } from "../../hooks/useUploadQueue"
import type { ScreenProps } from "../../types/navigation"

const profileSchema = object({ phone: phoneSchema })

export function EditProfileScreen({ navigation, route }: ScreenProps<"EditProfile">) {
	const { queueItemId } = route.params
	const { files } = useSession()
	const displayedProfile = useDisplayedProfile()
	const queueItem = useQueueItems("updateProfile").find(({ id }) => id === queueItemId)
	const enqueue = useEnqueue()
	const showToast = useToast()
	const isOnline = useIsOnline()
	const runOnce = useSingleFlight()
	const { control, handleSubmit, formState } = useForm({
		resolver: createResolver(profileSchema),
		defaultValues: { phone: (queueItem?.write ?? displayedProfile.profile).phone ?? "" },
	})
	const [photoChange, setPhotoChange] = useState<PhotoChange>()
	const picker = useMediaPicker({
		mediaTypes: ["photo"],
		onPicked: (attachment) => setPhotoChange({ attachment, removesMedia: false }),
	})
	const allowLeaving = useDiscardGuard(formState.isDirty || !!photoChange)

	const { attachment = null, removesMedia = false } = photoChange ?? queueItem?.write ?? {}
	const { profile, localPhotoUri } = applyPhotoChange(
		displayedProfile,
		{ attachment, removesMedia },
		files,
	)
	const hasPhoto = !!(profile.photoKey ?? localPhotoUri)

	const saveProfile = handleSubmit(async ({ phone }) => {
		const item = await enqueue(
			{ type: "updateProfile", phone: phone || null, attachment, removesMedia },
			{ replacedItemId: queueItemId },
		)
		if (!item) return
		if (!isOnline) showToast({ message: "Saved. It will upload when you are back online." })
		allowLeaving()
		navigation.goBack()
	})

	return (
		<DetailScreen
			title="Edit profile"
			footer={
				<Button
					label="Save"
					isLoading={formState.isSubmitting}
					disabled={picker.isPreparing}
					onPress={() => runOnce(saveProfile)}
				/>
			}
		>
			<ScrollContent>
				<ErrorNotice message={queueItem?.failureMessage ?? undefined} />
				<Card>
					<Column align="center" gap="xs">
						<Avatar person={profile} size={112} localUri={localPhotoUri} />
						<Column align="center">
							<Text variant="subtitle" align="center">
								{profile.name}
							</Text>
							<Text variant="small" color="textMuted" align="center">
								Your class can see your photo.
							</Text>
						</Column>
					</Column>
					<Row wrap justify="center">
						<Button
							label={hasPhoto ? "Change photo" : "Add a photo"}
							icon="camera"
							variant="tonal"
							isCompact
							disabled={picker.isPreparing}
							onPress={picker.openSheet}
						/>
						{hasPhoto && (
							<Button
								label="Remove photo"
								variant="text"
								isCompact
								onPress={() => setPhotoChange({ attachment: null, removesMedia: true })}
							/>
						)}
					</Row>
					<MediaPickerPanel picker={picker} allowsText={false} />
				</Card>
				<Card>
					<FormTextField
						control={control}
						name="phone"
						label="Phone"
						hint="Optional. Only you and school staff can see it."
						keyboardType="phone-pad"
						autoComplete="tel"
						returnKeyType="done"
					/>
				</Card>
			</ScrollContent>
		</DetailScreen>
	)
}
