main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}
.actions,
.summary,
.toolbar,
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.summary > .row-main {
  flex-basis: 180px;
}
.page-header {
  min-height: 56px;
}
.page-title {
  flex: 1 1 140px;
}
.eyebrow,
.section-title,
.nav-heading {
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
}
.section-title {
  padding-block: 8px;
}
.lead {
  margin-top: 4px;
  color: var(--text-secondary);
}
.skip-link {
  position: absolute;
  z-index: 3;
  inset: 8px auto auto 8px;
}
.skip-link:not(:focus) {
  translate: 0 -200%;
}

.signed-in main {
  width: 100%;
  max-width: 1080px;
  margin-inline: auto;
  padding: 32px 40px;
}
.signed-out main {
  width: 100%;
  max-width: 420px;
  margin: auto;
  padding: 32px 20px;
}

.welcome {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 32px 20px;
  overflow: hidden;
  background: var(--brand-gradient);
  color: var(--on-brand-secondary);
  text-align: center;
}
.welcome img {
  border-radius: 50%;
  box-shadow:
    0 0 0 14px rgb(255 255 255 / 7%),
    0 0 0 30px rgb(255 255 255 / 4%);
  margin-block: 16px 32px;
}
.welcome-name {
  color: var(--on-brand);
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}
.welcome-name span {
  display: block;
  margin-top: 4px;
  font-size: 1.25rem;
  font-weight: 500;
}

.sidebar,
.brand,
.nav-link,
.sidebar-footer {
  display: flex;
  gap: 12px;
}
.brand,
.nav-link,
.sidebar-footer {
  align-items: center;
}
.brand-text {
  display: grid;
  font-size: 1.125rem;
  line-height: 1.2;
  white-space: nowrap;
}
.nav-link {
  color: var(--text-secondary);
  font-weight: 600;
}
.nav-link[aria-current] {
  color: var(--primary);
  font-weight: 700;
}

@media (width >= 900px) {
  body {
    display: grid;
    min-height: 100dvh;
  }
  .signed-in {
    grid-template-columns: 264px minmax(0, 1fr);
  }
  .signed-out {
    grid-template-columns: 5fr 6fr;
  }
  .sidebar {
    position: sticky;
    top: 0;
    flex-direction: column;
    gap: 16px;
    height: 100dvh;
    padding: 32px 16px 16px;
    overflow-y: auto;
    border-right: 1px solid var(--divider);
  }
  .brand {
    padding: 8px 12px 12px;
  }
  .community-nav {
    padding-bottom: 16px;
    border-bottom: 1px solid var(--divider);
  }
  .nav-heading {
    padding: 0 16px 8px;
  }
  .nav-link {
    min-height: 44px;
    margin-block: 2px;
    padding-inline: 16px;
    border-radius: var(--radius-pill);
  }
  .nav-link:hover {
    background: var(--surface);
  }
  .nav-link[aria-current] {
    background: var(--primary-container);
  }
  .sidebar-footer {
    gap: 8px;
    margin-top: auto;
    font-size: 0.875rem;
  }
}

/* On a phone the sidebar becomes the app's header and tab bar. */
@media (width < 900px) {
  body:has(.community-nav) {
    --tab-bar-height: 68px;
    padding-bottom: var(--tab-bar-height);
  }
  .signed-in main {
    padding: 16px 16px 24px;
  }
  .welcome {
    grid-auto-flow: column;
    align-items: center;
    gap: 16px;
    padding: 24px;
    text-align: left;
  }
  .welcome img {
    width: 56px;
    height: 56px;
    margin: 0;
    box-shadow: none;
  }
  .welcome-name {
    font-size: 1.5rem;
  }
  .sidebar {
    justify-content: space-between;
    gap: 4px;
    padding: 8px 12px 8px 16px;
    border-bottom: 1px solid var(--divider);
  }
  .brand {
    gap: 8px;
  }
  .brand small,
  .welcome-name + p,
  .nav-heading,
  .sidebar-footer {
    display: none;
  }
  .console-nav {
    display: flex;
    gap: 4px;
  }
  .console-nav .nav-link {
    flex-direction: column;
    gap: 2px;
    min-width: 44px;
    color: var(--primary);
    font-size: 0.6875rem;
    font-weight: 700;
    white-space: nowrap;
  }
  .console-nav .icon {
    width: 36px;
    height: 36px;
    padding: 8px;
    border: 1px solid;
    border-radius: 50%;
  }
  .community-nav {
    position: fixed;
    z-index: 2;
    inset: auto 0 0;
    display: flex;
    height: var(--tab-bar-height);
    border-top: 1px solid var(--divider);
    background: var(--background);
  }
  .community-nav .nav-link {
    flex: 1;
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    font-size: 0.75rem;
  }
  .community-nav .icon {
    width: 56px;
    height: 32px;
    padding: 5px;
    border-radius: var(--radius-pill);
  }
  .nav-link[aria-current] .icon {
    background: var(--primary-container);
  }
}

@media (width < 360px) {
  .brand-text {
    width: 0;
    overflow: hidden;
  }
}
