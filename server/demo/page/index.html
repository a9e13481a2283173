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
				<p data-text="intro"></p>
			</div>
			<a class="button" href="/console/" target="_blank" data-text="console"></a>
			<a href="/console/#/login?as=clerk" target="_blank" data-text="asClerk"></a>
		</header>
		<iframe src="/app/" title="Petit à Petit" allow="geolocation; web-share"></iframe>
		<main>
			<section>
				<h2 data-text="code"></h2>
				<div id="code" aria-live="polite"></div>
			</section>
			<section>
				<h2 data-text="clock"></h2>
				<p id="clock" class="time"></p>
				<div id="jumps" class="buttons"></div>
			</section>
			<section class="wide">
				<h2 data-text="wallets"></h2>
				<dl>
					<div>
						<dt>07 00 00 00 01</dt>
						<dd class="success" data-text="succeeds"></dd>
					</div>
					<div>
						<dt>07 00 00 00 02</dt>
						<dd class="danger" data-text="fails"></dd>
					</div>
					<div>
						<dt>07 00 00 00 03</dt>
						<dd class="warning" data-text="waits"></dd>
					</div>
				</dl>
				<p data-text="prefixes"></p>
			</section>
			<section class="wide">
				<h2 data-text="payments"></h2>
				<ul id="payments"></ul>
			</section>
			<section class="wide">
				<h2 data-text="orders"></h2>
				<ul id="orders"></ul>
			</section>
			<section class="wide">
				<h2 data-text="otherSms"></h2>
				<ul id="messages"></ul>
			</section>
			<section class="wide">
				<h2 data-text="operators"></h2>
				<ul id="operators"></ul>
			</section>
		</main>
		<p id="problem" role="alert"></p>
	</body>
</html>
