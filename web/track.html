<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="../assets/logo.svg" />
    <title>Redlane</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/tracking/main.jsx"></script>
  </body>
</html>
