@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}
