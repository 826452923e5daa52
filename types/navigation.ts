import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ClassOption, LocalMedia, Media, Schemas } from "./records"
import type { RosterUpload } from "./rosterImport"

export type MissionSegment = "available" | "in_review" | "done"
export type TeachingSection = "missions" | "review" | "roster"

export type TabParams = {
	Mural: undefined
	Missions: { segment?: MissionSegment } | undefined
	Journey: { valueId?: string } | undefined
	Media: undefined
	Lessons: undefined
	Teaching: { section?: TeachingSection } | undefined
	Roster: undefined
	Admin: undefined
	Profile: undefined
}

/** `queueItemId` opens a form on a queued write, to edit it. A form without an id creates. */
export type RootParams = {
	// Accounts
	SignIn: undefined
	AcceptInvite: { code?: string }
	ResetPassword: undefined
	Tabs: NavigatorScreenParams<TabParams> | undefined
	ClassPicker: undefined
	/** `emptyLabel` adds the option for no class. */
	ClassSearch: {
		requestId: string
		title: string
		selectedClasses?: ClassOption[]
		emptyLabel?: string
		excludedId?: string
		includesArchived?: boolean
		isMultiple?: boolean
	}
	EditProfile: { queueItemId?: string }
	Settings: undefined
	ChangePassword: undefined
	Uploads: undefined

	// Mural
	Compose: { classId: string; postId?: string; queueItemId?: string; source?: "camera" | "gallery" }
	PostDetail: { postId: string; queueItemId?: string }
	Reports: undefined

	// Media and inbox
	MediaViewer: { media: Media | LocalMedia; title?: string }
	Inbox: undefined

	// Student missions
	MissionDetail: { classId: string; releaseId: string; queueItemId?: string }
	Celebration: { celebrations: Schemas["Celebration"][] }

	// Teaching
	SendMission: { classId: string; missionId: string; queueItemId?: string }
	ReleaseDetail: { classId: string; missionId: string }
	/** `classId` and `releaseId` limit the submissions that follow. */
	Review: { classId?: string; releaseId?: string; submissionId: string; queueItemId?: string }
	StudentProfile: { classId: string; userId: string }

	// Lessons and library
	LessonPlan: { classId: string; lessonId: string }
	MediaItem: { item: Schemas["MediaItemRecord"] }

	// People admin
	ClassList: undefined
	ClassForm: { classId?: string }
	ClassDetail: { classId: string }
	MemberPicker: { classId: string }
	UserList: { filter: "erasure" } | undefined
	UserForm: { userId: string }
	UserDetail: { userId: string }
	InviteList: { classId?: string }
	/** `previousInvite` is a revoked or archived invite, whose person is invited again. */
	InviteForm: { classId?: string; previousInvite?: Schemas["InviteDetails"] }
	InviteDetail: { inviteId: string }
	RosterImport: { classId?: string }
	RosterPreview: { upload: RosterUpload; preview: Schemas["ImportResult"] }
	RosterResult: Pick<Schemas["ImportResult"], "classes" | "counts">
	AuditLog: undefined

	// Content admin
	ValueList: undefined
	ValueForm: { valueId?: string }
	ValueOrder: undefined
	MissionList: undefined
	MissionForm: { missionId?: string; valueId?: string }
	MissionOrder: { valueId: string }
	PatchList: undefined
	PatchForm: { patchId?: string; valueId?: string }
	LessonList: undefined
	LessonForm: { classId: string; lessonId: string } | { classId?: string; lessonId?: undefined }
	LessonCopy: { lessonId: string }
	ScheduleCopy: { classId: string }
	MediaItemList: undefined
	MediaItemForm: { itemId?: string }
}

/** A route's name with its parameters. */
export type RootRoute = {
	[Name in keyof RootParams]: { name: Name; params?: RootParams[Name] }
}[keyof RootParams]

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>

declare global {
	namespace ReactNavigation {
		// React Navigation reads this interface to type `useNavigation`.
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type
		interface RootParamList extends RootParams {}
	}
}
