<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" type="image/svg+xml" href="/src/assets/leaf.svg" />
    <title>Sorrel Console</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to use the Sorrel console.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
