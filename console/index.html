<!doctype html>
<html lang="fr">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Petit à Petit · Console</title>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
