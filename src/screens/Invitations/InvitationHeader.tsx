import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Schemas} from '../../api/types';
import {Cover} from '../../components/covers/Cover';
import {Flyer, hasFlyer, maxFlyerHeight, type CoverPhoto} from '../../components/covers/Flyer';
import {Text} from '../../components/text/Text';
import {contentWidthStyle, screenPadding, spacing} from '../../constants/layout';
import {createEventTheme, type Branding} from '../../constants/themes';
import type {TextVariant} from '../../constants/typography';
import {useDevice} from '../../context/services';
import {formatCalendarDate} from '../../utils/dates';

/** Leaves room for the date and venue above the footer. */
const coverHeightRatio = 0.53;
/** Leaves room for two session cards above the footer. */
const shortCoverHeightRatio = 0.27;
/** Leaves room for the title above the footer. */
const flyerHeightRatio = 0.43;

export interface InvitationHeaderProps {
  event: Branding &
    CoverPhoto &
    Pick<Schemas['Event'], 'title' | 'subEvents' | 'replyBy' | 'isPastReplyBy'>;
  greeting: string;
  hostName?: string;
  /** For a reader who has replied, or who joins by ticket. */
  isReplyByHidden?: boolean;
  buttons: ReactNode;
}

/** The host's whole flyer above the titles or, without one, the titles on the event's pattern. */
export function InvitationHeader({buttons, ...titleProps}: InvitationHeaderProps) {
  const {Gradient} = useDevice();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const {event} = titleProps;
  const {dark, background} = createEventTheme(event.themeColor);

  if (hasFlyer(event)) {
    return (
      <View style={{paddingTop: insets.top}}>
        <Gradient colors={[background, dark, background]} />
        {buttons}
        <View style={styles.flyerContent}>
          <Flyer event={event} maxHeight={Math.min(maxFlyerHeight, height * flyerHeightRatio)} />
          <Titles {...titleProps} />
        </View>
      </View>
    );
  }
  return (
    <Cover
      branding={event}
      minHeight={Math.round(
        height * (event.subEvents?.[1] ? shortCoverHeightRatio : coverHeightRatio),
      )}
      top={buttons}
      tileSize={390}
      isFullBleed
      style={styles.cover}>
      <Titles {...titleProps} />
    </Cover>
  );
}

function chooseTitleVariant(
  event: InvitationHeaderProps['event'],
  screenWidth: number,
): TextVariant {
  const {length} = event.title;
  if (length > 30 || hasFlyer(event)) {
    return 'displayMedium';
  }
  return length <= 18 && screenWidth >= 390 ? 'displayExtraLarge' : 'displayLarge';
}

function Titles({
  event,
  greeting,
  hostName,
  isReplyByHidden,
}: Omit<InvitationHeaderProps, 'buttons'>) {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  return (
    <View style={styles.titles}>
      <Text variant="bodyLarge" weight="semibold" color="accent" align="center">
        {greeting}
      </Text>
      <Text
        role="heading"
        variant={chooseTitleVariant(event, width)}
        color="textOnDark"
        align="center">
        {event.title}
      </Text>
      {hostName ? (
        <Text color="textOnDarkSecondary" align="center">
          {t('invitations.hostedBy', {name: hostName})}
        </Text>
      ) : null}
      {event.replyBy && event.isPastReplyBy === false && !isReplyByHidden ? (
        <Text weight="semibold" color="textOnDark" align="center">
          {t('invitations.replyBy', {date: formatCalendarDate(event.replyBy)})}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {borderRadius: 0},
  flyerContent: {
    ...contentWidthStyle,
    gap: spacing.lg,
    paddingHorizontal: screenPadding,
    paddingBottom: spacing.lg,
  },
  titles: {gap: 2},
});
