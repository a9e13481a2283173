/** English on an English device, and French on any other. */
export const deviceLanguage = () => (Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en') ? 'en' : 'fr')
