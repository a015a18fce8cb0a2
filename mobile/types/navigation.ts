import type { Attachment, UserRole } from "@chalkpost/protocol"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

export type SignedOutStackParams = {
	Welcome: undefined
	ProfileSetup: { role: UserRole }
	RecoverySignIn: undefined
}

export type SignedInStackParams = {
	CodeAssigned: undefined
	Groups: undefined
	/** Creates a group if `groupId` is omitted. */
	GroupForm: { groupId?: string }
	Chat: { groupId: string }
	GroupInfo: { groupId: string }
	PinnedMessages: { groupId: string }
	AddMembers: { groupId: string }
	AddMemberList: { groupId: string; pastedText?: string }
	FileViewer: { groupId: string; messageId: string; attachment: Attachment }
	Profile: undefined
	EditProfile: undefined
	RecoveryKey: undefined
	Upgrade: undefined
}

export type SignedOutScreenProps<Name extends keyof SignedOutStackParams> = NativeStackScreenProps<
	SignedOutStackParams,
	Name
>

export type SignedInScreenProps<Name extends keyof SignedInStackParams> = NativeStackScreenProps<
	SignedInStackParams,
	Name
>
