export default {
	chats: {
		empty: 'No buyer has written yet. Messages arrive here live.',
		author: { buyer: 'Buyer', agent: 'Shop' },
		noMessages: 'No messages yet. Write first, and the buyer is notified in the app.',
		older: 'Older messages',
		reply: 'Your reply',
		send: 'Send',
	},
	demo: {
		code: 'Latest sign-in code',
		noCode: 'Ask for a code in the app, and it shows here.',
		texts: 'The shop’s other SMS',
		noTexts: 'None yet. A late credit or a direct payment sends one.',
		operators: {
			title: 'Operators',
			up: { text: 'They answer the shop.', action: 'Start an outage', done: 'The operators no longer answer.' },
			down: {
				text: 'Outage: they answer none of the shop’s calls. Payments can still be decided below.',
				action: 'End the outage',
				done: 'The operators answer again.',
			},
		},
		become: { clerk: 'Continue as a clerk', owner: 'Continue as an owner' },
		clock: 'The shop’s clock',
		jump: { minutes: '+ 31 min', day: '+ 1 day', days: '+ 31 days' },
		moved: 'The clock has moved.',
		outcome: { success: 'Succeed', failed: 'Fail' },
		decided: 'The demo’s operator has answered.',
		noPayments: 'None. Pay with a number ending in 0003 to decide it here.',
		openApp: 'Open the demo’s app',
	},
}
