import { expect, test } from "vitest"
import { callApi, sendMessage, signUp } from "@chalkpost/dev/server/scriptedClient"
import { launchSignedInApp } from "@chalkpost/dev/testing/appClient"
import { pickFile, reconnectPhone, waitForEntries } from "@chalkpost/dev/testing/appScenario"
import {
	createClassroom,
	promoteToAdmin,
	startSuiteServer,
	upgradeToPro,
} from "@chalkpost/dev/testing/classroom"
import { createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import { expectFreshReplica } from "@chalkpost/dev/testing/replicaAssertions"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"

const server = await startSuiteServer()
const photo = await createPhoto()

async function sendThroughOutbox({ session, group }, file) {
	await session.outbox.enqueueMessage(group.id, "My answer", file)
	await waitForEntries(session, [])
}

async function markRead({ session, actions, group }) {
	actions.markGroupRead(group.id)
	await waitUntil(() => !session.groups.getGroup(group.id).isReadPending)
}

async function addNewcomer({ actions, group }) {
	const { user } = await signUp(server, "student", "Li Ming")
	await actions.addMembers(group.id, [user.code])
}

const setPin =
	(pinned) =>
	({ actions, message }) =>
		actions.setPin(message, pinned)
const editGroup =
	(changes) =>
	({ actions, group }) =>
		actions.updateGroup(group.id, changes)
const setMute =
	(muteDuration) =>
	({ actions, group, student }) =>
		actions.updateMember(group.id, student.user.id, { muteDuration })
const setRole =
	(role) =>
	({ actions, group, teacher }) =>
		actions.updateMember(group.id, teacher.user.id, { role })
const deleteMessage = ({ actions, message }) => actions.deleteMessage(message)
const setIcon = ({ actions, group, device }) =>
	actions.setGroupIcon(group.id, pickFile(device, photo))
const setAvatar = ({ session, device }) => session.account.setAvatar(pickFile(device, photo))
const removeStudent = ({ actions, group, student }) =>
	actions.removeMember(group.id, student.user.id)
const addStudent = ({ actions, group, student }) =>
	actions.addMembers(group.id, [student.user.code])
const promoteTeacher = (scenario) => promoteToAdmin(scenario, scenario.teacher)
const deleteAccount = ({ app }) => app.deleteAccount()

// `actor` runs `prepare` and `mutate` through its own stores. `observer` defaults to the student.
const MUTATIONS = {
	send: { mutate: sendThroughOutbox },
	"send that reveals an avatar": {
		actor: "classmate",
		prepare: setAvatar,
		mutate: sendThroughOutbox,
	},
	attachment: { mutate: (scenario) => sendThroughOutbox(scenario, pickFile(scenario.device)) },
	delete: { mutate: deleteMessage },
	"delete of a pinned message": { prepare: setPin(true), mutate: deleteMessage },
	pin: { mutate: setPin(true) },
	unpin: { prepare: setPin(true), mutate: setPin(false) },
	lock: { mutate: editGroup({ adminOnly: true }) },
	edit: { mutate: editGroup({ name: "10B Physics", subject: "Forces" }) },
	icon: { mutate: setIcon },
	"icon removal": {
		prepare: setIcon,
		mutate: ({ actions, group }) => actions.setGroupIcon(group.id, null),
	},
	"create group": {
		observer: "owner",
		mutate: ({ actions }) => actions.createGroup({ name: "7A" }),
	},
	add: { mutate: addNewcomer },
	remove: { mutate: removeStudent },
	"re-add": { prepare: removeStudent, mutate: addStudent },
	"remove, send and re-add": {
		mutate: (scenario) =>
			removeStudent(scenario)
				.then(() => sendThroughOutbox(scenario))
				.then(() => addStudent(scenario)),
	},
	leave: { actor: "classmate", mutate: ({ actions, group }) => actions.leaveGroup(group.id) },
	mute: { mutate: setMute("indefinite") },
	unmute: { prepare: setMute("indefinite"), mutate: setMute(null) },
	promote: {
		observer: "teacher",
		prepare: (scenario) =>
			Promise.all([upgradeToPro(scenario.owner), setMute("indefinite")(scenario)]),
		mutate: setRole("admin"),
	},
	demote: {
		observer: "teacher",
		prepare: (scenario) => Promise.all([promoteTeacher(scenario), setMute("indefinite")(scenario)]),
		mutate: setRole("member"),
	},
	rename: { mutate: ({ session }) => session.account.updateProfile({ displayName: "Dr Okafor" }) },
	avatar: { mutate: setAvatar },
	read: { actor: "student", mutate: markRead, emitsEvent: false },
	"delete group": { mutate: ({ actions, group }) => actions.deleteGroup(group.id) },
	"delete account without a successor": { mutate: deleteAccount },
	"delete account with succession": {
		observer: "teacher",
		prepare: (scenario) => Promise.all([promoteTeacher(scenario), setPin(true)(scenario)]),
		mutate: deleteAccount,
	},
}

test.each(Object.entries(MUTATIONS))(
	"after %s, the actor, a connected phone and a reconnected phone equal a fresh fetch",
	async (_name, { actor = "owner", observer = "student", emitsEvent = true, prepare, mutate }) => {
		const classroom = await createClassroom(server)
		const message = await sendMessage(classroom.owner.socket, classroom.group.id, "Read page 12")
		const actorPhone = await launchSignedInApp(classroom[actor])
		const scenario = {
			...classroom,
			...actorPhone,
			message,
			actions: actorPhone.session.groupActions,
		}
		await prepare?.(scenario)
		const offlinePhone = await launchSignedInApp(classroom[observer])
		const connectedPhones = emitsEvent ? [await launchSignedInApp(classroom[observer])] : []
		offlinePhone.device.setNetwork(false)
		const initialList = await callApi(classroom[observer], "GET", "/groups")

		await mutate(scenario)

		expect(await callApi(classroom[observer], "GET", "/groups")).not.toEqual(initialList)
		await reconnectPhone(offlinePhone)
		if (mutate !== deleteAccount) connectedPhones.push(actorPhone)
		await Promise.all([offlinePhone, ...connectedPhones].map((phone) => expectFreshReplica(phone)))
	},
)
