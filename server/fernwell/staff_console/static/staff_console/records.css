.record {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 24rem;
  align-items: start;
  gap: 16px;
}

.patient-summary,
.clinician-summary {
  display: flex;
  gap: 16px;
  overflow-wrap: anywhere;
}

.patient-summary h2 a {
  text-decoration: none;
}

.patient-summary dl {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 24px;
  margin-top: 6px;
}

.patient-summary dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.clinician-summary {
  align-items: center;
}

.clinician-summary .avatar {
  width: 88px;
  height: 88px;
  font-size: 2rem;
}

.facts {
  padding-block: 8px;
}

.facts div {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  gap: 16px;
  padding: 12px 0;
}

.facts div + div {
  border-top: 1px solid var(--border);
}

.facts dt {
  color: var(--text-secondary);
}

.facts dd {
  white-space: pre-line;
}

.action summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: -20px;
  padding: 20px;
  border-radius: 18px;
  list-style: none;
  cursor: pointer;
}

.action[open] summary {
  margin-bottom: 0;
  padding-bottom: 8px;
}

.action[open] summary .icon {
  rotate: 180deg;
}

.card-photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr));
  gap: 16px;
}

.card-photos img,
.card-photos p {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 1.586;
  border-radius: 12px;
  background: var(--surface-muted);
  object-fit: contain;
}

.thread {
  display: flex;
  flex-direction: column-reverse;
  gap: 16px;
  max-height: 62vh;
  overflow-y: auto;
}

.message {
  display: grid;
  align-self: start;
  justify-items: start;
  gap: 4px;
  max-width: 85%;
  overflow-wrap: anywhere;
}

.message p {
  padding: 10px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--surface-muted);
  white-space: pre-wrap;
}

.message.outgoing {
  align-self: end;
  justify-items: end;
}

.message.outgoing p {
  border-radius: 18px 18px 6px;
  background: var(--primary-container);
}

.questions {
  padding-left: 24px;
}

@media (max-width: 72rem) {
  .record {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 48rem) {
  .patient-summary dl {
    display: grid;
    grid-template-columns: max-content auto;
  }
}
