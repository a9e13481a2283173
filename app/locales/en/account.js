export default { title: 'Account', signOut: 'Sign out' }
