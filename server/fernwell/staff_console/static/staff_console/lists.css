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

.results thead,
.results .field-format_dob,
.results .field-format_start,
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

@media (max-width: 48rem) {
  .tabs {
    width: 100%;
  }

  .tabs a {
    flex: auto;
    justify-content: center;
  }

  .toolbar :is(select, [type='date']) {
    width: 100%;
    max-width: none;
  }

  .toolbar [type='search'] {
    flex: 1 1 0;
    text-overflow: ellipsis;
  }

  .results table {
    min-width: 0;
  }

  /* A table of four or more columns stacks the cells of each row. */
  .results:has(th:nth-child(4)) thead {
    display: none;
  }

  .results:has(th:nth-child(4)) tr {
    display: grid;
    gap: 2px;
    padding-block: 12px;
    margin-top: -1px;
  }

  .results:has(th:nth-child(4)) :is(th, td) {
    padding-block: 0;
    overflow-wrap: anywhere;
  }
}
