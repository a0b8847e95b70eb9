import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {tileLoaders} from '../../assets/patterns';

interface PatternProps {
  pattern: Schemas['CoverPattern'];
  themeColor: Schemas['ThemeColor'];
  tileSize?: number;
}

/** Fills its parent with tiles, from the top and with one column centred. */
export function Pattern({pattern, themeColor, tileSize = 240}: PatternProps) {
  const [size, setSize] = useState({width: 0, height: 0});
  const sideColumnCount = Math.ceil((size.width - tileSize) / 2 / tileSize);
  const columnCount = 2 * sideColumnCount + 1;
  // A newer server can name a pattern that this release lacks. The plain colour then shows.
  const tile = pattern in tileLoaders ? tileLoaders[pattern]()[themeColor] : undefined;
  const rowCount = tile ? Math.ceil(size.height / tileSize) : 0;

  return (
    <View
      aria-hidden
      style={[styles.frame, {backgroundColor: themeColor}]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <Image
              key={columnIndex}
              source={tile}
              fadeDuration={0}
              style={{width: tileSize, height: tileSize}}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden'},
  row: {flexDirection: 'row'},
});
