<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Farz preview</title>
    <link rel="icon" href="data:," />
    <style>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; }
      input, textarea { outline: none; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // preview.html?production loads the minified production bundle.
      const isProduction = new URLSearchParams(location.search).has("production");
      // lazy=true splits the worker of expo-sqlite into a bundle of its own.
      const script = document.createElement("script");
      script.src = `/dev/index.bundle?platform=web&lazy=true${isProduction ? "&dev=false&minify=true" : ""}`;
      document.body.append(script);
    </script>
  </body>
</html>
