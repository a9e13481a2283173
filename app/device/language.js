// Read once: making a formatter is slow, and selectors ask at every change of the store.
const LANGUAGE = Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en') ? 'en' : 'fr'

/** English on an English device, and French on any other. */
export const deviceLanguage = () => LANGUAGE
