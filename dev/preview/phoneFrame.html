<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fernwell preview</title>
  <link rel="icon" href="/logo.svg" />
  <style>
    body {
      display: grid;
      place-items: center;
      height: 100vh;
      margin: 0;
      background: #e9ebf0;
    }
    iframe {
      width: min(390px, 100vw);
      height: min(844px, 100vh);
      box-sizing: border-box;
      /* Stands in for the status bar. */
      padding-top: 20px;
      background: #f9f9ff;
      border: 0;
      border-radius: 28px;
      box-shadow: 0 12px 40px rgb(17 24 39 / 18%);
    }
    @media (prefers-color-scheme: dark) {
      body {
        background: #26302b;
      }
      iframe {
        background: #0d1210;
      }
    }
  </style>
  <iframe title="Fernwell" src="/app" allow="camera; microphone"></iframe>
</html>
