export default {
	tagline: 'Achetez maintenant. Payez comptant ou petit à petit, par mobile money.',
	phone: 'Numéro de téléphone',
	sendCode: 'Recevoir un code',
	codeTitle: 'Saisissez votre code',
	codeSent: 'Nous avons envoyé un code à 6 chiffres par SMS au {{phone}}.',
	code: 'Code',
	signIn: 'Se connecter',
	profileTitle: 'Votre profil',
	fullName: 'Nom complet',
	operator: 'Opérateur mobile money préféré',
	consent: 'Me prévenir des commandes, rappels et offres',
}
