@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../assets/fonts/Fraunces-Bold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  /* Phones position glyphs at fractional offsets, without hinting. */
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A field shows focus with its own border, as it does on a phone. */
input:focus,
textarea:focus {
  outline: none;
}

/* Phones overlay their scroll indicators, which take no layout width. */
#root * {
  scrollbar-width: none;
}

/* A covered screen keeps its layout, as on a phone. FlashList would otherwise measure rows at height 0 and mount them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

html > aside {
  display: none;
}

@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: light-dark(#ddd5c5, #2b2823);
  }

  body {
    /* Containment makes the frame the containing block of fixed-position modals. */
    contain: paint;
    width: 390px;
    height: min(844px, 100% - 24px);
    border-radius: 36px;
    box-shadow: 0 18px 60px rgb(31 27 22 / 25%);
  }

  html > aside {
    display: flex;
    flex-direction: column;
    gap: 8px;
    width: 270px;
    max-height: 100%;
    overflow-y: auto;
    color: light-dark(#1f1b16, #f5efe4);
    font: 13px 'PlusJakartaSans-Medium';
  }

  html > aside h2 {
    font: 19px 'Fraunces-Bold';
  }

  html > aside label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  html > aside :is(select, input, button) {
    min-width: 140px;
    padding: 6px 8px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#faf6ee, #171512);
  }
}
