import {StyleSheet, View} from 'react-native';
import {Stepper} from '../../../components/inputs/Stepper';
import {Text} from '../../../components/text/Text';

interface PartySizeFieldProps {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function PartySizeField(props: PartySizeFieldProps) {
  return (
    <View style={styles.field}>
      <Text weight="semibold" style={styles.label}>
        {props.label}
      </Text>
      <Stepper {...props} min={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
});
