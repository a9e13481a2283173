export default {
	tagline: 'Buy now. Pay cash, or little by little, with mobile money.',
	phone: 'Phone number',
	sendCode: 'Get a code',
	codeTitle: 'Enter your code',
	codeSent: 'We sent a 6-digit code by SMS to {{phone}}.',
	code: 'Code',
	signIn: 'Sign in',
	profileTitle: 'Your profile',
	fullName: 'Full name',
	operator: 'Preferred mobile money operator',
	consent: 'Notify me about orders, reminders and offers',
}
