import { sendRequest } from "@chalkpost/dev/server/scriptedClient"
import { runConcurrently, signUpMany, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { createUnissuedCodes } from "@chalkpost/dev/testing/unissuedCodes"
import { expect, test } from "vitest"
import { authenticateToken } from "../accounts/authentication"
import { signUp } from "../accounts/signUp"
import { lookUpCodes } from "../codes/lookup"
import { consumeQuotas, type Quota } from "../limits/quotas"
import { DEFAULT_RATE_LIMITS } from "../limits/rateLimits"
import { createBatchedQuery } from "./batching"

const server = await startSuiteServer()
const { context } = server

test("calls share a batch only with the same key, and only before it starts", async () => {
	const batches: string[][] = []
	const runQuery = createBatchedQuery(
		async (pool, inputs: string[]): Promise<string[]> => {
			if (batches.push([...inputs]) === 1) await runQuery(pool, "a3")
			return inputs.map((input) => input.toUpperCase())
		},
		(input) => input.charAt(0),
	)
	const results = await Promise.all(
		["a1", "b1", "a2"].map((input) => runQuery(context.pool, input)),
	)
	expect(results).toEqual(["A1", "B1", "A2"])
	expect(batches).toEqual([["a1", "a2"], ["b1"], ["a3"]])
})

test("batched sign-ups that draw the same code each get their own account", async () => {
	const codes = createUnissuedCodes(20)
	const draws = [...Array(19).fill(codes[0]), ...codes]
	const collidingContext = {
		...context,
		codeGenerator: { generateCode: (): string => draws.shift() },
	}
	const issuedCodes = await runConcurrently(codes.length, async (index) => {
		const displayName = `Student ${index}`
		const { token, user } = await signUp(collidingContext, "127.0.0.1", {
			role: "student",
			displayName,
		})
		expect(user.displayName).toBe(displayName)
		expect((await sendRequest({ url: server.url, token }, "GET", "/me")).body).toEqual(user)
		return user.code
	})
	expect(new Set(issuedCodes)).toEqual(new Set(codes))
})

test("batched authentications and look-ups each get only their own result", async () => {
	const teachers = await signUpMany(server, "teacher", 20)
	await Promise.all(
		teachers.flatMap(({ token, user }) => [
			expect(authenticateToken(context, `${token}x`)).rejects.toMatchObject({
				reason: "unauthorized",
			}),
			authenticateToken(context, token).then(async (caller) => {
				expect(caller.id).toBe(user.id)
				expect(await lookUpCodes(context, caller, "127.0.0.1", [user.code])).toMatchObject([
					{ code: user.code, user: { id: user.id } },
				])
			}),
		]),
	)
})

test.each([[[0, 49, 0, 1, 0]], [[30, 30, 1, 0]], [[51, 0]]])(
	"batched quota charges of %j have the outcomes of sequential ones",
	async (charges) => {
		const config = { ...context.config, rateLimits: DEFAULT_RATE_LIMITS }
		function chargePoints(mode: string, points: number): Promise<string | void> {
			const quotas: Quota[] = [
				{ name: "codeMissesPerAccount", subject: mode + charges.join() },
				{ name: "codeMissesPerAddress", subject: mode + charges.join() },
			]
			return consumeQuotas({ ...context, config }, quotas, points).catch(
				(error: Error) => error.message,
			)
		}
		const expectedOutcomes = []
		for (const points of charges) expectedOutcomes.push(await chargePoints("sequential", points))
		const outcomes = await Promise.all(charges.map((points) => chargePoints("batched", points)))
		expect(outcomes).toEqual(expectedOutcomes)
		expect(outcomes.at(-1)).toContain("codeMissesPerAccount")
	},
)
