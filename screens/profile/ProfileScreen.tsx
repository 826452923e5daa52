import { useNavigation } from "@react-navigation/native"
import { TabScreen } from "../../components/layout/TabScreen"
import { ClassesCard } from "../../components/profile/ClassesCard"
import { OwnPatchGrid } from "../../components/profile/OwnPatchGrid"
import { ProfileCard } from "../../components/profile/ProfileCard"
import { ProgressCard } from "../../components/profile/ProgressCard"
import { SignOutButton } from "../../components/profile/SignOutButton"
import { ReportsRow } from "../../components/safety/ReportsRow"
import { IconButton } from "../../components/ui/IconButton"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { useDisplayedProfile } from "../../hooks/useDisplayedProfile"
import { useRefreshControl } from "../../hooks/useRefreshControl"
import { useSession } from "../../hooks/useSession"

export function ProfileScreen() {
	const navigation = useNavigation()
	const { invalidate } = useSession()
	const { profile, localPhotoUri } = useDisplayedProfile()
	const refreshControl = useRefreshControl(() => invalidate("/me"))
	const isStudent = profile.role === "student"
	return (
		<TabScreen
			title="Profile"
			actions={
				<IconButton
					icon="settings-outline"
					label="Settings"
					variant="disc"
					onPress={() => navigation.navigate("Settings")}
				/>
			}
		>
			<ScrollContent refreshControl={refreshControl}>
				<ProfileCard
					// Staff get a card for their classes instead of badges.
					profile={isStudent ? profile : { ...profile, classes: [] }}
					localPhotoUri={localPhotoUri}
					action={
						<IconButton
							icon="create-outline"
							label="Edit profile"
							color="primary"
							onPress={() => navigation.navigate("EditProfile", {})}
						/>
					}
				/>
				{isStudent ? (
					<>
						<ProgressCard title="My journey" progress={profile.progress} />
						<OwnPatchGrid patches={profile.patches} progress={profile.progress} />
					</>
				) : (
					<>
						<ReportsRow />
						<ClassesCard classes={profile.classes} />
					</>
				)}
				<SignOutButton />
			</ScrollContent>
		</TabScreen>
	)
}
