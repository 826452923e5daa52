import type { Profile } from "../types/records"
import { useProfile } from "./useProfile"
import { useSession } from "./useSession"
import { isPendingOrApplied, useQueueItems } from "./useUploadQueue"

interface DisplayedProfile {
	profile: Profile
	/** A new photo that is still on the phone. */
	localPhotoUri: string | undefined
}

/** The profile with the queued edits applied. */
export function useDisplayedProfile(): DisplayedProfile {
	const { files } = useSession()
	const edits = useQueueItems("updateProfile").filter(isPendingOrApplied)
	return edits.reduce<DisplayedProfile>(
		({ profile, localPhotoUri }, { write: { phone, attachment, removesMedia } }) => ({
			profile: { ...profile, phone, photoKey: removesMedia ? null : profile.photoKey },
			localPhotoUri: attachment
				? files.getUri(attachment)
				: removesMedia
					? undefined
					: localPhotoUri,
		}),
		{ profile: useProfile(), localPhotoUri: undefined },
	)
}
