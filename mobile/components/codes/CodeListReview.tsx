import type { ReactElement, ReactNode } from "react"
import { NO_CODE_TEXT } from "../../helpers/codeText"
import { ROLE_LABELS } from "../../helpers/formatting"
import type { ReviewRow } from "../../hooks/useCodeListReview"
import { CardList } from "../ui/CardList"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Row"
import { CodeProblemRow, EditCodeButton, UserPreviewRow } from "./CodeRows"

const SECTIONS: { title: string; kinds: ReviewRow["kind"][] }[] = [
	{ title: "Need a look", kinds: ["problem", "refused"] },
	{ title: "Not checked yet", kinds: ["unchecked"] },
	{ title: "Added", kinds: ["added"] },
	// Precedes the long section, so that a person who was mistaken for a heading is noticed.
	{ title: "Skipped", kinds: ["heading"] },
	{ title: "Ready to add", kinds: ["addable"] },
]

interface CodeListReviewProps {
	rows: ReviewRow[]
	header: ReactElement | null
	onEdit: (row: ReviewRow) => void
	onToggle: (code: string) => void
}

export function CodeListReview({ rows, header, onEdit, onToggle }: CodeListReviewProps): ReactNode {
	function renderRow(row: ReviewRow): ReactNode {
		switch (row.kind) {
			case "problem":
				return (
					<CodeProblemRow title={row.title} problemText={row.text} onEdit={() => onEdit(row)} />
				)
			case "heading":
				return (
					<Row
						title={row.title}
						titleColor="secondaryText"
						subtitle={NO_CODE_TEXT}
						trailing={<EditCodeButton title={row.title} onEdit={() => onEdit(row)} />}
					/>
				)
			case "unchecked":
				return <Row title={row.title} titleColor="secondaryText" />
			case "refused":
				return <UserPreviewRow user={row.user} subtitle={row.text} />
			case "added":
				return (
					<UserPreviewRow
						user={row.user}
						trailing={<Icon name="checkmark-circle" color="success" />}
					/>
				)
			case "addable":
				return (
					<UserPreviewRow
						role="checkbox"
						aria-checked={row.isSelected}
						user={row.user}
						subtitle={`${ROLE_LABELS[row.user.role]} · ${row.code}`}
						trailing={<Icon name={row.isSelected ? "checkbox" : "square-outline"} size={24} />}
						onPress={() => onToggle(row.code)}
					/>
				)
		}
	}

	const sections = SECTIONS.map(({ title, kinds }) => {
		const data = kinds.flatMap((kind) => rows.filter((row) => row.kind === kind))
		return { key: title, title: `${title} · ${data.length}`, data }
	})
	return (
		<CardList
			sections={sections}
			header={header}
			getKey={(row) => String(row.index)}
			renderRow={renderRow}
		/>
	)
}
