import { Box, Button, Card, Stack, Typography } from '@mui/material'
import { useCallback, useEffect } from 'react'
import { LocalesMenuButton, LoginForm, useLogin, useNotify, useTranslate } from 'react-admin'
import { useSearchParams } from 'react-router'
import { useIsDemo } from '../api/hooks.js'
import { Caption } from '../ui/Text.jsx'

/** The sign-in page. The demo has no accounts, so there it offers to enter with one click. */
export const SignIn = () => {
	const t = useTranslate()
	const login = useLogin()
	const notify = useNotify()
	const isDemo = useIsDemo()
	const enterDemo = useCallback(
		(demoRole) => login({ demoRole }).catch((error) => notify(error.message, { type: 'error' })),
		[login, notify],
	)
	// The demo's page links here with `?as=clerk`.
	const [search] = useSearchParams()
	const linkedRole = isDemo && search.get('as')
	useEffect(() => {
		if (linkedRole) enterDemo(linkedRole)
	}, [linkedRole, enterDemo])
	return (
		<Box component="main" sx={{ display: 'grid', placeItems: 'center', minHeight: '100vh', bgcolor: 'secondary.main' }}>
			<Card sx={{ width: 'min(360px, 92vw)', '& form .MuiCardContent-root': { width: 'auto' } }}>
				<Stack direction="row" sx={{ p: 2, pb: 0, justifyContent: 'space-between', alignItems: 'start' }}>
					<div>
						<Typography variant="h5" component="h1">
							Petit à Petit
						</Typography>
						<Caption>{t('signIn.title')}</Caption>
					</div>
					<LocalesMenuButton />
				</Stack>
				<LoginForm />
				{isDemo && (
					<Stack spacing={1} sx={{ p: 2, borderTop: 1, borderColor: 'divider' }}>
						<Caption>{t('signIn.demoHint')}</Caption>
						<Button variant="outlined" onClick={() => enterDemo('owner')}>
							{t('signIn.demo')}
						</Button>
						<Button onClick={() => enterDemo('clerk')}>{t('signIn.demoClerk')}</Button>
					</Stack>
				)}
			</Card>
		</Box>
	)
}
