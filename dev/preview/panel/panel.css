body {
  margin: 0;
  background: #e4e9f0;
  color: #111827;
  font:
    13px/1.5 Poppins-Regular,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}
iframe {
  border: 8px solid #111827;
  border-radius: 40px;
  background: #2563eb;
}
aside {
  display: grid;
  gap: 12px;
  width: 380px;
}
section {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}
h2 {
  margin: 0;
  font:
    14px Poppins-SemiBold,
    sans-serif;
}
p {
  margin: 0;
  overflow-wrap: anywhere;
}
small {
  color: #5f6673;
  font-size: 12px;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}
button,
select {
  padding: 5px 10px;
  border: 1px solid #868e9c;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover {
  border-color: #2563eb;
  color: #2563eb;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.error {
  color: #b91c1c;
}
