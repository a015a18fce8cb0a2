import { ignoreError } from "../helpers/clientError"
import type { LocalFile } from "../types/files"
import type { SessionContext } from "./sessionContext"

export interface Draft {
	text: string
	file: LocalFile | null
}

export const EMPTY_DRAFT: Draft = { text: "", file: null }

/** The composer's unsent content per group. The text also survives an app restart. */
export interface Drafts {
	getDraft(groupId: string): Draft
	saveDraft(groupId: string, draft: Draft): void
	countNonEmptyDrafts(): number
}

export async function loadDrafts({ storage }: SessionContext): Promise<Drafts> {
	const drafts = new Map<string, Draft>()
	const storedTexts = await storage.readSection("drafts").catch(ignoreError)
	for (const [groupId, text] of storedTexts ?? []) {
		if (typeof text === "string") drafts.set(groupId, { text, file: null })
	}
	return {
		getDraft: (groupId) => drafts.get(groupId) ?? EMPTY_DRAFT,
		countNonEmptyDrafts: () =>
			[...drafts.values()].filter(({ text, file }) => text.trim() || file).length,
		saveDraft(groupId, draft) {
			drafts.set(groupId, draft)
			storage.writeRows("drafts", [[groupId, draft.text || undefined]]).catch(ignoreError)
		},
	}
}
