import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/colors';
import {contentWidthStyle, radii, screenPadding, spacing} from '../../constants/layout';
import {IconButton, type IconButtonProps} from '../buttons/IconButton';
import {ErrorScrollView} from '../layout/ErrorScrollView';
import {Text} from '../text/Text';
import {ModalLayer} from './ModalLayer';
import type {Overlay} from './useOverlay';

interface SheetProps {
  overlay: Overlay;
  title: string;
  caption?: string;
  /** A button beside Close. */
  action?: IconButtonProps;
  footer?: ReactNode;
  /** Leaves scrolling and padding to a virtualized list among the children. */
  hasOwnList?: boolean;
  /** Replaces closing as the response to the close button, the backdrop and hardware back. */
  onDismiss?: () => void;
}

/** A bottom sheet with scrolling content. A toast is drawn under it, so it shows errors inline. */
export function Sheet({
  overlay,
  title,
  caption,
  action,
  footer,
  hasOwnList,
  onDismiss = () => overlay.close(),
  children,
}: PropsWithChildren<SheetProps>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer overlay={overlay} position="bottom" onDismiss={onDismiss}>
      <View style={[styles.sheet, {paddingBottom: insets.bottom + spacing.sm}]}>
        <View style={styles.header}>
          <View style={styles.title}>
            <Text role="heading" variant="displayMedium" numberOfLines={2}>
              {title}
            </Text>
            {caption ? (
              <Text color="textSecondary" numberOfLines={2}>
                {caption}
              </Text>
            ) : null}
          </View>
          {action && <IconButton {...action} />}
          <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
        </View>
        {hasOwnList ? (
          children
        ) : (
          <ErrorScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ErrorScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...contentWidthStyle,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: screenPadding,
    paddingBottom: spacing.sm,
  },
  title: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {gap: spacing.sm, paddingHorizontal: screenPadding, paddingTop: spacing.sm},
});
