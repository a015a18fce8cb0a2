import type {
	AddMembersResponse,
	Attachment,
	CodeLookupResponse,
	CreateGroupRequest,
	DeletionPreview,
	GroupDetail,
	GroupList,
	Member,
	MessagePage,
	MessagePageQuery,
	PlanList,
	PushTokenRequest,
	RecoveryKeyResponse,
	UpdateGroupRequest,
	UpdateMemberRequest,
	UpdateProfileRequest,
	User,
	UserPreview,
} from "@chalkpost/protocol"
import type { LocalFile } from "../types/files"
import type { LocalFiles } from "./adapters"
import type { SendRequest, TransferOptions } from "./httpClient"

/** The authenticated HTTP routes. */
export interface Api {
	getUser(): Promise<User>
	updateUser(changes: UpdateProfileRequest): Promise<User>
	deleteUser(): Promise<void>
	getDeletionPreview(): Promise<DeletionPreview>
	replaceCode(): Promise<User>
	replaceRecoveryKey(): Promise<RecoveryKeyResponse>
	/** A null `file` deletes the avatar. */
	setAvatar(file: LocalFile | null): Promise<User>
	registerPushToken(pushToken: PushTokenRequest): Promise<void>
	listPlans(): Promise<PlanList>
	redeemReceipt(receipt: string): Promise<User>
	lookUpCode(code: string): Promise<UserPreview>
	lookUpCodes(codes: string[]): Promise<CodeLookupResponse>
	listGroups(): Promise<GroupList>
	createGroup(group: CreateGroupRequest): Promise<GroupDetail>
	getGroup(groupId: string): Promise<GroupDetail>
	updateGroup(groupId: string, changes: UpdateGroupRequest): Promise<GroupDetail>
	deleteGroup(groupId: string): Promise<void>
	/** A null `file` deletes the icon. */
	setGroupIcon(groupId: string, file: LocalFile | null): Promise<GroupDetail>
	setReadCursor(groupId: string, sequence: number): Promise<void>
	dismissAddedByNotice(groupId: string): Promise<void>
	addMembers(groupId: string, codes: string[]): Promise<AddMembersResponse>
	updateMember(groupId: string, userId: string, changes: UpdateMemberRequest): Promise<Member>
	removeMember(groupId: string, userId: string): Promise<void>
	getMessages(groupId: string, query?: Partial<MessagePageQuery>): Promise<MessagePage>
	deleteMessage(groupId: string, messageId: string): Promise<void>
	uploadAttachment(groupId: string, file: LocalFile, options: TransferOptions): Promise<Attachment>
	/** Resolves to the bytes from `start` up to, but excluding, `end`. */
	downloadRange(
		url: string,
		start: number,
		end: number,
		options: TransferOptions,
	): Promise<ArrayBuffer>
}

export function createApi(sendRequest: SendRequest, localFiles: LocalFiles): Api {
	async function uploadFile<Body>(
		method: "POST" | "PUT",
		path: string,
		file: LocalFile,
		options?: TransferOptions,
	): Promise<Body> {
		const data = new FormData()
		// React Native percent-encodes the part's own file name.
		data.append("fileName", file.fileName)
		data.append("file", await localFiles.createFormPart(file))
		return sendRequest(method, path, { ...options, data })
	}

	function setImage<Body>(path: string, file: LocalFile | null): Promise<Body> {
		return file ? uploadFile("PUT", path, file) : sendRequest("DELETE", path)
	}

	return {
		getUser: () => sendRequest("GET", "/me"),
		updateUser: (data) => sendRequest("PATCH", "/me", { data }),
		deleteUser: () => sendRequest("DELETE", "/me"),
		getDeletionPreview: () => sendRequest("GET", "/me/deletion-preview"),
		replaceCode: () => sendRequest("POST", "/me/code"),
		replaceRecoveryKey: () => sendRequest("POST", "/me/recovery-key"),
		setAvatar: (file) => setImage("/me/avatar", file),
		registerPushToken: (data) => sendRequest("PUT", "/me/push-token", { data }),
		listPlans: () => sendRequest("GET", "/plans"),
		redeemReceipt: (receipt) => sendRequest("POST", "/me/plan", { data: { receipt } }),
		lookUpCode: (code) => sendRequest("GET", `/users/by-code/${code}`),
		lookUpCodes: (codes) => sendRequest("POST", "/users/by-code", { data: { codes } }),
		listGroups: () => sendRequest("GET", "/groups"),
		createGroup: (data) => sendRequest("POST", "/groups", { data }),
		getGroup: (id) => sendRequest("GET", `/groups/${id}`),
		updateGroup: (id, data) => sendRequest("PATCH", `/groups/${id}`, { data }),
		deleteGroup: (id) => sendRequest("DELETE", `/groups/${id}`),
		setGroupIcon: (id, file) => setImage(`/groups/${id}/icon`, file),
		setReadCursor: (id, sequence) =>
			sendRequest("PUT", `/groups/${id}/read`, { data: { sequence } }),
		dismissAddedByNotice: (id) => sendRequest("DELETE", `/groups/${id}/added-by`),
		addMembers: (id, codes) => sendRequest("POST", `/groups/${id}/members`, { data: { codes } }),
		updateMember: (id, userId, data) =>
			sendRequest("PATCH", `/groups/${id}/members/${userId}`, { data }),
		removeMember: (id, userId) => sendRequest("DELETE", `/groups/${id}/members/${userId}`),
		getMessages: (id, params) => sendRequest("GET", `/groups/${id}/messages`, { params }),
		deleteMessage: (id, messageId) => sendRequest("DELETE", `/groups/${id}/messages/${messageId}`),
		uploadAttachment: (id, file, options) =>
			uploadFile("POST", `/groups/${id}/files`, file, options),
		downloadRange: (url, start, end, options) =>
			sendRequest("GET", url, {
				...options,
				headers: { Range: `bytes=${start}-${end - 1}` },
				responseType: "arraybuffer",
			}),
	}
}
