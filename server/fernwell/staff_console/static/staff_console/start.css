.hero {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 20px;
  padding: 32px 28px;
  border-radius: 22px;
  background: var(--gradient);
  color: var(--on-gradient);
}

.hero h1 {
  margin-top: 4px;
  font-size: 2.125rem;
}

.hero form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
}

.hero input,
.hero .button {
  flex-grow: 1;
  border: 0;
}

.hero form :is(input, .button):focus-visible {
  outline-offset: 2px;
  outline-color: var(--on-gradient);
}

.queues {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(19rem, 100%), 1fr));
  gap: 16px;
}

.queue.urgent {
  grid-column: 1 / -1;
  border-color: var(--danger);
}

.queue header {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target-size);
}

.queue h2 {
  flex: 1;
  font-size: 1rem;
}

.queue h2 a {
  color: inherit;
  text-decoration: none;
}

.queue h2 a:hover {
  text-decoration: underline;
}

.queue .count {
  font-size: 1.5rem;
  font-weight: 700;
}

.queue.urgent header {
  color: var(--danger);
}

.queue .button {
  width: 100%;
}

.empty-queues {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  gap: 12px;
  padding: 0;
  color: var(--text-secondary);
}

.empty-queues li {
  display: flex;
  gap: 8px;
}

.empty-queues .icon {
  color: var(--primary);
}
