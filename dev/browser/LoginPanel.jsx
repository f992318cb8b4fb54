import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import './loginPanel.css';

const POLL_INTERVAL_MS = 1000;
const SIGNED_OUT_PATHS = ['/welcome', '/sign-in'];

const isWideWindow = () => matchMedia('(min-width: 1000px)').matches;

function LoginPanel({ apiUrl }) {
	const [content, setContent] = useState(null);

	useEffect(() => {
		async function refreshContent() {
			if (!isWideWindow() && !SIGNED_OUT_PATHS.includes(location.pathname)) return setContent(null);
			try {
				return setContent(await (await fetch(`${apiUrl}/dev/logins`)).json());
			} catch (error) {
				return setContent({ logins: [], failure: `${apiUrl}: ${error.message}` });
			}
		}
		const intervalId = setInterval(refreshContent, POLL_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, [apiUrl]);

	if (!content) return null;
	const { logins, latestCode, failure } = content;
	return (
		<details id="login-panel" open={isWideWindow()}>
			<summary>Test logins</summary>
			{failure && <p>{failure}</p>}
			{logins.map(({ email, description }) => (
				<p key={email}>
					<code>{email}</code>
					{description}
				</p>
			))}
			{latestCode && (
				<p>
					Latest code, for {latestCode.email}
					<code id="latest-code">{latestCode.code}</code>
				</p>
			)}
		</details>
	);
}

/** Shows the test logins and the latest sign-in code: beside the app, or over it while signed out. */
export function mountLoginPanel({ apiUrl }) {
	createRoot(document.body.appendChild(document.createElement('aside'))).render(
		<LoginPanel apiUrl={apiUrl} />,
	);
}
