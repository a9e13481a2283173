export default [
	// Each phone has its own push token and language. The buyer's language stays, for SMS.
	`alter table sessions add column push_token text, add column language text not null default 'fr'`,
	`update sessions set push_token = users.push_token, language = users.language from users where users.id = user_id`,
	`alter table users drop column push_token`,
]
