<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ariya preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <iframe id="phone" title="Ariya" src="/app.html" allow="clipboard-write"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
