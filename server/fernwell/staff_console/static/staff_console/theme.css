@font-face {
  font-family: Manrope;
  font-weight: 400;
  src: url('../fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  src: url('../fonts/Manrope-Bold.ttf');
}

/* The app's tokens from src/theme/colors.js, each as light-dark(light, dark). */
:root {
  color-scheme: light dark;
  --background: light-dark(#f9f9ff, #0d1210);
  --surface: light-dark(#ffffff, #161d1a);
  --surface-muted: light-dark(#f0f1f6, #202925);
  --border: light-dark(#ececf3, #26302b);
  --control-border: light-dark(#d5d8e2, #38443e);
  --input-border: light-dark(#8a93a1, #6f7c75);
  --text: light-dark(#111827, #f1f5f2);
  --text-secondary: light-dark(#5b6472, #a3ada8);
  --primary: light-dark(#006b2c, #5fdc8f);
  --primary-container: light-dark(#e6f6ec, #14301f);
  --info: light-dark(#004ac6, #8db8ff);
  --info-container: light-dark(#e7effd, #15264a);
  --warning: light-dark(#92400e, #ffc979);
  --warning-container: light-dark(#fff4e5, #38290f);
  --danger: light-dark(#b42318, #ff9c92);
  --danger-container: light-dark(#feeceb, #3b1a17);
  --gradient: linear-gradient(
    90deg,
    light-dark(#006b2c, #005222),
    light-dark(#00853a, #007a35)
  );
  --mesh: light-dark(#bfeed5, #14301f);
  --on-gradient: #ffffff;
  --target-size: 44px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.5 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.75rem;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

h2 {
  font-size: 1.0625rem;
  line-height: 1.3;
}

a {
  color: var(--primary);
  text-underline-offset: 3px;
}

small,
.help {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
  font-weight: 400;
}

.overline {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.neutral {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.success {
  background: var(--primary-container);
  color: var(--primary);
}

.info {
  background: var(--info-container);
  color: var(--info);
}

.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.danger {
  background: var(--danger-container);
  color: var(--danger);
}
