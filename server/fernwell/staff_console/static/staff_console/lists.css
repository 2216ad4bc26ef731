.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.toolbar select {
  max-width: 12rem;
}

[type='search'] {
  flex: 0 1 19rem;
  width: 19rem;
}

.tabs {
  display: flex;
  margin-right: auto;
  border-radius: 14px;
  background: var(--surface-muted);
}

.tabs a {
  display: flex;
  align-items: center;
  min-height: var(--target-size);
  padding: 0 18px;
  border-radius: 14px;
  color: var(--text-secondary);
  font-weight: 700;
  text-decoration: none;
}

.tabs a[aria-current] {
  background: var(--gradient);
  color: var(--on-gradient);
}

/* The admin's result_list tag renders .results. */
.results {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.results table {
  width: 100%;
  min-width: 44rem;
  border-collapse: collapse;
  text-align: left;
}

.results th,
.results td {
  padding: 12px 20px;
}

.results thead {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.results tbody tr {
  border-top: 1px solid var(--border);
}

.results tbody tr:hover {
  background: var(--background);
}

.results tbody th a {
  display: block;
  margin: -12px -20px;
  padding: 12px 20px;
  text-decoration: none;
}

.results .field-format_time {
  white-space: nowrap;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.pagination > :first-child {
  margin-right: auto;
}
