export const theme = {
	colors: {
		canvas: "#EDF2FE",
		surface: "#FFFFFF",
		border: "#DFE6F1",
		control: "#8591A6",
		text: "#1E2838",
		secondaryText: "#55637A",
		primary: "#C2255C",
		primaryTint: "#FFE8F0",
		accent: "#5B46C4",
		danger: "#B42318",
		warning: "#8A4B00",
		warningTint: "#FFF3D6",
		success: "#0B7268",
		successTint: "#DDF6F2",
		backdrop: "rgba(30, 40, 56, 0.5)",
		transparent: "transparent",
	},
	avatarColors: ["#5B46C4", "#0B7268", "#1D5FBF", "#8A4B00", "#C2255C"],
	// One family per weight: on Android, `fontWeight` on a custom font selects the system font.
	fonts: { regular: "Nunito_400Regular", bold: "Nunito_700Bold" },
	fontSizes: { caption: 12, small: 14, body: 16, heading: 18, title: 22, display: 28 },
	spacing: { xs: 8, sm: 12, md: 16, lg: 24, xl: 32 },
	radii: { button: 12, bubble: 18, card: 24, round: 999 },
	shadows: {
		card: "0 6px 8px -4px rgba(30, 40, 56, 0.12)",
		floating: "0 4px 16px rgba(30, 40, 56, 0.22)",
	},
	touchTargetSize: 44,
} as const

export type ColorName = keyof typeof theme.colors

/** A foreground color that has a matching background tint. */
export type Tone = "primary" | "warning" | "success"

export function getTintColor(tone: Tone): string {
	return theme.colors[`${tone}Tint`]
}
