<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tallyday</title>
    <link rel="icon" href="./favicon.svg" />
  </head>
  <body>
    <button id="sample-drive" hidden>At a desk? Play a sample drive</button>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
