import type { ComponentType } from "react"
import { AdminScreen } from "../screens/admin/AdminScreen"
import { JourneyScreen } from "../screens/journey/JourneyScreen"
import { LessonsScreen } from "../screens/lessons/LessonsScreen"
import { MediaScreen } from "../screens/library/MediaScreen"
import { MissionsScreen } from "../screens/missions/MissionsScreen"
import { MuralScreen } from "../screens/mural/MuralScreen"
import { ProfileScreen } from "../screens/profile/ProfileScreen"
import { RosterScreen } from "../screens/roster/RosterScreen"
import { TeachingScreen } from "../screens/teaching/TeachingScreen"
import type { TabParams } from "../types/navigation"

export const TAB_SCREENS: Record<keyof TabParams, ComponentType> = {
	Mural: MuralScreen,
	Admin: AdminScreen,
	Media: MediaScreen,
	Lessons: LessonsScreen,
	Missions: MissionsScreen,
	Journey: JourneyScreen,
	Teaching: TeachingScreen,
	Roster: RosterScreen,
	Profile: ProfileScreen,
}
