<!doctype html>
<html lang="fr">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Petit à Petit · Console</title>
		<link rel="icon" href="data:," />
	</head>
	<body style="margin: 0">
		<div id="root"></div>
		<script type="module" src="/main.jsx"></script>
	</body>
</html>
