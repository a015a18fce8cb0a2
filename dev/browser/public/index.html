<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Chalkpost</title>
		<style>
			html,
			body {
				height: 100%;
				margin: 0;
				overflow: hidden;
				background: #dfe6f1;
			}
			/* A phone-sized column in a wide window. */
			#root {
				display: flex;
				height: 100%;
				max-width: 480px;
				margin: auto;
			}
			/* As on phones, a multiline input grows with its content, and inputs draw their own focus. */
			textarea {
				field-sizing: content;
				min-width: 0;
				width: 100%;
			}
			input,
			textarea {
				outline: none;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
