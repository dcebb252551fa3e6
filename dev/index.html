<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dayhaul</title>
    <link rel="icon" href="data:," />
    <style></style>
  </head>
  <body data-server-url="%SERVER_URL%">
    <script src="%BUNDLE_URL%"></script>
  </body>
</html>
