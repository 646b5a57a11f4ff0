.card,
.panel,
.banner,
.stat {
  padding: 16px 20px;
  border-radius: var(--radius-card);
}
.card {
  background: var(--surface);
}
.panel {
  padding: clamp(16px, 3vw, 24px);
  border: 1px solid var(--divider);
}
.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 12px;
}
.tip {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: start;
  gap: 4px 12px;
}
.tip .icon {
  grid-row: span 2;
  margin-top: 2px;
  color: var(--primary);
}

.banner,
.stat,
.badge,
.avatar,
.date-tile {
  background: var(--tone-container, var(--surface));
  color: var(--tone, var(--text-secondary));
}
.banner {
  display: flex;
  gap: 12px;
  font-weight: 600;
}
.banner .icon {
  margin-top: 2px;
}
.banner bdi {
  display: inline-block;
}
.banner p {
  white-space: pre-line;
}

.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.stat {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  white-space: nowrap;
}
.stat dt {
  font-size: 0.875rem;
  font-weight: 700;
}
.stat dd {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  padding-inline: 8px 10px;
  border-radius: var(--radius-pill);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}
.badge .icon {
  width: 13px;
  height: 13px;
  stroke-width: 2.4;
}
.avatar,
.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  font-weight: 700;
  text-align: center;
}
.avatar {
  width: 44px;
  height: 44px;
  border-radius: 50%;
}
.date-tile {
  width: 48px;
  height: 56px;
  border-radius: 16px;
  font-size: 0.6875rem;
  line-height: 1.15;
  text-transform: uppercase;
}
.date-tile strong {
  font-size: 1.375rem;
}

.steps {
  display: flex;
  gap: 8px;
  max-width: 480px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 700;
  white-space: nowrap;
  counter-reset: step;
}
.steps li {
  display: flex;
  align-items: center;
  gap: 8px;
  counter-increment: step;
}
.steps li:not(:last-child) {
  flex: auto;
}
.steps li:not(:last-child)::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--divider);
}
.steps li::before {
  content: counter(step);
  display: grid;
  flex: none;
  place-content: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--surface);
}
.steps [aria-current] {
  color: var(--primary);
}
.steps li[aria-current]::before {
  background: var(--primary);
  color: var(--on-primary);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 400px;
  margin: 32px auto;
  text-align: center;
}
.empty-state h2 {
  font-size: 1.375rem;
}
.empty-state p {
  margin-bottom: 12px;
  color: var(--text-secondary);
}
.empty-picture {
  display: grid;
  place-content: center;
  width: 88px;
  height: 88px;
  margin: 20px 20px 32px;
  border-radius: 50%;
  background: var(--primary-container);
  box-shadow: 0 0 0 20px var(--surface);
  color: var(--primary);
}
.empty-picture .icon {
  width: 40px;
  height: 40px;
  stroke-width: 1.5;
}

dialog {
  width: min(440px, 100% - 32px);
  margin: auto;
  padding: 28px;
  border: 1px solid var(--divider);
  border-radius: 28px;
  background: var(--background);
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog h2 {
  margin-bottom: -16px;
  font-size: 1.375rem;
}
dialog .button {
  flex: 1;
}

@media (width < 600px) {
  .stats {
    gap: 8px;
  }
  .stat {
    padding: 12px;
  }
  .stats:has(> :nth-child(4)) .stat {
    flex-basis: 40%;
  }
  .stat dd {
    font-size: 1.5rem;
  }
}
