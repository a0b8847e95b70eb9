import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {IconButton, type IconButtonProps} from '../../components/buttons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {Text} from '../../components/text/Text';
import {contentWidthStyle, screenPadding, spacing} from '../../constants/layout';
import {createEventTheme} from '../../constants/themes';
import {EventDetailsCard, type EventDetails} from './EventDetailsCard';
import {InvitationHeader, type InvitationHeaderProps} from './InvitationHeader';
import {InvitedSessionCard} from './InvitedSessionCard';

export interface InvitationViewProps extends Omit<InvitationHeaderProps, 'buttons'> {
  event: InvitationHeaderProps['event'] & EventDetails & Pick<Schemas['Event'], 'description'>;
  headerActions?: IconButtonProps[];
  /** Replaces going back, for a preview that is not a route of its own. */
  onBack?: () => void;
  /** Banners, shown under the title. */
  notices?: ReactNode;
  /** Makes the date row open this calendar file. */
  calendarUrl?: string;
  /** Replaces the plain cards of the event's sub-events. */
  sessionCards?: ReactNode;
  footer?: ReactNode;
}

/** The whole Screen of an event as its guests see it. `children` follow the date and venue. */
export function InvitationView({
  event,
  headerActions = [],
  onBack,
  notices,
  calendarUrl,
  sessionCards,
  footer,
  children,
  ...headerProps
}: PropsWithChildren<InvitationViewProps>) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.spacer} />
      {headerActions.map(action => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
  const cover = <InvitationHeader {...headerProps} event={event} buttons={buttons} />;

  return (
    <Screen
      darkBackground={createEventTheme(event.themeColor).background}
      isFullBleed
      footer={footer}>
      <ScrollContent cover={cover} isRefreshable style={styles.content}>
        {notices}
        {event.description ? (
          <Text variant="bodyLarge" color="textOnDarkSecondary" align="center">
            {event.description}
          </Text>
        ) : null}
        {sessionCards ??
          event.subEvents?.map(subEvent => (
            <InvitedSessionCard key={subEvent.id} subEvent={subEvent} />
          ))}
        <EventDetailsCard event={event} calendarUrl={calendarUrl} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: {
    ...contentWidthStyle,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingVertical: 6,
  },
  spacer: {flex: 1},
  content: {paddingTop: 0},
});
