<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Redlane API reference</title>
    <link rel="icon" href="/api/docs/logo.svg" />
    <link rel="stylesheet" href="/api/docs/swagger-ui.css" />
    <link rel="stylesheet" href="/api/docs/reference.css" />
    <script defer src="/api/docs/swagger-ui-bundle.js"></script>
    <script type="module" src="/api/docs/reference.js"></script>
  </head>
  <body>
    <header class="banner">
      <img src="/api/docs/logo.svg" alt="" width="32" height="32" />
      <strong>Redlane</strong>
      <span>API reference</span>
      <a href="/">Open the console</a>
    </header>
    <main id="reference"></main>
  </body>
</html>
