import {StyleSheet} from 'react-native';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';

/** The empty state of a list that is one part of its screen. */
export function EmptyNote({title, message}: {title?: string; message: string}) {
  return (
    <Card variant="muted" style={styles.card}>
      {title ? (
        <Text variant="bodyLarge" weight="semibold" align="center">
          {title}
        </Text>
      ) : null}
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.xxl},
});
