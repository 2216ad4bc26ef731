.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.7;
}

.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}

.avatar {
  width: 56px;
  height: 56px;
  border-radius: 50%;
  font-size: 1.375rem;
  font-weight: 700;
  object-fit: cover;
}

.pill {
  display: inline-block;
  flex: none;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
}

.notice a {
  color: inherit;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: var(--target-size);
  padding: 8px 20px;
  border: 1px solid var(--control-border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  min-width: 7rem;
  border: 0;
  background: var(--gradient);
  color: var(--on-gradient);
}

.button.danger {
  border-color: var(--danger);
  color: var(--danger);
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  filter: brightness(0.88);
}

.rows {
  margin-top: 12px;
  padding: 0;
  list-style: none;
}

.rows a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;
}

.rows a:hover strong {
  color: var(--primary);
  text-decoration: underline;
}

.rows:last-child {
  margin-bottom: -10px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 64px 20px;
  text-align: center;
}

.empty-state .tile {
  width: 72px;
  height: 72px;
  border-radius: 50%;
}

.empty-state .icon {
  width: 34px;
  height: 34px;
}
