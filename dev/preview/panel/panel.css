@import '../fonts.css';

:root {
  --accent: #274dd3;
  --ink: #1a1a1a;
  --secondary-text: #5c5c5c;
  --page: #e7e9ee;
  --fill: #f2f3f5;
}

body {
  margin: 0;
  font:
    13px/1.4 'Inter-Regular',
    sans-serif;
  color: var(--ink);
  background: var(--page);
}

iframe {
  display: block;
  width: 100vw;
  height: 100dvh;
  border: 0;
}

aside {
  display: none;
}

@media (min-width: 760px) {
  main {
    display: flex;
    justify-content: center;
    align-items: center;
    gap: 32px;
    height: 100vh;
    padding: 0 16px;
  }

  iframe {
    width: 390px;
    height: min(844px, 100vh - 44px);
  }

  .phone-frame {
    position: relative;
    padding: 10px;

    /* Drawn over the corners: clipping the iframe leaves rendering artifacts. */
    &::after {
      content: '';
      position: absolute;
      inset: 0;
      border: 10px solid #000;
      border-radius: 52px;
      box-shadow:
        0 0 0 2px #55585f,
        0 0 0 12px var(--page);
      pointer-events: none;
    }
  }

  aside {
    display: block;
    flex: 0 1 740px;
    height: min(864px, 100vh - 24px);
    overflow-y: auto;
  }
}

h1,
h2,
p,
pre {
  margin: 0;
}

h1 {
  font: 24px 'Inter-ExtraBold';
  letter-spacing: -0.6px;
}

h2 {
  font: 15px 'Inter-ExtraBold';
}

p,
small {
  color: var(--secondary-text);
}

p[role] {
  color: var(--accent);
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  column-gap: 12px;
}

section {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin: 0;
  padding: 0;
  border: 0;
}

legend,
label {
  padding: 0 0 4px;
  font: 11px 'Inter-Bold';
  color: var(--secondary-text);
  text-transform: uppercase;
}

button,
select,
.row {
  padding: 7px 9px;
  border: 0;
  border-radius: 16px;
  font: 12px 'Inter-SemiBold';
  color: var(--ink);
  background: var(--fill);
  cursor: pointer;

  &:hover {
    background: #e3e6ec;
  }

  &:disabled {
    opacity: 0.45;
    cursor: default;
  }

  &[aria-pressed='true'] {
    color: #fff;
    background: var(--ink);
  }
}

.permissions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px 8px;

  select {
    width: 100%;
    margin-top: 4px;
  }
}

.list {
  display: grid;
  gap: 6px;
  max-height: 260px;
  overflow-y: auto;
}

.row {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 1px 8px;
  border-radius: 8px;
  text-align: left;
  text-decoration: none;
  overflow-wrap: anywhere;

  strong {
    font: 13px 'Inter-Bold';
  }

  small {
    grid-column: span 2;
    font: 12px 'Inter-Regular';
  }

  img {
    max-width: 100%;
    max-height: 200px;
    margin-top: 4px;
  }
}

.tag {
  color: var(--accent);
  text-transform: capitalize;
}

pre {
  padding: 8px;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
