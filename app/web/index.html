<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Navmap</title>
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel" aria-label="Preview controls"></aside>
  </body>
</html>
