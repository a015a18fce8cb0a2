import type { ReactNode } from "react"
import type { Failure } from "../../helpers/clientError"
import { getFailureText } from "../../helpers/failureText"
import type { Submission } from "../../hooks/useSubmission"
import { Button, type ButtonProps } from "./Button"
import { Notice } from "./Notice"

interface SubmitButtonProps extends ButtonProps {
	submission: Pick<Submission, "isPending" | "failure">
	formatFailure?: (failure: Failure) => string
}

/** A form's main button. After a failure it displays the cause and becomes "Try again". */
export function SubmitButton({
	submission: { isPending, failure },
	formatFailure = getFailureText,
	label,
	...props
}: SubmitButtonProps): ReactNode {
	return (
		<>
			{failure && <Notice text={formatFailure(failure)} />}
			<Button label={failure ? "Try again" : label} isPending={isPending} {...props} />
		</>
	)
}
