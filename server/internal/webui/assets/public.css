body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
}
header {
  --ring-centre: calc(50% + 130px) 44px;
  padding: 24px 0 72px;
  color: var(--on-primary);
}
header > div,
main,
footer {
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
  padding: 0 16px;
}
header p {
  margin-top: 8px;
}
main {
  margin-top: -52px;
}
h1 {
  font-size: 1.3125rem;
  overflow-wrap: anywhere;
}
.centered > :is(form, .button, .notice, ul) {
  justify-self: stretch;
}
.hero {
  padding: 28px 20px;
}
.salary {
  color: var(--success);
  font-size: 1.125rem;
}
.line {
  display: flex;
  gap: 8px;
  align-items: start;
  text-align: start;
}
.line .icon {
  margin-top: 1px;
  color: var(--link);
}
ul {
  padding: 0;
  list-style: none;
}
.code {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 62px;
  padding: 8px 8px 8px 16px;
  border: 1px dashed var(--link);
  border-radius: 12px;
  background: var(--tint);
  color: var(--on-tint);
}
.code strong {
  font-size: 1.3125rem;
  letter-spacing: 0.12em;
  user-select: all;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: auto;
  padding-block: 24px;
}
footer a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 12px;
}
footer a[aria-current] {
  color: var(--text);
  font-weight: 600;
}
