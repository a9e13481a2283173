export default { title: 'Compte', signOut: 'Se déconnecter' }
