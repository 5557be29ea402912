<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#10233F" />
    <meta name="description" content="Scaffold tags and inspections" />
    <title>Putlog</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <noscript>Putlog needs JavaScript. Turn it on in your browser's settings.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
