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
input:focus {
  outline: none;
}

/* Phones overlay their scroll indicators, which take no layout width. */
#root * {
  scrollbar-width: none;
}
