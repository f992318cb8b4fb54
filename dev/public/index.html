<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Fernshade</title>
		<style>
			html {
				color-scheme: dark;
				background: #0b0c0b;
			}
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				display: flex;
				justify-content: center;
				margin: 0;
				overflow: hidden;
			}
			#root {
				display: flex;
				width: 100%;
			}
			#root * {
				scrollbar-width: none;
			}
			/* A covered screen keeps its layout, as on a phone, so its list keeps the scroll position. */
			#root [aria-hidden='true'][style*='display: none'] {
				display: flex !important;
				visibility: hidden;
				content-visibility: hidden;
			}
			@media (min-width: 760px) {
				#root {
					box-sizing: content-box;
					width: 390px;
					border-inline: 1px solid #8884;
				}
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
