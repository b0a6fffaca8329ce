@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* Approximates the system text size. Every root Text has dir="auto". */
[dir='auto']:not([dir='auto'] *) {
  zoom: var(--text-scale);
}

.has-system-bars {
  --inset-top: 47px;
  --inset-bottom: 34px;

  @media (max-height: 700px) {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }

  /* A page cannot set env(safe-area-inset-*), so override where it is used. */
  [style*='safe-area-inset-top'] {
    padding-top: var(--inset-top) !important;
    padding-bottom: var(--inset-bottom) !important;
  }

  /* The status bar and the home indicator. */
  &::before,
  &::after {
    position: fixed;
    z-index: 100000;
    pointer-events: none;
    mix-blend-mode: difference;
  }

  &::before {
    content: attr(data-time);
    inset: 0 28px auto 32px;
    font: 14px / var(--inset-top) 'Inter-SemiBold';
    color: #fff;
    background: url('./statusIcons.svg') right center no-repeat;
  }

  &::after {
    content: '';
    inset: auto 33% calc(var(--inset-bottom) / 4);
    height: 5px;
    border-radius: 3px;
    background: #fff;
  }
}
