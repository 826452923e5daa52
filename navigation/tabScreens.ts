import type { ComponentType } from "react"
import { MuralScreen } from "../screens/mural/MuralScreen"
import { AdminScreen } from "../screens/admin/AdminScreen"
import { ProfileScreen } from "../screens/profile/ProfileScreen"
import type { TabParams } from "../types/navigation"

export const TAB_SCREENS: Partial<Record<keyof TabParams, ComponentType>> = {
	Mural: MuralScreen,
	Admin: AdminScreen,
	Profile: ProfileScreen,
}
