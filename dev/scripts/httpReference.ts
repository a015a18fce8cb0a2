import * as protocol from "@chalkpost/protocol"
import type { RouteOptions } from "fastify"
import { format } from "prettier"
import { z } from "zod"
import { startTestServer } from "../testing/testServer"

const NAMED_SCHEMAS: Record<string, z.ZodObject> = {
	User: protocol.userSchema,
	UserPreview: protocol.userPreviewSchema,
	PlanLimits: protocol.planLimitsSchema,
	GroupSummary: protocol.groupSummarySchema,
	GroupDetail: protocol.groupDetailSchema,
	Member: protocol.memberSchema,
	Message: protocol.messageSchema,
	Attachment: protocol.attachmentSchema,
}

const schemaRegistry = z.registry<{ id: string }>()
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) schemaRegistry.add(schema, { id })

type JsonSchema = z.core.JSONSchema.BaseSchema

/** Returns `schema` in TypeScript's notation. */
function formatJsonSchema(schema: JsonSchema): string {
	if (schema.$ref) return schema.$ref.replace("#/$defs/", "")
	if (schema.anyOf) return schema.anyOf.map(formatJsonSchema).join(" | ")
	const values = schema.enum ?? (schema.const === undefined ? null : [schema.const])
	if (values) return values.map((value) => JSON.stringify(value)).join(" | ")
	if (schema.items) return `${formatJsonSchema(schema.items as JsonSchema)}[]`
	if (!schema.properties) return schema.format ?? [schema.type].flat().join(" | ")
	const fields = Object.entries(schema.properties as Record<string, JsonSchema>).map(
		([name, field]) => {
			const isRequired = schema.required?.includes(name) && field.default === undefined
			return `${name}${isRequired ? "" : "?"}: ${formatJsonSchema(field)}`
		},
	)
	return `{ ${fields.join(", ")} }`
}

function formatSchema(schema: unknown, io: "input" | "output" = "output"): string {
	const jsonSchema = z.toJSONSchema(schema as z.ZodType, { io, metadata: schemaRegistry })
	const typeText = schemaRegistry.get(schema as z.ZodType)?.id ?? formatJsonSchema(jsonSchema)
	return `\`${typeText}\``
}

function formatRoute({ method, url, config, schema = {} }: RouteOptions): string {
	const responses = (schema.response ?? {}) as Record<number, unknown>
	const emptyOrBytes = responses[204] ? "204" : "the file's bytes"
	const lines = [
		`### \`${String(method)} ${url}\`\n`,
		`${schema.summary}.${config?.isPublic ? " Needs no token." : ""}\n`,
		schema.querystring ? `- Query: ${formatSchema(schema.querystring)}` : null,
		schema.body ? `- Body: ${formatSchema(schema.body, "input")}` : null,
		schema.consumes ? "- Body: multipart `file`, after an optional text field `fileName`" : null,
		`- Response: ${responses[200] ? formatSchema(responses[200]) : emptyOrBytes}`,
	]
	return lines.filter(Boolean).join("\n")
}

/** Returns the Markdown reference of the routes that the server registers. */
export async function generateHttpReference(): Promise<string> {
	const routes: RouteOptions[] = []
	const server = await startTestServer({
		dependencies: {
			async registerPlugins(app) {
				app.addHook("onRoute", (route) => void routes.push(route))
			},
		},
	})
	await server.destroy()
	const sections = [
		"# HTTP reference",
		"`npm run docs:http` generates this page from the route schemas. [API](api.md) has the conventions, errors and socket events.",
		"## Routes",
		...routes.filter(({ method }) => method !== "HEAD").map(formatRoute),
		"## Types",
		...Object.entries(NAMED_SCHEMAS).map(
			([name, { shape }]) => `**${name}**: ${formatSchema(z.object(shape))}`,
		),
	]
	return format(sections.join("\n\n"), { parser: "markdown" })
}
