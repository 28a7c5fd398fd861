<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stillwell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/preview/preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
