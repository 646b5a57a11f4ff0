html {
  color-scheme: light dark;
  background: light-dark(#f0e9e4, #0b0707);
  scrollbar-width: none;
}

/* The phone's screen. The transform confines the fixed position of sheets to it. */
body {
  height: 100vh;
  margin: 0;
  transform: translateZ(0);
  contain: paint;
}

#root,
.activity {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

/* As on Android, a covered screen keeps its layout. A list that measures 0 would mount every row. */
.activity [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As on Android: no focus ring after a tap, and text aligned by the layout direction. */
body :focus {
  outline: none;
}
body :focus:not(:focus-visible) > * {
  outline: none !important;
}
body :not(input)[dir='auto'] {
  text-align: -webkit-match-parent;
}
body button {
  text-align: inherit;
}
body * {
  scrollbar-width: none;
}

/* The panel is below the screen in a narrow window, and beside it in a wide one. */
aside {
  padding: 16px;
  font:
    13px/1.4 Quicksand_600SemiBold,
    sans-serif;
}
@media (min-width: 740px) {
  html {
    display: flex;
    justify-content: center;
    gap: 8px;
  }
  body {
    width: 390px;
    box-shadow: 0 0 32px #0003;
  }
  aside {
    box-sizing: border-box;
    width: 330px;
    height: 100vh;
    overflow-y: auto;
  }
}
aside fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin: 0 0 16px;
  padding: 6px 0 0;
  border: 0;
}
aside legend {
  padding: 0;
  color: light-dark(#5d0201, #f2c9cd);
  font-family: Quicksand_700Bold, sans-serif;
}
aside :is(button, input, select) {
  min-width: 0;
  padding: 5px 10px;
  border: 1px solid #8f7e7b;
  border-radius: 16px;
  background: Canvas;
  font: inherit;
}
aside :is(label, code, .wide) {
  grid-column: 1 / -1;
  overflow-wrap: anywhere;
}
aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
aside select {
  width: 130px;
}
