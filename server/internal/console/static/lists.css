.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
}
.rows .row {
  min-height: 64px;
  margin-inline: -12px;
  padding: 10px 12px;
  border-radius: 16px;
}
.rows .row:not(:last-child)::after {
  content: '';
  position: absolute;
  inset: auto 12px 0 var(--divider-start, 68px);
  border-bottom: 1px solid var(--divider);
}
.row:has(.row-link):hover {
  background: var(--surface);
}
.row:has(.row-link):active,
.card.row:has(.row-link):hover {
  background: var(--surface-pressed);
}
.card.row {
  padding-inline: 16px;
}
.row > .icon {
  width: 16px;
  color: var(--text-secondary);
}
.row-top {
  align-items: start;
}
.row-main {
  display: grid;
  flex: 1;
  min-width: 0;
  line-height: 1.375;
}
.row-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
}
.row-columns {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 5fr) minmax(0, 4fr) minmax(0, 3fr);
  align-items: center;
  gap: 2px 16px;
}
.row-value {
  font-size: 0.9375rem;
  font-weight: 600;
}
.row-number {
  flex: none;
  min-width: 56px;
  text-align: right;
}
.row-link {
  font-weight: 700;
}

/* Makes the whole row the link's target. */
.row-link::before {
  content: '';
  position: absolute;
  inset: 0;
}

.single-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.rows .row:has(.date-tile) {
  padding-block: 14px;
}
.caption {
  margin-top: 2px;
  font-size: 0.75rem;
}

.problem {
  --divider-start: 12px;
  flex-wrap: wrap;
  row-gap: 4px;
}
.problem .row-main {
  flex: 1 1 180px;
}
.problem p {
  flex: 100 1 320px;
}

summary {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  border-bottom: 1px solid var(--divider);
  color: var(--primary);
}
summary h2 {
  flex: 1;
  font-size: 1rem;
}
summary .icon {
  width: 16px;
}
details[open] summary .icon {
  rotate: 90deg;
}
details > small {
  display: block;
  padding-block: 12px 4px;
}

.differences {
  display: grid;
  grid-template-columns: 112px minmax(0, 1fr);
  gap: 4px 8px;
  margin-top: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}
.differences dt,
.differences del {
  color: var(--text-secondary);
}
.differences ins {
  padding: 1px 6px;
  border-radius: 4px;
  background: var(--success-container);
  color: var(--success);
  text-decoration: none;
}

@media (width < 700px) {
  .row-columns,
  .differences {
    grid-template-columns: minmax(0, 1fr);
  }
  .row-columns > :empty,
  .row-number:empty {
    display: none;
  }
  .rows .row > :is(.avatar, .date-tile) {
    align-self: start;
  }
}
