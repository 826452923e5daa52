import type { UserFiles } from "../store/userFiles"
import type { Profile } from "../types/records"
import type { WriteOf } from "../types/writes"
import { useProfile } from "./useProfile"
import { useSession } from "./useSession"
import { isPendingOrApplied, useQueueItems } from "./useUploadQueue"

export type PhotoChange = Pick<WriteOf<"updateProfile">, "attachment" | "removesMedia">

interface DisplayedProfile {
	profile: Profile
	/** A new photo that is still on the phone. */
	localPhotoUri: string | undefined
}

export function applyPhotoChange(
	displayed: DisplayedProfile,
	{ attachment, removesMedia }: PhotoChange,
	files: UserFiles,
): DisplayedProfile {
	if (attachment) return { ...displayed, localPhotoUri: files.getUri(attachment) }
	if (!removesMedia) return displayed
	return { profile: { ...displayed.profile, photoKey: null }, localPhotoUri: undefined }
}

/** The profile with the queued edits applied. */
export function useDisplayedProfile(): DisplayedProfile {
	const { files } = useSession()
	const edits = useQueueItems("updateProfile").filter(isPendingOrApplied)
	return edits.reduce<DisplayedProfile>(
		({ profile, localPhotoUri }, { write }) =>
			applyPhotoChange(
				{ profile: { ...profile, phone: write.phone }, localPhotoUri },
				write,
				files,
			),
		{ profile: useProfile(), localPhotoUri: undefined },
	)
}
