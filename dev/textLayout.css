/*
 * Lays out Text and TextInput, which react-native-web marks with dir="auto", as Yoga does on a phone:
 * as wide as the parent at most, and in a row shrinking only with flexShrink. :where() lets styles win.
 */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
