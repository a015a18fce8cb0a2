import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { LookupState } from "../../hooks/useCodeLookup"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { RowCard } from "../ui/Card"
import { Notice } from "../ui/Notice"
import { Row } from "../ui/Row"
import { Spinner } from "../ui/Spinner"
import { UserPreviewRow } from "./CodeRows"

interface LookupResultProps {
	state: LookupState
	onAdd: () => void
}

export function LookupResult({ state, onAdd }: LookupResultProps): ReactNode {
	switch (state.kind) {
		case "incomplete":
			return (
				<AppText centered size="small" color="secondaryText">
					Type or paste the six characters of their code.
				</AppText>
			)
		case "pending":
			return (
				<RowCard>
					<Row title="Looking up…" titleColor="secondaryText" leading={<Spinner />} />
				</RowCard>
			)
		case "problem":
			return <Notice text={state.text} onRetry={state.onRetry} />
		case "refused":
			return (
				<RowCard>
					<UserPreviewRow user={state.user} subtitle={state.text} />
				</RowCard>
			)
		case "addable":
			return (
				<RowCard>
					<UserPreviewRow
						user={state.user}
						trailing={<Button label="Add" style={styles.addButton} onPress={onAdd} />}
					/>
				</RowCard>
			)
	}
}

const styles = StyleSheet.create({
	addButton: { minWidth: 76 },
})
