import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { spellCharacters } from "../../helpers/codeText"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { CopyButton } from "../ui/CopyButton"
import { Icon } from "../ui/Icon"

/** Styled unlike `CodeCard`, because the code is meant to be shared and the key is not. */
export function RecoveryKeyText({ recoveryKey }: { recoveryKey: string }): ReactNode {
	return (
		<>
			<View style={styles.panel}>
				<View style={styles.warning}>
					<Icon name="lock-closed" size={14} color="warning" />
					<AppText bold size="small" color="warning">
						Secret – never share it
					</AppText>
				</View>
				<View accessible role="img" aria-label={`Recovery key: ${spellCharacters(recoveryKey)}`}>
					<AppText bold centered selectable size="heading" testID="recovery-key">
						{recoveryKey}
					</AppText>
				</View>
			</View>
			<CopyButton label="Copy key" text={recoveryKey} />
		</>
	)
}

const styles = StyleSheet.create({
	panel: {
		gap: theme.spacing.xs,
		padding: theme.spacing.sm,
		borderRadius: theme.radii.button,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: theme.colors.warning,
		backgroundColor: theme.colors.warningTint,
	},
	warning: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
})
