import { useState } from "react"
import type { z } from "zod"
import { getLengthErrorText } from "../helpers/failureText"

export interface TextFieldState<Output> {
	inputProps: { value: string; onChangeText: (value: string) => void; errorText: string | null }
	isDirty: boolean
	/** Returns the normalized value. If it is invalid, displays the error and returns undefined. */
	validate: () => Output | undefined
}

export function useTextField<Output>(
	schema: z.ZodType<Output>,
	initialValue: string,
): TextFieldState<Output> {
	const [value, setValue] = useState(initialValue)
	const [isValidated, setIsValidated] = useState(false)
	const result = schema.safeParse(value)
	// Every value is too short while the user starts typing, so that error waits for `validate`.
	const isErrorVisible = isValidated || result.error?.issues[0]?.code === "too_big"
	return {
		inputProps: {
			value,
			onChangeText: setValue,
			errorText: isErrorVisible ? getLengthErrorText(result.error) : null,
		},
		isDirty: value !== initialValue,
		validate() {
			setIsValidated(true)
			return result.data
		},
	}
}
