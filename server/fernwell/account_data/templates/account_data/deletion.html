{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% translate "Delete your Fernwell account" %}</title>
    <link rel="icon" href="data:," />
    <style>
      body { margin: 0; background: #f9f9ff; color: #111827; font: 16px/1.5 system-ui, sans-serif; }
      header { padding: 32px 0; background: linear-gradient(90deg, #006b2c, #00853a); color: #fff; }
      h1, main { max-width: 640px; margin: 0 auto; padding: 0 16px; }
      h1 { font-size: 28px; line-height: 1.2; }
      h2 { margin: 0; font-size: 18px; }
      section { margin: 16px 0; padding: 20px; border: 1px solid #ececf3; border-radius: 18px; background: #fff; }
      p, ol { margin: 8px 0 0; color: #5b6472; }
      a { color: #006b2c; font-weight: 700; }
    </style>
  </head>
  <body>
    <header><h1>{% translate "Delete your Fernwell account" %}</h1></header>
    <main>
      <section>
        <h2>{% translate "In the app" %}</h2>
        <ol>
          <li>{% translate "On Home, tap your initials to open Settings." %}</li>
          <li>{% translate "Tap “Delete my account” and confirm." %}</li>
        </ol>
      </section>
      <section>
        <h2>{% translate "Without the app" %}</h2>
        <p>{% translate "Write to us from the email address of your account, or call. We will confirm that it is you, then delete the account." %}</p>
        <p><a href="mailto:{{ practice_email }}">{{ practice_email }}</a></p>
        <p><a href="tel:{{ practice_phone }}">{{ formatted_phone }}</a></p>
      </section>
      <section>
        <h2>{% translate "What is deleted" %}</h2>
        <p>{% translate "Your email address, password, signed-in devices, notifications and drafts are deleted right away. Upcoming visits are cancelled." %}</p>
      </section>
      <section>
        <h2>{% translate "What is kept" %}</h2>
        <p>{% translate "State law requires the practice to keep your medical record, commonly for 5 to 10 years. It includes your personal and insurance details, visits, prescriptions, results, check-ins and messages. You can download it in Settings first, or ask us for a copy later." %}</p>
      </section>
    </main>
  </body>
</html>
