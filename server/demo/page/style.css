:root {
	color-scheme: light dark;
	--background: light-dark(#ffffff, #0e0e1c);
	--surface: light-dark(#f0f1f7, #1e2039);
	--line: light-dark(#d5d8e3, #363956);
	--text: light-dark(#1a1a1a, #f7f7f7);
	--muted: light-dark(#5b6270, #9da3b4);
	--accent: light-dark(#5546db, #a79fff);
	--success: light-dark(#136f35, #7bffb1);
	--warning: light-dark(#9a4a00, #ff9f43);
	--danger: light-dark(#c01c33, #ff7a8a);
}

* {
	box-sizing: border-box;
	margin: 0;
	padding: 0;
}

body {
	display: grid;
	grid-template: auto 1fr / 376px minmax(0, 1fr);
	gap: 16px 32px;
	max-width: 1120px;
	margin: auto;
	padding: 16px 24px;
	font:
		15px/1.4 system-ui,
		sans-serif;
	color: var(--text);
	background: var(--background);
}

header {
	display: flex;
	flex-wrap: wrap;
	gap: 8px 16px;
	align-items: center;
}
header div {
	flex: 1 1 260px;
}

iframe {
	position: sticky;
	top: 16px;
	grid-area: 1 / 1 / 3;
	width: 100%;
	height: clamp(560px, 100dvh - 32px, 796px);
	border: 8px solid light-dark(#1e2039, #363956);
	border-radius: 32px;
}

main {
	display: grid;
	grid-template-columns: 2fr 3fr;
	gap: 12px;
	align-content: start;
}
section {
	padding: 16px;
	border: 1px solid var(--line);
	border-radius: 16px;
	background: var(--surface);
}
.wide {
	grid-column: 1 / -1;
}
h1 {
	font-size: 24px;
	font-weight: 600;
}
h2 {
	margin-bottom: 8px;
	font-size: 15px;
	font-weight: 600;
}
p {
	color: var(--muted);
	overflow-wrap: anywhere;
}
strong,
dt {
	font-weight: 600;
}
dl {
	display: flex;
	flex-wrap: wrap;
	gap: 8px 24px;
	margin-bottom: 8px;
}
dt,
.code {
	user-select: all;
}
.code {
	font-size: 32px;
	font-weight: 700;
	letter-spacing: 4px;
	color: var(--accent);
}
.time {
	margin-bottom: 8px;
	font-size: 18px;
	color: var(--text);
}
li {
	display: flex;
	flex-wrap: wrap;
	gap: 8px;
	align-items: center;
	justify-content: space-between;
}
li + li {
	margin-top: 8px;
	padding-top: 8px;
	border-top: 1px solid var(--line);
}
li > :first-child {
	flex: 1 1 220px;
	overflow-wrap: anywhere;
}
.success {
	color: var(--success);
}
.warning {
	color: var(--warning);
}
.danger {
	color: var(--danger);
}
.buttons {
	display: flex;
	flex-wrap: wrap;
	gap: 8px;
}

button,
.button {
	min-height: 44px;
	padding: 11px 14px;
	border: 1px solid var(--line);
	border-radius: 16px;
	font: inherit;
	font-weight: 500;
	color: var(--accent);
	background: var(--background);
	text-decoration: none;
	cursor: pointer;
}

header a {
	padding: 11px 0;
	color: var(--accent);
}
header .button {
	padding-inline: 14px;
	border-color: transparent;
	color: #ffffff;
	background: #6759ef;
}
button:active,
.button:active {
	scale: 0.97;
}
[aria-busy='true'] button {
	opacity: 0.5;
	cursor: progress;
}

#problem:not(:empty) {
	position: fixed;
	inset: auto 16px 16px;
	padding: 16px;
	border-radius: 16px;
	color: #ffffff;
	background: #c01c33;
}

@media (width < 1000px) {
	main {
		grid-template-columns: minmax(0, 1fr);
	}
}

@media (width < 740px) {
	body {
		grid-template: none / minmax(0, 1fr);
		padding: 8px;
	}
	iframe {
		position: static;
		grid-area: auto;
		max-width: 376px;
		height: 656px;
		margin: auto;
		border-width: 2px;
		border-radius: 16px;
	}
}
