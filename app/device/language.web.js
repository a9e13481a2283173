// Unlike `Intl`, this costs no time at start-up.
export const deviceLanguage = () => (navigator.language.startsWith('en') ? 'en' : 'fr')
