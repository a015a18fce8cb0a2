// The literals are what installed apps hold. Every later release must open them, so never edit one.
import { createTestDevice, launchApp } from "@chalkpost/dev/testing/appClient"
import { startStubServer } from "@chalkpost/dev/testing/stubServer"
import { expect, onTestFinished, test, vi } from "vitest"

const CREDENTIALS_KEY = "chalkpost.v1.credentials"
const CREDENTIALS = {
	token: "token-1",
	recoveryKey: "2345-6789-abcd-efgh-jkmn",
	user: {
		id: "user-1",
		code: "s7k2mq",
		role: "student",
		displayName: "Amira Haddad",
		avatarUrl: null,
		plan: "free",
		planExpiresAt: null,
		pushEnabled: true,
		codeEnabled: true,
		createdAt: "2027-01-07T08:00:00.000Z",
		deletedAt: null,
	},
}
const OUTBOX_ENTRY = {
	clientId: "client-1",
	groupId: "group-1",
	text: "My answer",
	file: { fileName: "answer.pdf", mimeType: "application/pdf", sizeBytes: 8 },
	attachmentId: null,
	queuedAt: 1_800_000_000_000,
	deadline: 1_800_000_030_000,
	status: "sending",
	failure: null,
}
const ROWS = {
	"chalkpost:v1:user-1:outbox:client-1": OUTBOX_ENTRY,
	"chalkpost:v1:user-1:drafts:group-1": "Dear Ms Okafor",
}
const OUTBOX_FILE_PATH = "users/user-1/outbox/client-1"

async function createOfflineDevice(rows = {}) {
	vi.setSystemTime(OUTBOX_ENTRY.queuedAt)
	onTestFinished(() => void vi.useRealTimers())
	const device = createTestDevice(
		await startStubServer((_request, response) => response.writeHead(502).end()),
	)
	device.setNetwork(false)
	device.generateUuid = () => "client-1"
	device.secrets.set(CREDENTIALS_KEY, JSON.stringify(CREDENTIALS))
	for (const [key, value] of Object.entries(rows)) device.rows.set(key, JSON.stringify(value))
	return device
}

test("version 1 credentials, outbox rows and drafts are opened", async () => {
	const app = await launchApp(await createOfflineDevice(ROWS))
	const { token, account, outbox, drafts } = app.getSession()

	expect({ token, ...account.store.getState() }).toEqual(CREDENTIALS)
	expect(outbox.store.getState().entries).toEqual([OUTBOX_ENTRY])
	expect(drafts.getDraft("group-1").text).toBe("Dear Ms Okafor")
})

test("outbox rows, outbox files, drafts and pending revocations are written as version 1", async () => {
	const device = await createOfflineDevice()
	const app = await launchApp(device)
	const { outbox, drafts } = app.getSession()
	device.files.set("picked", new Blob(["%PDF-1.7"]))
	drafts.saveDraft("group-1", { text: "Dear Ms Okafor", file: null })
	await outbox.enqueueMessage("group-1", "My answer", { ...OUTBOX_ENTRY.file, uri: "picked" })
	await outbox.waitUntilPersisted()

	expect(
		Object.fromEntries([...device.rows].map(([key, json]) => [key, JSON.parse(json)])),
	).toEqual(ROWS)
	expect([...device.files.keys()]).toEqual(["picked", OUTBOX_FILE_PATH])
	await app.signOut()
	expect([...device.secrets]).toEqual([["chalkpost.v1.pending-revocations", '["token-1"]']])
})

test.each(['{"text":', "null", "{}"])("a corrupt row %s hides no other row", async (json) => {
	const device = await createOfflineDevice(ROWS)
	for (const key of ["outbox:client-2", "drafts:group-2", "cache:group-2:group"]) {
		device.rows.set(`chalkpost:v1:user-1:${key}`, json)
	}
	const { outbox, drafts, groups } = (await launchApp(device)).getSession()

	expect(outbox.store.getState().entries).toEqual([OUTBOX_ENTRY])
	expect(drafts.getDraft("group-2").text).toBe("")
	expect(groups.store.getState().groupsById).toEqual({})
})

test.each(['{"token":', '{"token":"token-1"}'])(
	"corrupt credentials %s offer sign-in",
	async (json) => {
		const device = await createOfflineDevice()
		device.secrets.set(CREDENTIALS_KEY, json)

		expect((await launchApp(device)).store.getState()).toEqual({
			status: "signed_out",
			expiredAccount: null,
		})
	},
)
