<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Demo patient portal</title>
  <style>
    body {
      margin: 0;
      background: #f3f5f7;
      color: #1c2833;
      font:
        15px/1.5 system-ui,
        sans-serif;
    }
    header {
      padding: 24px 20px;
      background: #17415c;
      color: #fff;
    }
    h1,
    h2,
    p {
      margin: 0;
    }
    h1 {
      font-size: 22px;
    }
    h2 {
      font-size: 16px;
    }
    section {
      margin: 12px 16px;
      padding: 16px;
      border: 1px solid #d9e0e6;
      border-radius: 8px;
      background: #fff;
    }
    footer {
      padding: 8px 20px 24px;
      color: #4d5b68;
      font-size: 13px;
    }
  </style>
  <header>
    <h1>Example Health Partners</h1>
    <p>Patient portal</p>
  </header>
  <main>
    <section>
      <h2>Billing</h2>
      <p>You have no balance due.</p>
    </section>
    <section>
      <h2>Statements</h2>
      <p>Your insurer has paid for your latest visit.</p>
    </section>
    <section>
      <h2>Forms</h2>
      <p>There is nothing to sign.</p>
    </section>
  </main>
  <footer>This fictional page stands in for the address in PORTAL_URL.</footer>
</html>
