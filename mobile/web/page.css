html,
body,
#app {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  color-scheme: only light;
  -webkit-font-smoothing: antialiased;
}
#app {
  display: flex;
}
#splash {
  margin: auto;
  display: grid;
  justify-items: center;
  gap: 10px;
  font:
    bold 22px Arial,
    sans-serif;
}
:where(:focus-visible) {
  outline: 3px solid #024bab;
  outline-offset: 2px;
}

/* A React Native style names one family, so the faces shown while DM Sans loads share its names. */
@font-face {
  font-family: DMSans-Regular;
  src: local(Arial), local(Roboto), local('Liberation Sans');
}

@font-face {
  font-family: DMSans-Medium;
  src: local(Arial), local(Roboto), local('Liberation Sans');
}

@font-face {
  font-family: DMSans-Bold;
  src: local('Arial Bold'), local('Roboto Bold'), local('Liberation Sans Bold');
}

@font-face {
  font-family: DMSans-Regular;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-400-normal.woff2');
}

@font-face {
  font-family: DMSans-Regular;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: DMSans-Medium;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-500-normal.woff2');
}

@font-face {
  font-family: DMSans-Medium;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-ext-500-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: DMSans-Bold;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-700-normal.woff2');
}

@font-face {
  font-family: DMSans-Bold;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-ext-700-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}
