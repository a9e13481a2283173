// Desktop browsers have no share sheet.
export const shareText = async (message) => {
	await navigator.clipboard.writeText(message)
	return { wasCopied: true }
}
