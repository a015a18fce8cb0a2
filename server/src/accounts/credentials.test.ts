import { callApi, connectSocket, signUp } from "@chalkpost/dev/server/scriptedClient"
import {
	connectAccount,
	signInAgain,
	startSuiteServer,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { attemptRequest } from "@chalkpost/dev/testing/outcomes"
import { acquireRowLock, raceBehindLock } from "@chalkpost/dev/testing/rowLocks"
import { expect, test } from "vitest"

const server = await startSuiteServer()

function attemptSignIn(recoveryKey) {
	return attemptRequest(server, "POST", "/auth/signin", { recoveryKey })
}

async function createTwoDevices() {
	const account = await signUp(server, "student", "Amira Haddad")
	return Promise.all([account, await signInAgain(account)].map(connectAccount))
}

/** A pending acknowledgement rejects when the server's disconnect packet arrives. */
async function isSocketOpen(device) {
	if (device.socket.connected) await Promise.allSettled([takeEvents(device)])
	return device.socket.connected
}

async function expectRevoked(device) {
	expect(await isSocketOpen(device)).toBe(false)
	expect(await attemptRequest(device, "GET", "/me")).toBe("unauthorized")
	await expect(connectSocket(device)).rejects.toThrow("unauthorized")
}

async function expectSignedIn(device) {
	expect(await attemptRequest(device, "GET", "/me")).toBe("ok")
	expect(await isSocketOpen(device)).toBe(true)
}

test("a recovery key signs in, in any letter case and spacing", async () => {
	const { recoveryKey, token, user } = await signUp(server, "student", "Amira Haddad")
	expect(recoveryKey).toMatch(/^[2-9a-hjkmnp-z]{4}(-[2-9a-hjkmnp-z]{4}){4}$/)
	for (const spelling of [
		recoveryKey.replaceAll("-", ""),
		recoveryKey.toUpperCase().replaceAll("-", " "),
	]) {
		const response = await callApi(server, "POST", "/auth/signin", { recoveryKey: spelling })
		expect(response).toEqual({ user, token: expect.not.stringContaining(token) })
	}
})

test("an unknown key does not sign in, and a member code is never a credential", async () => {
	const { url, user } = await signUp(server, "student", "Amira Haddad")
	expect(await attemptSignIn("abcd-efgh-jkmn-pqrs-2345")).toBe("unauthorized")
	expect(await attemptSignIn(user.code)).toBe("invalid_request")
	expect(await attemptRequest({ url, token: user.code }, "GET", "/me")).toBe("unauthorized")
})

test("the database holds neither the token nor the key, and its hashes do not sign in", async () => {
	const { url, user, token, recoveryKey } = await signUp(server, "student", "Amira Haddad")
	const { rows } = await server.context.pool.query(
		"SELECT * FROM users JOIN auth_tokens ON user_id = id WHERE id = $1",
		[user.id],
	)
	for (const secret of [token, recoveryKey, recoveryKey.replaceAll("-", "")]) {
		expect(JSON.stringify(rows)).not.toContain(secret)
	}
	expect(await attemptRequest({ url, token: rows[0].token_hash }, "GET", "/me")).toBe(
		"unauthorized",
	)
})

test("sign-out revokes only its own token and closes that token's sockets", async () => {
	const [phone, tablet] = await createTwoDevices()
	await callApi(phone, "POST", "/auth/signout")
	await expectRevoked(phone)
	await expectSignedIn(tablet)
	expect(await attemptSignIn(phone.recoveryKey)).toBe("ok")
})

test("a new key revokes the old key and every other token, and closes their sockets", async () => {
	const [phone, tablet] = await createTwoDevices()
	const { recoveryKey } = await callApi(phone, "POST", "/me/recovery-key")
	await expectRevoked(tablet)
	await expectSignedIn(phone)
	expect(await attemptSignIn(phone.recoveryKey)).toBe("unauthorized")
	expect(await attemptSignIn(recoveryKey)).toBe("ok")
})

test("account deletion revokes the key and every token", async () => {
	const devices = await createTwoDevices()
	await callApi(devices[0], "DELETE", "/me")
	await Promise.all(devices.map(expectRevoked))
	expect(await attemptSignIn(devices[0].recoveryKey)).toBe("unauthorized")
})

test.each([
	["POST", "/auth/signin"],
	["POST", "/me/recovery-key"],
	["POST", "/me/code"],
	["DELETE", "/me"],
])("%s %s from another device loses a race against a new key", async (method, path) => {
	const [phone, tablet] = await createTwoDevices()
	const [{ recoveryKey }, outcome] = await raceBehindLock(
		await acquireRowLock(server, "users", phone.user.id),
		() => callApi(phone, "POST", "/me/recovery-key"),
		() => attemptRequest(tablet, method, path, { recoveryKey: tablet.recoveryKey }),
	)
	expect(outcome).toBe("unauthorized")
	expect(await attemptSignIn(recoveryKey)).toBe("ok")
})
