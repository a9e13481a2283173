export default [
	`create table images (
		id text primary key,
		bytes bytea not null
	)`,
	`create table image_sizes (
		image_id text not null references images on delete cascade,
		width integer not null,
		bytes bytea not null,
		primary key (image_id, width)
	)`,
	`create table categories (
		id uuid primary key default gen_random_uuid(),
		name text not null,
		sort_order integer not null default 0
	)`,
	`create table products (
		id uuid primary key default gen_random_uuid(),
		seq bigint generated always as identity unique,
		category_id uuid not null references categories,
		name text not null,
		description text not null default '',
		image_urls jsonb not null default '[]',
		cash_price integer not null check (cash_price > 0),
		credit_markup_pct numeric(5, 2) not null check (credit_markup_pct >= 0),
		min_down_pct numeric(5, 2) not null check (min_down_pct > 0),
		allowed_daily_days jsonb not null default '[]',
		allowed_monthly_months jsonb not null default '[]',
		stock integer not null constraint stock_not_negative check (stock >= 0),
		-- Every unit that staff have put in, less those they took out: the audit's check on stock.
		stock_supplied integer not null,
		active boolean not null default true,
		search_words tsvector not null
	) with (fillfactor = 85)`,
	`create index products_category on products (category_id, seq)`,
	`create index products_price on products (cash_price)`,
	`create index products_search on products using gin (search_words) with (fastupdate = off)`,
	`create table offers (
		id uuid primary key default gen_random_uuid(),
		seq bigint generated always as identity unique,
		title text not null,
		image_url text,
		product_id uuid references products,
		starts_at timestamptz not null,
		ends_at timestamptz not null check (ends_at > starts_at),
		published_at timestamptz
	)`,
	`create index offers_end on offers (ends_at)`,
]
