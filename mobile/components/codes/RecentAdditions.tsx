import type { UserPreview } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { truncateRowTitle } from "../../helpers/codeText"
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
		if (addition.status === "pending")
			return <Row key={code} title={code} subtitle="Adding…" trailing={<Spinner />} />
		if (addition.status === "failed") {
			return (
				<CodeProblemRow
					key={code}
					title={truncateRowTitle(code)}
					problemText={addition.problemText}
					onEdit={() => onEdit(code)}
				/>
			)
		}
		const { user } = addition
		if (addition.status === "refused")
			return <UserPreviewRow key={code} user={user} subtitle={addition.problemText} />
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

	function selectAdditions(...statuses: Addition["status"][]): Addition[] {
		return additions.filter(({ status }) => statuses.includes(status))
	}

	function renderSection(title: string, rows: Addition[]): ReactNode {
		if (rows.length === 0) return null
		return (
			<>
				<SectionLabel text={title} />
				<RowCard>{rows.map(renderAddition)}</RowCard>
			</>
		)
	}

	const failures = selectAdditions("failed", "refused")
	const addedCount = selectAdditions("added").length
	return (
		<>
			{renderSection(`Not added · ${failures.length}`, failures)}
			{renderSection(
				addedCount > 0 ? `Added just now · ${addedCount}` : "Adding",
				selectAdditions("pending", "added"),
			)}
		</>
	)
}
