body {
  margin: 0;
  background: #d7dde4;
  color: #2e2929;
  font:
    14px/20px Nunito-SemiBold,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid #040b11;
  border-radius: 48px;
  background: #fff;
}

aside {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  flex: 0 1 660px;
  gap: 12px;
}

h1 {
  grid-column: 1 / -1;
  margin: 16px 0 4px;
  font:
    24px Poppins-SemiBold,
    sans-serif;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #fff;
}

legend {
  float: left;
  width: 100%;
  margin-bottom: 8px;
  padding: 0;
  font:
    15px Poppins-SemiBold,
    sans-serif;
}

label,
.buttons {
  display: flex;
  clear: both;
  align-items: center;
  gap: 8px;
  min-height: 36px;
}

label {
  justify-content: space-between;
}

.buttons {
  flex-wrap: wrap;
}

button,
select,
::file-selector-button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #f1f2f3;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

input[type='file'] {
  width: 150px;
}

button[aria-pressed='true'] {
  background: #006ec2;
  color: #fff;
}

p,
ul {
  clear: both;
  margin: 8px 0 0;
  padding: 0;
  color: #5e5e5e;
  list-style: none;
  overflow-wrap: anywhere;
}

[role='alert'] {
  color: #d50a0a;
}
