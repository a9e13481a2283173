/** The gateway surely did not take the text, so it is safe to send it again. After any other error it may have gone. */
export class SmsNotSent extends Error {
	name = 'SmsNotSent'
}
