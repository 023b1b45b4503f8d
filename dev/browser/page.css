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

body {
  display: flex;
  flex-direction: column;
}

#sample-drive {
  flex: 0 0 44px;
  border: 0;
  background: #1d2939;
  color: #fff;
  font: 500 14px Roboto;
  cursor: pointer;
}

#root {
  display: flex;
  overflow: hidden;
}
