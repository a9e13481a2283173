// The server always serves the latest web build.
export const openUpdate = () => location.reload()
