import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {formatDate} from '../../utils/dates';
import {formatEventStart} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {CoverArt} from '../covers/CoverArt';
import {Text} from '../text/Text';

/** Matches a guest's personal link. With its one group, `split` puts the links at the odd indexes. */
const linkPattern = /(https?:\/\/\S+\/i\/\w+)/;

interface MessageBubbleProps {
  text: string;
  /** The event whose preview WhatsApp adds to a personal link in `text`. */
  event?: Schemas['Event'];
}

/** A message as it will look in WhatsApp. */
export function MessageBubble({text, event}: MessageBubbleProps) {
  const isCompact = useIsCompactWidth();
  const parts = text.split(linkPattern);
  const linkHost = parts[1]?.split('/')[2];
  return (
    <View style={styles.bubble}>
      {event && linkHost !== undefined && !isCompact && (
        <View aria-hidden style={styles.preview}>
          <View style={styles.cover}>
            <CoverArt branding={event} tileSize={200} />
          </View>
          <View style={styles.previewTexts}>
            <Text weight="semibold" numberOfLines={1}>
              {event.title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {joinDetails(formatEventStart(event, formatDate), linkHost)}
            </Text>
          </View>
        </View>
      )}
      <Text style={styles.text}>
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} weight="medium" color="success">
              {part}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: 6,
    borderRadius: radii.control,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.successSubtle,
  },
  preview: {borderRadius: radii.badge, overflow: 'hidden', backgroundColor: colors.surface},
  cover: {height: 104},
  previewTexts: {paddingHorizontal: 10, paddingVertical: spacing.sm},
  text: {padding: 10},
});
