export default {
	empty: 'No notifications yet',
	emptyHint: 'News of your orders, payment reminders and offers will appear here.',
	unread: 'New',
	readAll: 'Mark all as read',
	blocked:
		'Alerts are off on this phone. To get your reminders, allow notifications for this app in the phone’s settings.',
	allow: 'Turn on alerts',
	types: { order_status: 'Orders', reminder: 'Reminders', offer: 'Offers' },
	settings: {
		title: 'Notification settings',
		order_status: 'Payments and deliveries. When off, they still reach your inbox.',
		reminder: 'Before each installment. Late notices are always sent.',
		offer: 'The shop’s new offers.',
	},
	reminder: { title: 'Installment due', body: 'An installment of {{ref}} is due on {{dueDate, day}}.' },
}
