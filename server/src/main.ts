import { createCodeGenerator } from "./codes/codeGenerator"
import { readConfig } from "./config"
import { systemClock } from "./context"
import { createServer } from "./createServer"
import { createWebhookPushSender } from "./push/pushSender"
import { registerShutdownHandler, runCommand } from "./runCommand"

runCommand(async () => {
	const config = readConfig(process.env)
	const server = await createServer(config, {
		clock: systemClock,
		codeGenerator: createCodeGenerator(),
		pushSender: config.pushWebhookUrl ? createWebhookPushSender(config.pushWebhookUrl) : undefined,
	})
	registerShutdownHandler(() => server.close())
	await server.listen()
})
