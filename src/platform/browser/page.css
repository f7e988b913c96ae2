@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../../assets/fonts/JetBrainsMono-Bold.ttf');
}

@font-face {
  font-family: 'MaterialCommunityIcons';
  src: url('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
}

:root {
  color-scheme: light dark;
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
