:root {
  color-scheme: light dark;
  --background: light-dark(#f3f1ec, #0e1614);
  --surface: light-dark(#ffffff, #1a2522);
  --surface-variant: light-dark(#edf1ef, #263431);
  --outline: light-dark(#d9dfdc, #344541);
  --text: light-dark(#15201d, #edf3f1);
  --text-subtle: light-dark(#55645f, #a9bab5);
  --accent: light-dark(#14713a, #6fd69a);
  --accent-container: light-dark(#dcf5e0, #17452f);
  --error: light-dark(#b92420, #ff9c94);
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 10px 16px;
  background: var(--surface);
  border-bottom: 1px solid var(--outline);
}
main {
  flex: 1;
  min-height: 0;
  overflow: auto;
}
h1 {
  font-size: 17px;
}
h2 {
  font-size: 15px;
}
a {
  color: var(--accent);
}
small {
  color: var(--text-subtle);
  font-size: 12px;
}
nav {
  display: flex;
  gap: 4px;
  margin-left: auto;
}
nav a {
  padding: 8px 14px;
  border-radius: 18px;
  color: var(--text-subtle);
  font-weight: 600;
  text-decoration: none;
}
nav a[aria-selected='true'],
.tag {
  background: var(--accent-container);
  color: var(--accent);
}
button,
input,
select,
textarea {
  max-width: 100%;
  padding: 7px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
button:enabled {
  cursor: pointer;
}
button:enabled:hover {
  background: var(--surface-variant);
}
button:disabled {
  opacity: 0.45;
}
button.primary:enabled {
  border-color: transparent;
  background: var(--accent);
  color: var(--surface);
  font-weight: 600;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.empty {
  padding: 48px 16px;
  color: var(--text-subtle);
  text-align: center;
}
.tag {
  margin-left: 8px;
  padding: 2px 8px;
  border-radius: 10px;
  font-size: 11px;
}
.cards {
  display: grid;
  gap: 12px;
  max-width: 760px;
  margin: auto;
  padding: 16px;
}
.cards article {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
}
.value-row {
  display: grid;
  grid-template-columns: 160px 1fr auto;
  align-items: center;
  gap: 8px;
  overflow-wrap: anywhere;
}
