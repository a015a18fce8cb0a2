import { CODE_LENGTH } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"

/** A longer input gets up to this many tiles, so that it never looks like a valid code. */
const MAX_TILE_COUNT = 8

interface CodeTilesProps {
	code: string
	/** Outlines the tile at this index, or the last tile if there is none. */
	caretIndex?: number
	isDisabled?: boolean
}

/** Decorative: the parent provides the accessible text. */
export function CodeTiles({ code, caretIndex = -1, isDisabled }: CodeTilesProps): ReactNode {
	const characters = Array.from(code).slice(0, MAX_TILE_COUNT)
	const tileCount = Math.max(CODE_LENGTH, characters.length)
	const activeIndex = Math.min(caretIndex, tileCount - 1)
	return (
		<View aria-hidden testID="code-tiles" style={styles.tiles}>
			{Array.from({ length: tileCount }, (_, index) => {
				const isPrefix = index === 0 && !isDisabled
				return (
					<View
						key={index}
						style={[
							styles.tile,
							isPrefix && styles.prefixTile,
							index >= CODE_LENGTH && styles.excessTile,
							index === activeIndex && styles.activeTile,
						]}
					>
						<AppText
							bold
							size="display"
							color={isPrefix ? "primary" : "text"}
							maxFontSizeMultiplier={1.2}
							style={isDisabled && styles.disabledCharacter}
						>
							{characters[index]}
						</AppText>
					</View>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	tiles: { flexDirection: "row", justifyContent: "center", gap: 6 },
	tile: {
		flex: 1,
		maxWidth: 50,
		height: 58,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radii.button,
		borderWidth: 2,
		borderColor: theme.colors.transparent,
		backgroundColor: theme.colors.canvas,
	},
	prefixTile: { backgroundColor: theme.colors.primaryTint },
	excessTile: { backgroundColor: theme.colors.warningTint },
	activeTile: { borderColor: theme.colors.primary },
	disabledCharacter: { color: theme.colors.secondaryText, textDecorationLine: "line-through" },
})
