import type { UserPreview } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import type { Addition } from "../../hooks/useAdditions"
import { Button } from "../ui/Button"
import { RowCard } from "../ui/Card"
import { Row } from "../ui/Row"
import { SectionLabel } from "../ui/SectionLabel"
import { Spinner } from "../ui/Spinner"
import { CodeProblemRow, UserPreviewRow } from "./CodeRows"

interface RecentAdditionsProps {
	additions: Addition[]
	onEdit: (code: string) => void
	onUndo: (code: string, user: UserPreview) => void
}

export function RecentAdditions({ additions, onEdit, onUndo }: RecentAdditionsProps): ReactNode {
	function renderAddition(addition: Addition): ReactNode {
		const { code } = addition
		if (addition.status === "pending") return <Row key={code} title={code} leading={<Spinner />} />
		if (addition.status === "failed") {
			return (
				<CodeProblemRow
					key={code}
					title={code}
					problemText={addition.problemText}
					onEdit={() => onEdit(code)}
				/>
			)
		}
		const { user } = addition
		return (
			<UserPreviewRow
				key={code}
				user={user}
				trailing={
					<Button
						variant="text"
						label="Undo"
						aria-label={`Undo adding ${user.displayName}`}
						onPress={() => onUndo(code, user)}
					/>
				}
			/>
		)
	}

	function renderSection(title: string, status: Addition["status"]): ReactNode {
		const rows = additions.filter((addition) => addition.status === status).map(renderAddition)
		if (rows.length === 0) return null
		return (
			<>
				<SectionLabel text={`${title} · ${rows.length}`} />
				<RowCard>{rows}</RowCard>
			</>
		)
	}

	return (
		<>
			{renderSection("Not added", "failed")}
			{renderSection("Added just now", "added")}
			{renderSection("Adding", "pending")}
		</>
	)
}
