.shell {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
  min-height: 100vh;
}

.skip-link {
  position: absolute;
  top: 8px;
  left: 8px;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.sidebar {
  padding: 20px 12px;
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.25;
}

.brand strong {
  font-size: 1.1875rem;
}

.sidebar .brand {
  padding: 0 10px 20px;
}

.sidebar .overline {
  padding: 16px 12px 4px;
  color: var(--text-secondary);
}

.sidebar a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target-size);
  padding: 0 12px;
  border-radius: 12px;
  color: var(--text);
  text-decoration: none;
  white-space: nowrap;
}

.sidebar a:hover {
  background: var(--surface-muted);
}

.sidebar a[aria-current] {
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 700;
}

.workspace {
  width: 100%;
  max-width: 78rem;
  margin: 0 auto;
  padding: 8px 32px 48px;
}

.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 24px;
  margin-bottom: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.account span {
  margin-right: auto;
}

.account a,
.account button,
.back-link {
  display: inline-flex;
  align-items: center;
  min-height: var(--target-size);
  padding: 0;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.account a:hover,
.account button:hover,
.back-link:hover {
  color: var(--primary);
}

.back-link {
  margin: -12px 0 0 -6px;
  color: var(--primary);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}

.narrow {
  max-width: 40rem;
}

.signed-out {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background:
    radial-gradient(at 0 10%, var(--mesh), transparent 55%),
    radial-gradient(at 100% 95%, var(--mesh), transparent 55%),
    var(--background);
}

.signed-out .card {
  width: min(100%, 27rem);
  padding: 32px;
  border-radius: 28px;
  box-shadow: 0 6px 24px rgb(17 24 39 / 8%);
}

.qr-code {
  align-self: center;
  width: 200px;
  border-radius: 12px;
}

@media (width > 56rem) and (min-height: 48rem) {
  .sidebar nav {
    position: sticky;
    top: 12px;
  }
}

@media (max-width: 56rem) {
  .shell {
    display: block;
  }

  .sidebar {
    padding-bottom: 8px;
    border-right: 0;
  }

  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
    font-size: 0.8125rem;
  }

  .sidebar a {
    padding-inline: 10px;
  }

  .sidebar .overline,
  .sidebar .icon,
  .account span {
    display: none;
  }

  .account {
    justify-content: space-between;
    column-gap: 12px;
  }

  .workspace {
    padding-inline: 16px;
  }
}
