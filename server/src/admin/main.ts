import { readConfig } from "../config"
import { openDatabase } from "../database/connection"
import { runCommand } from "../runCommand"
import { parseAdminCommand } from "./commands"

runCommand(async () => {
	const executeCommand = parseAdminCommand(process.argv.slice(2))
	const { database, pool } = await openDatabase(readConfig(process.env).databaseUrl)
	console.log(await executeCommand(database))
	await pool.end()
})
