import { Button } from '@mui/material'
import { useState } from 'react'
import { useAction } from '../api/hooks.js'
import { Question } from './Question.jsx'

/** A button that sends a change. With a `question`, for what cannot be undone, it asks first. */
export const ActionButton = ({ method, path, body, doneText, question, children, ...look }) => {
	const [isAsking, setIsAsking] = useState(false)
	const { mutate, isPending } = useAction(path, doneText, method)
	const close = () => setIsAsking(false)
	const act = () => mutate(body, { onSettled: close })
	return (
		<>
			<Button variant="outlined" disabled={isPending} onClick={question ? () => setIsAsking(true) : act} {...look}>
				{children}
			</Button>
			{isAsking && <Question {...question} color={look.color} isBusy={isPending} onConfirm={act} onClose={close} />}
		</>
	)
}
