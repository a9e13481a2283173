/** The shop's languages. The first is the default. */
export const LANGUAGES = ['fr', 'en']
