input,
select,
textarea {
  min-width: 0;
  min-height: var(--target-size);
  padding: 8px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

:is(
  input:not([type='checkbox'], [type='radio']),
  select,
  textarea
):focus-visible {
  outline-offset: -1px;
}

select {
  padding-right: 40px;
  background: url('select-arrow.svg') right 12px center / 20px no-repeat
    var(--surface);
  text-overflow: ellipsis;
  appearance: none;
}

::placeholder {
  color: var(--text-secondary);
}

textarea {
  height: 8rem;
  resize: vertical;
}

[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 18px;
  min-height: 18px;
  accent-color: var(--primary);
}

[type='file'] {
  padding: 5px;
}

::file-selector-button {
  margin-right: 12px;
  padding: 5px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-container);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
}

[aria-invalid='true'] {
  border-color: var(--danger);
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend,
.field > label {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 700;
}

.field {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 16px;
}

.choices > div {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr));
  column-gap: 8px;
}

.choices label,
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
  cursor: pointer;
}

.errorlist {
  padding: 0;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
  list-style: none;
}

.help ul {
  padding-left: 18px;
}

.slot-search {
  display: flex;
  align-items: end;
  gap: 8px;
}

.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.75rem, 1fr));
  gap: 6px;
}

.slots legend {
  margin-bottom: 6px;
}

.slots label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: var(--target-size);
  padding: 0 8px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  font-size: 0.875rem;
  white-space: nowrap;
  cursor: pointer;
}

.slots label:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}
