{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta http-equiv="refresh" content="0; url={{ app_url }}">
    <title>Fernwell</title>
    <style>
      body { display: grid; place-content: center; min-height: 90vh; margin: 0 24px; background: #f9f9ff; color: #111827; font: 16px/1.5 system-ui, sans-serif; text-align: center; }
      h1 { margin: 0; font-size: 24px; }
      p { max-width: 22em; margin: 12px 0 24px; color: #5b6472; }
      a { display: block; padding: 14px; border-radius: 14px; background: linear-gradient(90deg, #006b2c, #00853a); color: #fff; font-weight: 700; text-decoration: none; }
      @media (prefers-color-scheme: dark) {
        body { background: #0d1210; color: #f1f5f2; }
        p { color: #a3ada8; }
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{% translate "Continue in the app" %}</h1>
      <p>{% translate "If nothing happens, open this link on the phone where Fernwell is installed." %}</p>
      <a href="{{ app_url }}">{% translate "Open Fernwell" %}</a>
    </main>
  </body>
</html>
