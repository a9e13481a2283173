import { Box, Button, Card, Stack, Typography } from '@mui/material'
import { LocalesMenuButton, LoginForm, useLogin, useNotify, useTranslate } from 'react-admin'
import { useIsDemo } from '../api/hooks.js'
import { Aside } from '../ui/Hint.jsx'

/** The sign-in page. The demo has no accounts, so there it offers to enter with one click. */
export const SignIn = () => {
	const [t, login, notify, isDemo] = [useTranslate(), useLogin(), useNotify(), useIsDemo()]
	const enterDemo = () => login({ isDemo }).catch((error) => notify(error.message, { type: 'error' }))
	return (
		<Box component="main" sx={{ display: 'grid', placeItems: 'center', minHeight: '100vh', bgcolor: 'secondary.main' }}>
			<Card sx={{ width: 'min(360px, 92vw)', '& form .MuiCardContent-root': { width: 'auto' } }}>
				<Stack direction="row" sx={{ p: 2, pb: 0, justifyContent: 'space-between', alignItems: 'start' }}>
					<div>
						<Typography variant="h5" component="h1">
							Petit à Petit
						</Typography>
						<Aside>{t('signIn.title')}</Aside>
					</div>
					<LocalesMenuButton />
				</Stack>
				<LoginForm />
				{isDemo && (
					<Stack spacing={1} sx={{ p: 2, borderTop: 1, borderColor: 'divider' }}>
						<Aside>{t('signIn.demoHint')}</Aside>
						<Button variant="outlined" onClick={enterDemo}>
							{t('signIn.demo')}
						</Button>
					</Stack>
				)}
			</Card>
		</Box>
	)
}
