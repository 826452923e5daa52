import type { ComponentType } from "react"
import { ProfileScreen } from "../screens/profile/ProfileScreen"
import type { TabParams } from "../types/navigation"

export const TAB_SCREENS: Partial<Record<keyof TabParams, ComponentType>> = {
	Profile: ProfileScreen,
}
