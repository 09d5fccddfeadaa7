<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vahini gallery</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/frontend/dev/gallery/index.bundle?platform=web&dev=true&transform.engine=hermes"></script>
  </body>
</html>
