@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Poppins has no Kannada. Without these, the browser falls back to a regular weight. */
@font-face {
  font-family: Poppins-SemiBold;
  src: local('Noto Sans Kannada Bold');
  unicode-range: U+0C80-0CFF, U+200C-200D;
}
@font-face {
  font-family: Poppins-Bold;
  src: local('Noto Sans Kannada Bold');
  unicode-range: U+0C80-0CFF, U+200C-200D;
}
