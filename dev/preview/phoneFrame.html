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
      border: 0;
      border-radius: 28px;
      box-shadow: 0 12px 40px rgb(17 24 39 / 18%);
    }
  </style>
  <iframe title="Fernwell" src="/app" allow="camera; microphone"></iframe>
</html>
