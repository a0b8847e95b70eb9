import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, tones, type Tone} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {minTouchSize, radii, spacing} from '../../constants/layout';
import {useVoiceOverAnnouncement} from '../../utils/useVoiceOverAnnouncement';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';

interface NoticeProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  trailing?: ReactNode;
}

/** An inline banner. */
export function Notice({tone, icon, title, message, trailing}: NoticeProps) {
  const {foreground, background} = tones[tone];
  useVoiceOverAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.texts}>
        <Text weight="semibold" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export function ErrorNotice({message}: {message?: string}) {
  return message ? <Notice tone="error" icon={CircleAlert} title={message} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  texts: {flex: 1, paddingVertical: 10},
});
