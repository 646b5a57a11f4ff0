/* The app's colours and type, as in config/theme.ts. Quicksand has no Hebrew, so Rubik follows it. */
@font-face {
  font-family: Quicksand;
  font-weight: 500;
  src: url(fonts/Quicksand_500Medium.ttf);
}
@font-face {
  font-family: Quicksand;
  font-weight: 600;
  src: url(fonts/Quicksand_600SemiBold.ttf);
}
@font-face {
  font-family: Quicksand;
  font-weight: 700;
  src: url(fonts/Quicksand_700Bold.ttf);
}
@font-face {
  font-family: Rubik;
  font-weight: 500 600;
  src: url(fonts/Rubik_400Regular.ttf);
}
@font-face {
  font-family: Rubik;
  font-weight: 700;
  src: url(fonts/Rubik_500Medium.ttf);
}

:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #161010);
  --surface: light-dark(#f8f3f0, #261d1c);
  --surface-pressed: light-dark(#ece2de, #382c2a);
  --text: light-dark(#221514, #f6edea);
  --text-secondary: light-dark(#655553, #c2b2ae);
  --outline: light-dark(#8f7e7b, #8b7a77);
  --divider: light-dark(#ebe2de, #352a29);
  --primary: light-dark(#5d0201, #f2c9cd);
  --on-primary: light-dark(#ffffff, #45060a);
  --primary-container: light-dark(#f6e6e5, #402229);
  --success: light-dark(#0e6b36, #7fdba3);
  --success-container: light-dark(#e4f4e9, #15301f);
  --danger: light-dark(#d02a12, #ff8159);
  --danger-container: light-dark(#fff2ec, #38190f);
  --warning: light-dark(#744700, #f3c977);
  --warning-container: light-dark(#fdf1d8, #35280e);
  --info: light-dark(#1f4b7d, #abcdf5);
  --info-container: light-dark(#e6eef8, #1a2a3d);
  --brand-gradient: linear-gradient(160deg, #3d090b, #1f0708 70%, #100506);
  --on-brand: #ffffff;
  --on-brand-secondary: #dfc8c5;
  --scrim: #160a0a8f;
  --radius-card: 20px;
  --radius-pill: 999px;
}

/* A tone colours a banner, badge, tile or avatar. */
.tone-primary {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}
.tone-success {
  --tone: var(--success);
  --tone-container: var(--success-container);
}
.tone-danger {
  --tone: var(--danger);
  --tone-container: var(--danger-container);
}
.tone-warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.tone-info {
  --tone: var(--info);
  --tone-container: var(--info-container);
}
.tone-neutral {
  --tone: var(--text);
  --tone-container: var(--surface);
}
.avatar-0 {
  --tone: light-dark(#7c1f2e, #f8cdd3);
  --tone-container: light-dark(#f7e0e2, #4d232a);
}
.avatar-1 {
  --tone: light-dark(#6d4300, #f6d9a4);
  --tone-container: light-dark(#f9e8cb, #463314);
}
.avatar-2 {
  --tone: light-dark(#34561f, #c8e3b6);
  --tone-container: light-dark(#e1edd9, #293b20);
}
.avatar-3 {
  --tone: light-dark(#125655, #aee2df);
  --tone-container: light-dark(#d8edec, #183b3a);
}
.avatar-4 {
  --tone: light-dark(#284782, #c3d4f8);
  --tone-container: light-dark(#dfe7f7, #232f4d);
}
.avatar-5 {
  --tone: light-dark(#583480, #ddc9f3);
  --tone-container: light-dark(#ebe1f4, #392a4b);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

/* Keeps a focused field clear of the sticky form footer and the tab bar. */
html {
  scroll-padding-block: 48px 180px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.5 Quicksand,
    Rubik,
    sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
  line-height: 1.35;
}
strong {
  font-weight: 700;
}
small {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.43;
}
a {
  color: inherit;
  text-decoration: none;
}
ul,
ol {
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

/* Hebrew data is ordered right to left, but stays in its column. */
[dir='auto']:not(input, textarea) {
  text-align: left;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
