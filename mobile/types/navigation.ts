import type { Attachment, CodeListRow, UserRole } from "@chalkpost/protocol"
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps,
} from "@react-navigation/native-stack"
import type { GroupState } from "./groupState"

export type SignedOutStackParams = {
	Welcome: undefined
	ProfileSetup: { role: UserRole }
	RecoverySignIn: undefined
}

export type SignedInStackParams = {
	CodeAssigned: undefined
	Groups: undefined
	CreateGroup: undefined
	EditGroup: { groupId: string }
	Chat: { groupId: string }
	GroupInfo: { groupId: string }
	PinnedMessages: { groupId: string }
	AddMembers: { groupId: string }
	PasteCodeList: { groupId: string; initialText?: string }
	ReviewCodeList: { groupId: string; rows: CodeListRow[] }
	FileViewer: { groupId: string; messageId: string; attachment: Attachment }
	Profile: undefined
	EditProfile: undefined
	RecoveryKey: undefined
	Upgrade: { reason: "group_limit" | "pro_required" } | undefined
}

export type SignedOutScreenProps<Name extends keyof SignedOutStackParams> = NativeStackScreenProps<
	SignedOutStackParams,
	Name
>

export type SignedInScreenProps<Name extends keyof SignedInStackParams> = NativeStackScreenProps<
	SignedInStackParams,
	Name
>

export type SignedInNavigation = NativeStackNavigationProp<SignedInStackParams>

/** The routes whose parameters include a `groupId`. */
export type GroupRouteName = {
	[Name in keyof SignedInStackParams]: SignedInStackParams[Name] extends { groupId: string }
		? Name
		: never
}[keyof SignedInStackParams]

export type GroupScreenProps<Name extends GroupRouteName> = SignedInScreenProps<Name> & {
	group: GroupState
}
