import { Component } from 'react'
import { useI18n } from '../hooks/useI18n'
import EmptyState from './EmptyState'

const Crashed = ({ onRestart }) => {
	const { t } = useI18n()
	return (
		<EmptyState
			icon="triangle-exclamation"
			title={t('common.crash.title')}
			text={t('common.crash.text')}
			action={{ title: t('common.retry'), onPress: onRestart }}
		/>
	)
}

/** Turns a crash while drawing into a screen with a way out. React offers this only to a class. */
class ErrorBoundary extends Component {
	state = { hasCrashed: false }

	static getDerivedStateFromError = () => ({ hasCrashed: true })

	render() {
		return this.state.hasCrashed ? (
			<Crashed onRestart={() => this.setState({ hasCrashed: false })} />
		) : (
			this.props.children
		)
	}
}

export default ErrorBoundary
