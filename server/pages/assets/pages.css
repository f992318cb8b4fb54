:root {
	--background: #1a1c1a;
	--card: #262926;
	--muted: #313531;
	--border: #3a3e3a;
	--input-border: #7b8077;
	--foreground: #e8e7e0;
	--muted-foreground: #babdb3;
	--primary: #a3cdac;
	--primary-foreground: #141a15;
	--destructive: #f0b0a6;
	--radius: 12px;
}

* {
	box-sizing: border-box;
	margin: 0;
}

html {
	background: var(--background);
	color: var(--foreground);
	font-family: system-ui, sans-serif;
	line-height: 1.55;
	overflow-wrap: anywhere;
}

body {
	display: flex;
	flex-direction: column;
	max-width: 44rem;
	min-height: 100dvh;
	margin-inline: auto;
	padding: 20px 16px 28px;
}

:focus-visible {
	outline: 2px solid var(--primary);
	outline-offset: 2px;
}

header,
nav {
	display: flex;
	flex-wrap: wrap;
	column-gap: 20px;
}

header {
	justify-content: space-between;
	row-gap: 4px;
}

header a {
	display: flex;
	align-items: center;
	min-height: 44px;
	color: inherit;
	text-decoration: none;
}

.brand {
	gap: 10px;
	font-size: 1.25rem;
	font-weight: 600;
}

nav a {
	color: var(--muted-foreground);
	font-size: 0.875rem;
}

nav a:hover,
nav a[aria-current] {
	color: var(--primary);
	text-decoration: underline 2px;
	text-underline-offset: 8px;
}

main {
	flex: 1;
	padding-block: 28px 32px;
}

h1 {
	font-size: min(1.75rem, 12vw);
	font-weight: 600;
	line-height: 1.2;
}

.summary {
	margin-block: 12px 24px;
	font-size: 1.0625rem;
}

.contact {
	margin-bottom: 28px;
}

section {
	margin-top: 10px;
	border: 1px solid var(--border);
	border-radius: var(--radius);
	background: var(--card);
	color: var(--muted-foreground);
}

section > :not(h2) {
	margin: 14px 16px 16px;
}

h2,
label,
strong {
	color: var(--foreground);
	font-size: 1rem;
	font-weight: 600;
}

h2 {
	padding: 12px 16px;
	border-bottom: 1px solid var(--border);
}

ul {
	padding-left: 1.1em;
}

li + li {
	margin-top: 8px;
}

li::marker {
	color: var(--primary);
}

label {
	display: block;
	margin-block: 16px 6px;
	font-size: 0.875rem;
}

input,
.button {
	width: 100%;
	padding: 12px 16px;
	border: 1px solid transparent;
	border-radius: var(--radius);
	font: inherit;
}

input {
	border-color: var(--input-border);
	background: var(--background);
	color: var(--foreground);
}

input[aria-invalid] {
	border-color: var(--destructive);
	outline-color: var(--destructive);
	outline-offset: -1px;
}

.checkbox {
	display: flex;
	align-items: center;
	gap: 12px;
	min-height: 44px;
	font-size: 1rem;
	font-weight: 400;
}

.checkbox input {
	flex: none;
	width: 22px;
	height: 22px;
	accent-color: var(--primary);
}

.button {
	display: block;
	margin-top: 12px;
	background: var(--primary);
	color: var(--primary-foreground);
	font-weight: 600;
	text-align: center;
	text-decoration: none;
	cursor: pointer;
}

.button:hover,
.button:active {
	opacity: 0.85;
}

.button.destructive {
	border-color: var(--destructive);
	background: none;
	color: var(--destructive);
}

.button.secondary {
	background: var(--muted);
	color: var(--foreground);
}

.error,
.hint,
footer {
	margin-top: 8px;
	color: var(--muted-foreground);
	font-size: 0.875rem;
}

.error {
	color: var(--destructive);
}

@media (min-width: 40rem) {
	.contact .button {
		width: fit-content;
		padding-inline: 24px;
	}
}
