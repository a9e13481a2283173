<!doctype html>
<html lang="fr">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Petit à Petit · Demo</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="/demo/style.css" />
		<script type="module" src="/demo/main.js"></script>
	</head>
	<body>
		<header>
			<div>
				<h1>Petit à Petit</h1>
				<p data-words="intro"></p>
			</div>
			<a class="button" href="/console/" target="_blank" data-words="console"></a>
		</header>
		<iframe src="/app/" title="Petit à Petit" allow="geolocation; web-share"></iframe>
		<main>
			<section>
				<h2 data-words="code"></h2>
				<div id="code" aria-live="polite"></div>
			</section>
			<section>
				<h2 data-words="clock"></h2>
				<p id="clock" class="time"></p>
				<div id="leaps" class="buttons"></div>
			</section>
			<section class="wide">
				<h2 data-words="wallets"></h2>
				<dl>
					<div>
						<dt>07 00 00 00 01</dt>
						<dd class="success" data-words="succeeds"></dd>
					</div>
					<div>
						<dt>07 00 00 00 02</dt>
						<dd class="danger" data-words="fails"></dd>
					</div>
					<div>
						<dt>07 00 00 00 03</dt>
						<dd class="warning" data-words="waits"></dd>
					</div>
				</dl>
				<p data-words="prefixes"></p>
			</section>
			<section class="wide">
				<h2 data-words="payments"></h2>
				<ul id="payments"></ul>
			</section>
			<section class="wide">
				<h2 data-words="orders"></h2>
				<ul id="orders"></ul>
			</section>
		</main>
		<p id="problem" role="alert"></p>
	</body>
</html>
