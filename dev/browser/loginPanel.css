#login-panel {
	position: fixed;
	top: 8px;
	right: 8px;
	max-width: 270px;
	padding: 6px 14px;
	border: 1px solid #272a27;
	border-radius: 12px;
	background: #171917;
	color: #b2b4a8;
	font:
		13px/1.5 system-ui,
		sans-serif;
}
/* In a narrow window the open panel lies between the form and its button. */
#login-panel[open] {
	top: clamp(8px, 100vh - 440px, 320px);
}
#login-panel summary {
	padding: 4px 0;
	cursor: pointer;
	font-weight: 600;
}
#login-panel p {
	margin: 10px 0;
}
#login-panel code {
	display: block;
	color: #a3cdac;
	user-select: all;
}
#latest-code {
	font-size: 24px;
}
@media (min-width: 1000px) {
	#login-panel,
	#login-panel[open] {
		top: 24px;
		right: auto;
		left: calc(50% + 220px);
	}
}
