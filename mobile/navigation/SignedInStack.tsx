import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { EditProfileScreen } from "../screens/account/EditProfileScreen"
import { ProfileScreen } from "../screens/account/ProfileScreen"
import { RecoveryKeyScreen } from "../screens/account/RecoveryKeyScreen"
import { UpgradeScreen } from "../screens/account/UpgradeScreen"
import { ChatScreen } from "../screens/groups/ChatScreen"
import { CreateGroupScreen } from "../screens/groups/CreateGroupScreen"
import { EditGroupScreen } from "../screens/groups/EditGroupScreen"
import { FileViewerScreen } from "../screens/groups/FileViewerScreen"
import { GroupInfoScreen } from "../screens/groups/GroupInfoScreen"
import { GroupsScreen } from "../screens/groups/GroupsScreen"
import { PinnedMessagesScreen } from "../screens/groups/PinnedMessagesScreen"
import { AddMembersScreen } from "../screens/members/AddMembersScreen"
import { PasteCodeListScreen } from "../screens/members/PasteCodeListScreen"
import { ReviewCodeListScreen } from "../screens/members/ReviewCodeListScreen"
import { CodeAssignedScreen } from "../screens/onboarding/CodeAssignedScreen"
import type { SignedInStackParams } from "../types/navigation"
import { withGroup } from "./withGroup"

const Stack = createNativeStackNavigator<SignedInStackParams>()

const ChatRoute = withGroup(ChatScreen)
const GroupInfoRoute = withGroup(GroupInfoScreen)
const EditGroupRoute = withGroup(EditGroupScreen)
const PinnedMessagesRoute = withGroup(PinnedMessagesScreen)
const FileViewerRoute = withGroup(FileViewerScreen)
const AddMembersRoute = withGroup(AddMembersScreen)
const PasteCodeListRoute = withGroup(PasteCodeListScreen)
const ReviewCodeListRoute = withGroup(ReviewCodeListScreen)

export function SignedInStack({ isNewAccount }: { isNewAccount: boolean }): ReactNode {
	return (
		<Stack.Navigator
			initialRouteName={isNewAccount ? "CodeAssigned" : "Groups"}
			screenOptions={{ headerShown: false }}
		>
			<Stack.Screen name="Groups" component={GroupsScreen} />
			<Stack.Screen name="CodeAssigned" component={CodeAssignedScreen} />
			<Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
			<Stack.Screen name="Profile" component={ProfileScreen} />
			<Stack.Screen name="EditProfile" component={EditProfileScreen} />
			<Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
			<Stack.Screen name="Upgrade" component={UpgradeScreen} />
			<Stack.Screen name="Chat" component={ChatRoute} />
			<Stack.Screen name="GroupInfo" component={GroupInfoRoute} />
			<Stack.Screen name="EditGroup" component={EditGroupRoute} />
			<Stack.Screen name="PinnedMessages" component={PinnedMessagesRoute} />
			<Stack.Screen name="FileViewer" component={FileViewerRoute} />
			<Stack.Screen name="AddMembers" component={AddMembersRoute} />
			<Stack.Screen name="PasteCodeList" component={PasteCodeListRoute} />
			<Stack.Screen name="ReviewCodeList" component={ReviewCodeListRoute} />
		</Stack.Navigator>
	)
}
