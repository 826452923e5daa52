import type { ComponentType } from "react"
import { AdminScreen } from "../screens/admin/AdminScreen"
import { LessonsScreen } from "../screens/lessons/LessonsScreen"
import { MediaScreen } from "../screens/library/MediaScreen"
import { MuralScreen } from "../screens/mural/MuralScreen"
import { JourneyScreen } from "../screens/journey/JourneyScreen"
import { MissionsScreen } from "../screens/missions/MissionsScreen"
import { ProfileScreen } from "../screens/profile/ProfileScreen"
import type { TabParams } from "../types/navigation"

export const TAB_SCREENS: Partial<Record<keyof TabParams, ComponentType>> = {
	Mural: MuralScreen,
	Admin: AdminScreen,
	Media: MediaScreen,
	Lessons: LessonsScreen,
	Missions: MissionsScreen,
	Journey: JourneyScreen,
	Profile: ProfileScreen,
}
