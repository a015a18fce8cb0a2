// A group with one account in each relation to it, and the ids of everything that it contains.
import type { Attachment, GroupDetail, User } from "@chalkpost/protocol"
import sharp from "sharp"
import { callApi, createFileForm, sendMessage, signUp } from "../server/scriptedClient"
import { connectAccount, createClassroom, promoteToAdmin, type ConnectedAccount } from "./classroom"
import type { TestServer } from "./testServer"

type ActorName = "owner" | "coAdmin" | "member" | "muted" | "removed" | "outsider"

export interface PermissionScenario {
	/** `member` and `muted` are students. `removed` was a co-admin, and `outsider` is a teacher. */
	actors: Record<ActorName, ConnectedAccount>
	/** `user` is a further teacher with role `member`, who owns the message, attachment and avatar. */
	ids: Record<"group" | "user" | "message" | "attachment" | "avatar" | "icon", string | undefined>
}

export async function createImageForm(): Promise<FormData> {
	const image = sharp({ create: { width: 1, height: 1, channels: 3, background: "white" } })
	return createFileForm(new Uint8Array(await image.png().toBuffer()), "image.png")
}

function getFileId(fileUrl: string | null): string | undefined {
	return fileUrl?.split("/").pop()
}

export async function createPermissionScenario(server: TestServer): Promise<PermissionScenario> {
	const classroom = await createClassroom(server)
	const { owner, teacher: coAdmin, student: member, classmate: muted, group, groupPath } = classroom
	const connectTeacher = (name: string): Promise<ConnectedAccount> =>
		signUp(server, "teacher", name).then(connectAccount)
	const [removed, outsider, target, form] = await Promise.all([
		connectTeacher("Removed"),
		connectTeacher("Outsider"),
		connectTeacher("Target"),
		createImageForm(),
	])
	await callApi(owner, "POST", `${groupPath}/members`, {
		codes: [removed.user.code, target.user.code],
	})
	const [attachment, { avatarUrl }, { iconUrl }] = await Promise.all([
		callApi<Attachment>(target, "POST", `${groupPath}/files`, form),
		callApi<User>(target, "PUT", "/me/avatar", form),
		callApi<GroupDetail>(owner, "PUT", `${groupPath}/icon`, form),
		callApi(owner, "PATCH", `${groupPath}/members/${muted.user.id}`, {
			muteDuration: "indefinite",
		}),
		promoteToAdmin(classroom, coAdmin),
		promoteToAdmin(classroom, removed),
	])
	const message = await sendMessage(target.socket, group.id, "Hello", attachment.id)
	await callApi(owner, "DELETE", `${groupPath}/members/${removed.user.id}`)
	return {
		actors: { owner, coAdmin, member, muted, removed, outsider },
		ids: {
			group: group.id,
			user: target.user.id,
			message: message.id,
			attachment: attachment.id,
			avatar: getFileId(avatarUrl),
			icon: getFileId(iconUrl),
		},
	}
}
