.shell {
  display: grid;
  grid-template-columns: 244px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  background: var(--header);
  color: var(--on-primary);
}
.sidebar > div {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px 12px;
}
.sidebar small,
.sidebar a {
  color: inherit;
}
.sidebar .brand {
  padding: 0 8px;
  line-height: 1.2;
}
.sidebar :focus-visible {
  outline-color: var(--on-primary);
}
.sidebar nav {
  display: grid;
  gap: 4px;
}
.sidebar nav a {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 46px;
  padding: 0 12px;
  border-radius: 8px;
  text-decoration: none;
  white-space: nowrap;
}
.sidebar nav a:is(:hover, [aria-current]) {
  background: var(--primary-pressed);
}
.sidebar nav a[aria-current] {
  font-weight: 600;
}
.count {
  min-width: 24px;
  margin-left: auto;
  padding: 1px 7px;
  border-radius: 12px;
  background: var(--on-primary);
  color: var(--primary-pressed);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
}
.account {
  margin-top: auto;
  padding: 12px 12px 0;
  border-top: 1px solid var(--header-ring);
}
.account button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  font-weight: 600;
  cursor: pointer;
}
.shell main {
  width: 100%;
  max-width: 1200px;
  margin: 0 auto;
  padding: 32px;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.tab {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--card);
  color: var(--text);
}
.tab[aria-current] {
  border-color: var(--link);
  background: var(--tint);
  color: var(--on-tint);
  font-weight: 600;
}
.search {
  display: flex;
  flex: 0 1 360px;
  align-items: center;
  min-width: 0;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--card);
}
.search:focus-within {
  outline: 2px solid var(--link);
  outline-offset: -1px;
}
.search input {
  flex: 1;
  min-width: 0;
  height: 44px;
  padding-left: 16px;
  border: 0;
  outline: 0;
  background: none;
}
.search ::placeholder {
  color: var(--text-secondary);
}
.search .button {
  padding: 0 12px;
}
.back {
  display: flex;
  gap: 4px;
  align-items: center;
  justify-self: start;
  min-height: 44px;
  margin: -12px 0 -8px -6px;
}

.table {
  padding: 0;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px;
  text-align: start;
}
th {
  color: var(--text-secondary);
  font-size: 0.75rem;
  white-space: nowrap;
}
td {
  max-width: 320px;
  border-top: 1px solid var(--divider);
}
tr > :first-child {
  padding-left: 20px;
}
tr > :last-child {
  padding-right: 20px;
}
td .badge,
.nowrap {
  white-space: nowrap;
}
.actions {
  display: flex;
  gap: 8px;
  justify-content: flex-end;
}
.pager {
  display: flex;
  gap: 16px;
  align-items: center;
  justify-content: center;
}
.empty {
  padding: 56px 20px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 16px;
  align-items: start;
}
.totals {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 16px;
}
.totals strong {
  font-size: 1.5rem;
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 16px 32px;
}
.facts dt {
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.quote {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--muted-fill);
}
details {
  padding-left: 16px;
}
summary {
  list-style-position: outside;
  cursor: pointer;
}
details p {
  margin-top: 8px;
}

.choice {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 10px 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--link);
  background: var(--tint);
}
.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}

.dialog {
  width: min(400px, 100vw - 32px);
  margin: auto;
  padding: 28px 24px 12px;
  border: 0;
  border-radius: 28px;
  background: var(--card);
  color: inherit;
  text-align: center;
}
/* A click outside an open dialog only closes it. */
body:has(:popover-open) {
  pointer-events: none;
}
.dialog:popover-open {
  pointer-events: auto;
}
.dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
.dialog h2 {
  font-size: 1.125rem;
}
.dialog form > .icon {
  justify-self: center;
  width: 60px;
  height: 60px;
  padding: 16px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--on-tint);
}

.sign-in {
  display: grid;
  gap: 24px;
  place-content: center;
  justify-items: center;
  min-height: 100vh;
  padding: 16px;
}
.sign-in .card {
  width: min(400px, 100vw - 32px);
  padding: 32px;
  border-radius: 28px;
}

@media (max-width: 900px) {
  .shell {
    display: block;
  }
  .sidebar > div {
    position: static;
    flex-flow: row wrap;
    gap: 12px;
    align-items: center;
    height: auto;
    padding: 12px;
  }
  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
    order: 1;
    width: 100%;
  }
  .sidebar nav .icon,
  .account small {
    display: none;
  }
  .account {
    margin: 0 0 0 auto;
    padding: 0 8px;
    border: 0;
  }
  .shell main {
    padding: 20px 16px;
  }
  .search {
    flex-grow: 1;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .totals {
    gap: 8px;
  }
  .totals .card {
    padding: 12px;
  }
  h1 {
    font-size: 1.125rem;
  }
  .toolbar > .chips:has(.button) {
    display: grid;
    flex-grow: 1;
    grid-template-columns: 1fr 1fr;
  }
  .toolbar .chips > form {
    display: grid;
    grid-column: span 2;
  }
  thead {
    display: none;
  }
  tr {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 12px;
    align-items: start;
    padding: 16px;
  }
  tr + tr {
    border-top: 1px solid var(--divider);
  }
  .table tr > td {
    max-width: none;
    padding: 0;
    border: 0;
    overflow-wrap: anywhere;
  }
  td .badge,
  td.nowrap {
    white-space: normal;
  }
  td:empty {
    display: none;
  }
  td:has(.row, details, .actions) {
    grid-column: span 2;
  }
  .actions > .button {
    flex: 1;
  }
}
