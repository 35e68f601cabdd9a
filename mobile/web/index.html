<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#024BAB" />
    <meta name="description" content="The team kitty that keeps itself." />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Benchpot</title>
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="app">
      <div id="splash"><img src="/icon.svg" alt="" width="72" height="72" />Benchpot</div>
    </div>
  </body>
</html>
