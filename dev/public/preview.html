<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mileage preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <iframe title="Phone"></iframe>
    <aside id="panel"><p>Building the app. The first time takes about a minute.</p></aside>
    <script>
      document.querySelector('iframe').src = `/?systemBars&${location.search.slice(1)}`;
    </script>
  </body>
</html>
