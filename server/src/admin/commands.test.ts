import { callApi, sendMessage, signUp } from "@chalkpost/dev/server/scriptedClient"
import { createClassroom, startSuiteServer, upgradeToPro } from "@chalkpost/dev/testing/classroom"
import { spawnProcess } from "@chalkpost/dev/testing/serverProcess"
import { expect, test } from "vitest"
import { parseAdminCommand } from "./commands"

const server = await startSuiteServer()

function runAdminCommand(...commandArguments) {
	return parseAdminCommand(commandArguments)(server.context.database)
}

test("the entry point prints one line and reports the result in its exit code", async () => {
	const { owner, student } = await createClassroom(server)
	const results = await Promise.all(
		[owner, student].map(async ({ user }) => {
			const { exitCode, getOutput } = spawnProcess(
				process.execPath,
				["--import", "tsx", "server/src/admin/main.ts", "set-plan", user.code.toUpperCase(), "pro"],
				{ DATABASE_URL: server.context.config.databaseUrl },
			)
			return [await exitCode, getOutput()]
		}),
	)
	expect(results).toEqual([
		[0, "Ms Okafor is on plan pro.\n"],
		[1, expect.stringMatching(/^CODE matches no teacher.*\n$/)],
	])
	expect(await callApi(owner, "GET", "/me")).toMatchObject({ plan: "pro", planExpiresAt: null })
	expect(await callApi(student, "GET", "/me")).toEqual(student.user)
})

test.each([
	["2999-08-31", "2999-08-31T00:00:00.000Z"],
	["2999-08-31T23:00:00+02:00", "2999-08-31T21:00:00.000Z"],
])("set-plan --expires-at %s grants Pro until %s", async (date, planExpiresAt) => {
	const teacher = await signUp(server, "teacher", "Ms Okafor")
	expect(
		await runAdminCommand("set-plan", teacher.user.code, "pro", "--expires-at", date),
	).toContain(planExpiresAt)
	expect(await callApi(teacher, "GET", "/me")).toMatchObject({ plan: "pro", planExpiresAt })
	server.clock.offsetMs = Date.parse(planExpiresAt) - Date.now()
	expect(await callApi(teacher, "GET", "/me")).toHaveProperty("plan", "standard")
})

test("set-plan standard ends Pro and clears its expiry", async () => {
	const teacher = await signUp(server, "teacher", "Ms Okafor")
	await upgradeToPro(teacher)
	await runAdminCommand("set-plan", teacher.user.code, "standard")
	expect(await callApi(teacher, "GET", "/me")).toEqual(teacher.user)
})

test("invalidate-caches puts every client far behind its groups' revisions", async () => {
	const { student, group } = await createClassroom(server)
	const earlierMessage = await sendMessage(student.socket, group.id, "Before")
	await runAdminCommand("invalidate-caches")
	const laterMessage = await sendMessage(student.socket, group.id, "After")
	expect(laterMessage.sequence - earlierMessage.sequence).toBeGreaterThan(1_000_000)
})

test.each([
	["promote t7k2mq", "command name"],
	["set-plan t7k2mq", "argument count"],
	["set-plan t7k2mq free", 'Plan "free"'],
	["set-plan t7k2m0 pro", "CODE is not"],
	["set-plan t7k2mq pro --expires-at 01/02/2030", "ISO 8601"],
	["set-plan t7k2mq pro --expires-at 2030-02-30", "ISO 8601"],
	["set-plan t7k2mq pro --expires-at 2030-02-01T10:00", "ISO 8601"],
	["set-plan t7k2mq pro --until 2030-02-01", "--until"],
	["set-plan t7k2mq standard --expires-at 2030-02-01", "only to plan pro"],
	["verify-teacher t7k2mq --expires-at 2030-02-01", "argument count"],
])("%s is refused with the cause and the usage", (commandLine, expectedCause) => {
	expect(() => parseAdminCommand(commandLine.split(" "))).toThrow(
		new RegExp(`${expectedCause}.*Usage`),
	)
})
