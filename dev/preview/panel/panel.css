body {
  margin: 0;
  background: #202024;
  color: #f4f4f2;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

iframe {
  flex: none;
  border: 10px solid #000;
  border-radius: 48px;
  outline: 2px solid #4a4a52;
  background: #000;
}

aside {
  width: 400px;
  color-scheme: dark;
  accent-color: #f2b632;
}

h1 {
  margin: 0;
  font-size: 18px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 8px 12px 12px;
  border: 1px solid #3c3c43;
  border-radius: 12px;
}

legend,
dt,
output {
  color: #b4b4bc;
}

output {
  display: block;
  min-height: 21px;
}

button,
select {
  max-width: 100%;
  padding: 5px 10px;
  border: 1px solid #55555e;
  border-radius: 8px;
  background: #2e2e34;
  font: inherit;
  cursor: pointer;
}

button:hover:enabled {
  border-color: #f2b632;
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2px 12px;
  margin: 0;
}

dd {
  margin: 0;
  font-family: ui-monospace, monospace;
}
