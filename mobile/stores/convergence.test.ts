import fc from "fast-check"
import { expect, test, vi } from "vitest"
import { createFileForm, emitEvent, sendRequest } from "@chalkpost/dev/server/scriptedClient"
import { launchSignedInApp } from "@chalkpost/dev/testing/appClient"
import { flushEvents } from "@chalkpost/dev/testing/appScenario"
import {
	attemptSend,
	createClassroom,
	startSuiteServer,
	upgradeToPro,
} from "@chalkpost/dev/testing/classroom"
import { createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import { expectFreshReplica } from "@chalkpost/dev/testing/replicaAssertions"

const SEED = Number(process.env.PROPERTY_SEED ?? 1)
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 8)

const server = await startSuiteServer()
const photo = await createPhoto()

// The server refuses some steps, such as a send by a removed member; they then change nothing.
const MUTATIONS = {
	async send({ target, group, messages, value }) {
		const { message } = await attemptSend(target, group.id, { text: `Text ${value}` })
		if (message) messages.push(message)
	},
	delete: ({ owner, groupPath, messageId }) =>
		sendRequest(owner, "DELETE", `${groupPath}/messages/${messageId}`),
	pin: ({ owner, group, messageId, flag }) =>
		emitEvent(owner.socket, "pin:set", { groupId: group.id, messageId, pinned: flag }),
	lock: ({ owner, groupPath, flag }) => sendRequest(owner, "PATCH", groupPath, { adminOnly: flag }),
	edit: ({ owner, groupPath, value }) =>
		sendRequest(owner, "PATCH", groupPath, { name: `Class ${value}` }),
	add: ({ owner, groupPath, target }) =>
		sendRequest(owner, "POST", `${groupPath}/members`, { codes: [target.user.code] }),
	remove: ({ owner, target, memberPath, flag }) =>
		sendRequest(flag ? owner : target, "DELETE", memberPath),
	mute: ({ owner, memberPath, flag }) =>
		sendRequest(owner, "PATCH", memberPath, { muteDuration: flag ? "day" : null }),
	promote: ({ owner, memberPath, flag }) =>
		sendRequest(owner, "PATCH", memberPath, { role: flag ? "admin" : "member" }),
	rename: ({ target, value }) =>
		sendRequest(target, "PATCH", "/me", { displayName: `Name ${value}` }),
	avatar: ({ target }) => sendRequest(target, "PUT", "/me/avatar", createFileForm(photo, "a.jpg")),
	async deleteAccount({ classmate, targets }) {
		targets.delete(classmate)
		await sendRequest(classmate, "DELETE", "/me")
	},
	read: ({ session, group }) => session.groupActions.markGroupRead(group.id),
	synchronize: ({ session }) => void session.synchronizer.synchronizeAll(),
	refresh: ({ session, group }) => void session.synchronizer.refreshGroup(group.id),
}

const delayArbitrary = fc.constantFrom(0, 0, 1, 2, 5)
const stepArbitrary = fc.record({
	name: fc.constantFrom(...Object.keys(MUTATIONS), "send", "send", "send", "send", "pin", "add"),
	value: fc.noBias(fc.nat(999)),
	flag: fc.boolean(),
	// One delivery per element, after that many steps: none drops an event, and two repeat it.
	eventDelays: fc.oneof(fc.constant([0]), fc.array(delayArbitrary, { maxLength: 2 })),
	responseDelay: delayArbitrary,
})

/** Applies the delays of the current step to the events and responses of `session`. */
function injectFaults({ synchronizer, api }) {
	const faultlessStep = { eventDelays: [0], responseDelay: 0 }
	let currentStep = faultlessStep
	let deliveries = []

	function scheduleDelivery(delay, deliver) {
		if (delay === 0) deliver()
		else deliveries.push({ delay, deliver })
	}

	const { receiveEvent } = synchronizer
	vi.spyOn(synchronizer, "receiveEvent").mockImplementation((event) => {
		for (const delay of currentStep.eventDelays) scheduleDelivery(delay, () => receiveEvent(event))
	})
	for (const method of ["listGroups", "getGroup", "getMessages", "setReadCursor"]) {
		const callMethod = api[method]
		vi.spyOn(api, method).mockImplementation((...parameters) =>
			callMethod(...parameters).finally(
				() => new Promise((resolve) => scheduleDelivery(currentStep.responseDelay, resolve)),
			),
		)
	}

	function startStep(step) {
		currentStep = step
		const previousDeliveries = deliveries
		deliveries = []
		for (const { delay, deliver } of previousDeliveries) scheduleDelivery(delay - 1, deliver)
	}

	function endFaults() {
		do startStep(faultlessStep)
		while (deliveries.length > 0)
	}

	return { startStep, endFaults }
}

/** A member's name is displayed from the member list; an ex-member's may be outdated. */
function omitSenderNames(group) {
	const messages = group.messages.map((message) => ({
		...message,
		senderDisplayName: message.senderDisplayName && "",
	}))
	return { ...group, messages }
}

async function runSteps(observer, isOpen, steps) {
	const classroom = await createClassroom(server)
	const { owner, teacher, student, classmate, group, groupPath } = classroom
	await upgradeToPro(owner)
	const phone = await launchSignedInApp(classroom[observer])
	const { session } = phone
	if (isOpen) session.synchronizer.openGroup(group.id)
	const revisions = []
	session.groups.store.subscribe(({ groupsById }) => {
		if (groupsById[group.id]) revisions.push(groupsById[group.id].summary.revision)
	})
	const { startStep, endFaults } = injectFaults(session)
	const targets = new Set([owner, teacher, student, classmate])
	const messages = []

	for (const step of steps) {
		startStep(step)
		const target = [...targets][step.value % targets.size]
		const memberPath = `${groupPath}/members/${target.user.id}`
		const messageId = messages[step.value % messages.length]?.id
		const scenario = { session, targets, target, memberPath, messages, messageId }
		await MUTATIONS[step.name]({ ...classroom, ...step, ...scenario })
		await flushEvents(session)
	}
	endFaults()

	// One delivered event reveals every gap to a member. An ex-member needs a synchronization.
	await sendRequest(owner, "PATCH", groupPath, { subject: "Final" })
	const { status } = await sendRequest(classroom[observer], "GET", groupPath)
	if (status === 404) await session.synchronizer.synchronizeAll()
	await expectFreshReplica(phone, omitSenderNames)
	expect(revisions).toEqual([...revisions].sort((left, right) => left - right))
}

test(
	"the replica converges despite dropped, repeated and reordered events and slow responses",
	{ timeout: 60_000 + RUN_COUNT * 5_000 },
	() =>
		fc.assert(
			fc.asyncProperty(
				fc.constantFrom("student", "teacher"),
				fc.boolean(),
				fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
				runSteps,
			),
			// Shrinking would wait for the convergence timeout once per candidate.
			{ seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
		),
)
