import { Alert, Box, Button, Stack } from '@mui/material'
import { useMutation } from '@tanstack/react-query'
import { useRef } from 'react'
import { useInput, useTranslate } from 'react-admin'
import { useShop } from '../api/hooks.js'
import { Picture } from '../ui/Picture.jsx'

/** Uploads each picture as it is chosen. With `max` above 1 the field holds a list, and otherwise one URL or null. */
export const PicturesInput = ({ source, max = 1, hint }) => {
	const t = useTranslate()
	const call = useShop()
	const picker = useRef(null)
	const { field } = useInput({ source })
	const urls = [field.value].flat().filter(Boolean)
	const keep = (kept) => field.onChange(max > 1 ? [...new Set(kept)] : (kept[0] ?? null))

	const { mutate, isPending, error } = useMutation({
		mutationKey: ['upload'],
		mutationFn: async (files) => {
			if (urls.length + files.length > max) throw new Error(t('pictures.tooMany', { max }))
			const kept = [...urls]
			for (const file of files) {
				const body = new FormData()
				body.append('file', file)
				const { url } = await call('POST', '/staff/images', { body }).catch(({ message }) => {
					throw new Error(t('pictures.failed', { name: file.name, message }))
				})
				kept.push(url)
				keep(kept)
			}
		},
	})

	const upload = ({ target }) => {
		mutate([...target.files])
		// So that the same file can be chosen again after a failure.
		target.value = ''
	}

	return (
		<Stack spacing={1} sx={{ mb: 2, alignItems: 'start' }}>
			<Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
				{urls.map((url, position) => (
					<Stack key={url}>
						<Picture url={url} size={128} alt={t('pictures.numbered', { number: position + 1 })} />
						<Button
							size="small"
							color="error"
							disabled={isPending}
							onClick={() => keep(urls.filter((other) => other !== url))}
						>
							{t('pictures.remove')}
						</Button>
						{position > 0 && (
							<Button size="small" disabled={isPending} onClick={() => keep([url, ...urls])}>
								{t('pictures.makeFirst')}
							</Button>
						)}
					</Stack>
				))}
			</Stack>
			<input
				ref={picker}
				hidden
				type="file"
				accept="image/jpeg,image/png,image/webp,image/avif"
				multiple={max > 1}
				onChange={upload}
			/>
			{urls.length < max && (
				<Button variant="outlined" loading={isPending} onClick={() => picker.current.click()}>
					{t('pictures.add')}
				</Button>
			)}
			<Box sx={{ typography: 'caption', color: 'text.secondary' }}>{t(hint)}</Box>
			{error && <Alert severity="error">{error.message}</Alert>}
		</Stack>
	)
}
