// A browser asks by itself, when the position is read.
export const askForLocation = async () => true
