<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kiteday preview</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/dev/fonts.css" />
  </head>
  <body>
    <main id="preview"></main>
  </body>
</html>
