<!doctype html>
<html lang="en" data-clock-offset="0">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kiteday</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/dev/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="%BUNDLE%"></script>
  </body>
</html>
