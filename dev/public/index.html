<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Surerise</title>
    <link rel="icon" href="/favicon.png" />
  </head>
  <body style="background: #0c0a09; color: #fafaf9; overflow: hidden">
    <div id="root"></div>
    <script>
      // A browser sets Intl up on first use. This does it while the bundle is still on its way.
      new Intl.DateTimeFormat();
    </script>
  </body>
</html>
