{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% translate "Delete your Fernwell account" %}</title>
    <link rel="icon" href="{% static 'staff_console/logo.svg' %}" />
    <link rel="stylesheet" href="{% static 'staff_console/theme.css' %}" />
    <style>
      body { max-width: 640px; margin: 0 auto; padding: 16px; }
      header { display: flex; align-items: center; gap: 8px; margin: 8px 0 24px; font-size: 1.375rem; font-weight: 700; }
      section { margin: 16px 0; padding: 20px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
      p, ol { margin: 8px 0 0; color: var(--text-secondary); }
      a { font-weight: 700; }
    </style>
  </head>
  <body>
    <header><img src="{% static 'staff_console/logo.svg' %}" alt="" width="34" height="34" />Fernwell</header>
    <main>
      <h1>{% translate "Delete your Fernwell account" %}</h1>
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
